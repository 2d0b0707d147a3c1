import { toCalendarDate } from '@domain/dates';
import { AppText } from '@ui/shared/components/AppText';
import { useFormatters } from '@ui/shared/hooks/useFormatters';
import { useNow } from '@ui/shared/hooks/useNow';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** "12 min ago" within a day, and the date after that. */
export function ElapsedTime({ since }: { since: string }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, toDeviceDate } = useFormatters();
  const minutes = Math.max(0, differenceInMinutes(useNow(), since));
  const hours = Math.floor(minutes / 60);

  function formatElapsedTime(): string {
    if (hours === 0) {
      return t('common.minutesAgo', { count: minutes });
    }
    return hours < 24
      ? t('common.hoursAgo', { count: hours })
      : formatDate(toCalendarDate(toDeviceDate(since)));
  }

  return (
    <AppText variant="caption" color="textSecondary">
      {formatElapsedTime()}
    </AppText>
  );
}
