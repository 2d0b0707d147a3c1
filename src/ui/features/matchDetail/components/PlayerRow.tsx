import type { RosterEntry } from '@sidefoot/api-contract';
import { AppText } from '@ui/shared/components/AppText';
import { Column, Row } from '@ui/shared/components/Stack';
import { useAccount } from '@ui/shared/context/AccountContext';
import { sizes, spacing } from '@ui/shared/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { ProfileLink } from './ProfileLink';
import { RosterAvatar } from './RosterAvatar';

/** The controls move to a second line when they would leave less than this to the player. */
const MIN_PROFILE_WIDTH = 140;

interface PlayerRowProps {
  player: RosterEntry;
  /** Badges and buttons. They sit beside the link, since a screen reader cannot reach nested buttons. */
  children: ReactNode;
}

export function PlayerRow({ player, children }: PlayerRowProps): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const isViewer = useAccount().userId === player.userId;
  const details = [
    isViewer && t('matchDetail.roster.you'),
    player.visibility === 'blocked' && t('matchDetail.roster.blocked'),
    player.position && t(`common.shortPositions.${player.position}`),
    player.skillLevel && t(`common.levels.${player.skillLevel}`),
  ].filter(Boolean);

  return (
    <Row wraps style={styles.row}>
      <ProfileLink
        player={player}
        style={[styles.profile, { flexBasis: MIN_PROFILE_WIDTH * fontScale }]}
      >
        <RosterAvatar player={player} />
        <Column isFlexible>
          <AppText variant="bodyStrong">{player.displayName}</AppText>
          {details.length > 0 && (
            <AppText variant="caption" color="textSecondary">
              {details.join(' · ')}
            </AppText>
          )}
        </Column>
      </ProfileLink>
      <Row>{children}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.listRow,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  profile: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
