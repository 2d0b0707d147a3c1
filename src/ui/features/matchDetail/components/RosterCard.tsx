import { getFreeSpotCount } from '@domain/matches';
import type { MatchDetail, RosterEntry } from '@sidefoot/api-contract';
import { AppText } from '@ui/shared/components/AppText';
import { Card } from '@ui/shared/components/Card';
import { Icon } from '@ui/shared/components/Icon';
import { SectionHeading } from '@ui/shared/components/SectionHeading';
import { useAccount } from '@ui/shared/context/AccountContext';
import { avatarSizes, createThemedStyles, radii, sizes, spacing } from '@ui/shared/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { ProfileLink } from './ProfileLink';
import { RosterAvatar } from './RosterAvatar';

const MIN_SCREEN_WIDTH_PER_COLUMN = 74;

function PlayerSpot({
  player,
  isOrganizer,
}: {
  player: RosterEntry;
  isOrganizer: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isViewer = useAccount().userId === player.userId;
  const position = player.position && t(`common.shortPositions.${player.position}`);
  return (
    <ProfileLink player={player} style={styles.spot}>
      <View style={styles.avatar}>
        <RosterAvatar player={player} />
        {isOrganizer && (
          <View style={styles.organizerMark}>
            <Icon name="whistle" size="small" color="onPrimary" />
          </View>
        )}
      </View>
      <AppText variant="badge" numberOfLines={1}>
        {isViewer ? t('matchDetail.roster.you') : player.displayName}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {player.visibility === 'blocked' ? t('matchDetail.roster.blocked') : position}
      </AppText>
    </ProfileLink>
  );
}

function OpenSpot(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.spot}>
      <View style={[styles.avatar, styles.openAvatar]}>
        <Icon name="account-outline" color="textSecondary" />
      </View>
      <AppText variant="caption" color="textSecondary">
        {t('matchDetail.roster.openSpot')}
      </AppText>
    </View>
  );
}

export function RosterCard({ match }: { match: MatchDetail }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.max(1, Math.floor(width / (MIN_SCREEN_WIDTH_PER_COLUMN * fontScale)));
  const cellStyle = { width: `${100 / columnCount}%` } as const;

  const players = match.roster.filter(entry => entry.state === 'confirmed');
  const organizer = players.find(player => player.userId === match.organizerId);
  const openSpotCount = match.status === 'open' ? getFreeSpotCount(match) : 0;

  return (
    <Card>
      <SectionHeading
        title={t('matchDetail.roster.title')}
        detail={t('matchDetail.roster.confirmedCount', { count: match.confirmedCount })}
        note={organizer && t('matchDetail.roster.organizedBy', { name: organizer.displayName })}
      />
      <View style={styles.grid}>
        {players.map(player => (
          <View key={player.userId} style={cellStyle}>
            <PlayerSpot player={player} isOrganizer={player === organizer} />
          </View>
        ))}
        {Array.from({ length: openSpotCount }, (_, index) => (
          <View key={index} style={cellStyle}>
            <OpenSpot />
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    marginHorizontal: -spacing.sm,
  },
  spot: { alignItems: 'center', paddingHorizontal: spacing.xxs },
  avatar: { width: avatarSizes.medium, height: avatarSizes.medium, marginBottom: spacing.xs },
  openAvatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textSecondary,
  },
  organizerMark: {
    position: 'absolute',
    right: -spacing.sm,
    bottom: -spacing.xs,
    width: sizes.badge,
    height: sizes.badge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
}));
