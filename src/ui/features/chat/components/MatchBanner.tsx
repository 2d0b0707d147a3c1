import { splitLocalTime, toCalendarDate, toZonedDate } from '@domain/dates';
import { useNavigation } from '@react-navigation/native';
import type { Conversation } from '@sidefoot/api-contract';
import { AppText } from '@ui/shared/components/AppText';
import { Icon } from '@ui/shared/components/Icon';
import { Touchable } from '@ui/shared/components/Touchable';
import { useFormatters } from '@ui/shared/hooks/useFormatters';
import { useNow } from '@ui/shared/hooks/useNow';
import { createThemedStyles, sizes, spacing } from '@ui/shared/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface MatchBannerProps {
  matchId: string;
  match: NonNullable<Conversation['match']>;
}

export function MatchBanner({ matchId, match }: MatchBannerProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { formatDate, formatRelativeDay, formatTime } = useFormatters();
  const { date, time } = splitLocalTime(match.startLocal);
  const today = toCalendarDate(toZonedDate(useNow(), match.utcOffsetMinutes));

  return (
    <Touchable
      accessibilityHint={t('chat.viewMatch')}
      style={styles.banner}
      onPress={() => navigation.navigate('MatchDetail', { matchId })}
    >
      <Icon name="calendar-check-outline" color="primary" />
      <AppText variant="label" color="primary" numberOfLines={1} isFlexible>
        {`${formatRelativeDay(date, today) ?? formatDate(date)}, ${formatTime(time)} · ${match.venueName}`}
      </AppText>
      <Icon name="chevron-right" color="primary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.primaryContainer,
  },
}));
