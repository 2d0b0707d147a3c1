import {
  parseCalendarDate,
  parseTimeOfDay,
  toCalendarDate,
  toDeviceZonedDate,
  type CalendarDate,
  type TimeOfDay,
} from '@domain/dates';
import type { Weekday } from '@sidefoot/api-contract';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';

import { useServices } from '../context/ServicesContext';

const KM_PER_MILE = 1.609344;
const RELATIVE_DAYS_BY_OFFSET: Partial<Record<number, 'yesterday' | 'today' | 'tomorrow'>> = {
  [-1]: 'yesterday',
  0: 'today',
  1: 'tomorrow',
};

interface Formatters {
  /** The instant as a date whose fields read as the device's wall clock. */
  toDeviceDate: (instant: Date | string) => Date;
  /** "6:30 PM" or "18:30", as the device is set. */
  formatTime: (time: Date | TimeOfDay) => string;
  /** "Fri, Jan 8", with the year when it is not the current one. */
  formatDate: (date: CalendarDate) => string;
  /** "Today", "Tomorrow" or "Yesterday"; undefined for any other day. */
  formatRelativeDay: (date: CalendarDate, today: CalendarDate) => string | undefined;
  /** "today at 7:00 PM" or "Sun, Jan 31 at 4:00 PM", in the device's time zone. */
  formatInstant: (instant: Date | string) => string;
  /** "Sat, Sun", or "Every day" for an empty list. */
  formatWeekdays: (weekdays: Weekday[]) => string;
  /** "Saturdays at 10:00 AM". */
  formatWeeklyTime: (weekday: Weekday, time: TimeOfDay) => string;
  /** "1.2 mi" or "25 km", as the device is set. */
  formatDistance: (distanceKm: number) => string;
  /** Like formatDistance, in whole units. */
  formatRadius: (radiusKm: number) => string;
}

function findRelativeDay(
  date: CalendarDate,
  today: CalendarDate,
): (typeof RELATIVE_DAYS_BY_OFFSET)[number] {
  return RELATIVE_DAYS_BY_OFFSET[
    differenceInCalendarDays(parseCalendarDate(date), parseCalendarDate(today))
  ];
}

export function useFormatters(): Formatters {
  const { t } = useTranslation();
  const { clock, deviceLocale } = useServices();

  function toDeviceDate(instant: Date | string): Date {
    const date = new Date(instant);
    return toDeviceZonedDate(date, deviceLocale.getUtcOffsetMinutes(date));
  }

  function formatTime(time: Date | TimeOfDay): string {
    return format(
      typeof time === 'string' ? parseTimeOfDay(time) : time,
      deviceLocale.uses24HourClock() ? 'HH:mm' : 'h:mm a',
    );
  }

  function formatDate(date: CalendarDate): string {
    const day = parseCalendarDate(date);
    return format(
      day,
      day.getFullYear() === clock.now().getFullYear() ? 'EEE, MMM d' : 'EEE, MMM d, yyyy',
    );
  }

  /** fractionDigits applies below 10 units. */
  function formatLength(lengthKm: number, fractionDigits: number): string {
    const isMetric = deviceLocale.usesMetricSystem();
    const distance = isMetric ? lengthKm : lengthKm / KM_PER_MILE;
    return t(isMetric ? 'common.kilometers' : 'common.miles', {
      distance: Number(distance.toFixed(distance < 10 ? fractionDigits : 0)),
    });
  }

  return {
    toDeviceDate,
    formatTime,
    formatDate,
    formatRelativeDay(date, today) {
      const relativeDay = findRelativeDay(date, today);
      return relativeDay && t(`common.${relativeDay}`);
    },
    formatInstant(instant) {
      const deviceDate = toDeviceDate(instant);
      const date = toCalendarDate(deviceDate);
      const relativeDay = findRelativeDay(date, toCalendarDate(toDeviceDate(clock.now())));
      return t(`common.dayAndTime.${relativeDay ?? 'other'}`, {
        date: formatDate(date),
        time: formatTime(deviceDate),
      });
    },
    formatWeekdays: weekdays =>
      weekdays.map(weekday => t(`common.shortWeekdays.${weekday}`)).join(', ') ||
      t('common.everyDay'),
    formatWeeklyTime: (weekday, time) =>
      t('common.weeklyTime', { weekday: t(`common.weekdays.${weekday}`), time: formatTime(time) }),
    formatDistance: distanceKm => formatLength(distanceKm, 1),
    formatRadius: radiusKm => formatLength(radiusKm, 0),
  };
}
