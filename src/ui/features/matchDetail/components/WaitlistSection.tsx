import type { MatchDetail } from '@sidefoot/api-contract';
import { Avatar } from '@ui/shared/components/Avatar';
import { Badge } from '@ui/shared/components/Badge';
import { CardGroup } from '@ui/shared/components/Card';
import { ListRow } from '@ui/shared/components/ListRow';
import { SectionHeading } from '@ui/shared/components/SectionHeading';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function WaitlistSection({ match }: { match: MatchDetail }): ReactNode {
  const { t } = useTranslation();
  const players = match.roster.filter(entry => entry.state === 'waitlisted');
  if (players.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading
        title={t('matchDetail.roster.waitlist')}
        detail={String(players.length)}
        note={t('matchDetail.roster.waitlistHint')}
      />
      <CardGroup>
        {players.map((player, index) => (
          <ListRow
            key={player.userId}
            leading={<Avatar player={player} />}
            title={player.displayName}
            subtitle={
              player.position && player.skillLevel
                ? `${t(`common.shortPositions.${player.position}`)} · ${t(`common.levels.${player.skillLevel}`)}`
                : undefined
            }
            trailing={
              <Badge
                tone="warning"
                icon="timer-sand"
                label={t('matchDetail.roster.waitlistPosition', { position: index + 1 })}
              />
            }
          />
        ))}
      </CardGroup>
    </>
  );
}
