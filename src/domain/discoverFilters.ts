import { DEFAULT_RADIUS_KM, type SkillLevel, type Weekday } from '@sidefoot/api-contract/constants';

import { addCalendarDays, getWeekday, type CalendarDate } from './dates';

/** Inclusive calendar days at the venue. An undefined end is open. */
export interface DateRange {
  dateFrom: CalendarDate | undefined;
  dateTo: CalendarDate | undefined;
}

/** The filters that a saved search keeps. */
export interface SavedFilters {
  /** Empty for every level. */
  levels: SkillLevel[];
  /** Weekdays at the venue. Empty for every day. */
  weekdays: Weekday[];
  radiusKm: number;
}

export interface DiscoverFilters extends DateRange, SavedFilters {
  hasSpots: boolean;
}

export const ANY_DATE: DateRange = { dateFrom: undefined, dateTo: undefined };
export const DEFAULT_FILTERS: DiscoverFilters = {
  ...ANY_DATE,
  levels: [],
  weekdays: [],
  hasSpots: false,
  radiusKm: DEFAULT_RADIUS_KM,
};

export function hasDateRange({ dateFrom, dateTo }: DateRange): boolean {
  return dateFrom !== undefined || dateTo !== undefined;
}

export function isDateInRange(
  date: CalendarDate,
  { dateFrom = date, dateTo = date }: DateRange,
): boolean {
  return dateFrom <= date && date <= dateTo;
}

export function countActiveFilters(filters: DiscoverFilters): number {
  const { levels, weekdays, hasSpots, radiusKm } = filters;
  return [
    hasDateRange(filters),
    levels.length > 0,
    weekdays.length > 0,
    hasSpots,
    radiusKm !== DEFAULT_RADIUS_KM,
  ].filter(Boolean).length;
}

/** A range outlives its days after a restart, at midnight, and after a change to a city further east. */
export function removePastDates({ dateFrom, dateTo }: DateRange, today: CalendarDate): DateRange {
  if (dateTo !== undefined && dateTo < today) {
    return ANY_DATE;
  }
  return { dateFrom: dateFrom !== undefined && dateFrom < today ? today : dateFrom, dateTo };
}

/** The coming Saturday and Sunday, or what remains of the current weekend. */
export function getWeekendRange(today: CalendarDate): DateRange {
  const daysUntilSunday = 7 - getWeekday(today);
  return {
    dateFrom: addCalendarDays(today, Math.max(0, daysUntilSunday - 1)),
    dateTo: addCalendarDays(today, daysUntilSunday),
  };
}
