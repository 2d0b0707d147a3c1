import { parseCalendarDate, toCalendarDate, toZonedDate } from '@domain/dates';
import type { DayRow } from '@domain/matchListRows';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeading } from '../components/SectionHeading';
import { useFormatters } from '../hooks/useFormatters';
import { useNow } from '../hooks/useNow';

export function DayHeading({ day, showsCount }: { day: DayRow; showsCount: boolean }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatRelativeDay } = useFormatters();
  const now = useNow();
  const date = parseCalendarDate(day.date);
  const relativeDay = formatRelativeDay(
    day.date,
    toCalendarDate(toZonedDate(now, day.utcOffsetMinutes)),
  );
  const dateWithoutWeekday = format(
    date,
    date.getFullYear() === now.getFullYear() ? 'MMM d' : 'MMM d, yyyy',
  );
  return (
    <SectionHeading
      title={relativeDay ?? format(date, 'EEEE')}
      detail={relativeDay ? formatDate(day.date) : dateWithoutWeekday}
      note={showsCount ? t('matchCard.matchCount', { count: day.matchCount }) : undefined}
    />
  );
}
