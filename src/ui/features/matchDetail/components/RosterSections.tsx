// One section for each participation state. A section without players renders nothing.
import type { MatchDetail } from '@sidefoot/api-contract';
import { Badge } from '@ui/shared/components/Badge';
import { Button } from '@ui/shared/components/Button';
import { CardGroup } from '@ui/shared/components/Card';
import { Notice } from '@ui/shared/components/Notice';
import { SectionHeading } from '@ui/shared/components/SectionHeading';
import { Column } from '@ui/shared/components/Stack';
import { spacing } from '@ui/shared/theme';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PlayerMenuButton, ReinstateButton, RequestButtons } from './PlayerControls';
import { PlayerRow } from './PlayerRow';

const COLLAPSED_ROW_COUNT = 3;

interface SectionProps {
  title: string;
  playerCount: number;
  /** Replaces the player count in the heading. */
  detail?: string;
  note?: string;
  children: ReactNode;
}

function Section({ playerCount, children, ...headingProps }: SectionProps): ReactNode {
  if (playerCount === 0) {
    return null;
  }
  return (
    <Column gap="sm" style={styles.section}>
      <SectionHeading detail={String(playerCount)} {...headingProps} />
      <CardGroup>{children}</CardGroup>
    </Column>
  );
}

export function RequestsSection({ match }: { match: MatchDetail }): ReactNode {
  const { t } = useTranslation();
  const players = match.roster.filter(entry => entry.state === 'requested');
  return (
    <Section title={t('matchDetail.roster.requests')} playerCount={players.length}>
      {match.status === 'full' && (
        <Notice tone="warning" message={t('matchDetail.roster.fullHint')} style={styles.notice} />
      )}
      {players.map(player => (
        <PlayerRow key={player.userId} player={player}>
          <RequestButtons match={match} player={player} />
        </PlayerRow>
      ))}
    </Section>
  );
}

export function ConfirmedSection({ match }: { match: MatchDetail }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { organizerId, confirmedCount, capacity, roster } = match;
  const players = [
    ...roster.filter(entry => entry.userId === organizerId),
    ...roster.filter(entry => entry.userId !== organizerId && entry.state === 'confirmed'),
  ];
  // The button takes a row itself, so it never hides a single player.
  const isCollapsed = !isExpanded && players.length > COLLAPSED_ROW_COUNT + 1;

  return (
    <Section
      title={t('matchDetail.roster.confirmed')}
      playerCount={players.length}
      detail={t('matchDetail.roster.confirmedOfCapacity', { confirmedCount, capacity })}
    >
      {(isCollapsed ? players.slice(0, COLLAPSED_ROW_COUNT) : players).map(player => (
        <PlayerRow key={player.userId} player={player}>
          {player.userId === organizerId ? (
            <Badge tone="primary" icon="whistle" label={t('matchCard.states.organizing')} />
          ) : (
            <PlayerMenuButton match={match} player={player} />
          )}
        </PlayerRow>
      ))}
      {isCollapsed && (
        <Button
          isCompact
          variant="text"
          icon="chevron-down"
          label={t('matchDetail.roster.showAll', { playerCount: players.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}

export function WaitlistSection({
  match,
  canManage,
}: {
  match: MatchDetail;
  canManage: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const players = match.roster.filter(entry => entry.state === 'waitlisted');
  return (
    <Section
      title={t('matchDetail.roster.waitlist')}
      playerCount={players.length}
      note={match.status === 'full' ? t('matchDetail.roster.waitlistHint') : undefined}
    >
      {players.map((player, index) => (
        <PlayerRow key={player.userId} player={player}>
          <Badge
            tone="warning"
            icon="timer-sand"
            label={t('matchDetail.roster.waitlistPosition', { position: index + 1 })}
          />
          {canManage && <PlayerMenuButton match={match} player={player} />}
        </PlayerRow>
      ))}
    </Section>
  );
}

export function RemovedSection({ match }: { match: MatchDetail }): ReactNode {
  const { t } = useTranslation();
  const players = match.roster.filter(entry => entry.state === 'removed');
  return (
    <Section
      title={t('matchDetail.roster.removed')}
      playerCount={players.length}
      note={t('matchDetail.roster.removedHint')}
    >
      {players.map(player => (
        <PlayerRow key={player.userId} player={player}>
          <ReinstateButton match={match} player={player} />
        </PlayerRow>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.xs },
  notice: { borderRadius: 0, paddingVertical: spacing.sm },
});
