import { DEFAULT_RADIUS_KM, type SkillLevel } from '@sidefoot/api-contract/constants';
import { getISODay } from 'date-fns/getISODay';

import { addCalendarDays, parseCalendarDate, type CalendarDate } from './dates';

/** Inclusive calendar days at the venue. An undefined end is open. */
export interface DateRange {
  dateFrom: CalendarDate | undefined;
  dateTo: CalendarDate | undefined;
}

export interface DiscoverFilters extends DateRange {
  /** Empty for every level. */
  levels: SkillLevel[];
  hasSpots: boolean;
  radiusKm: number;
}

export const ANY_DATE: DateRange = { dateFrom: undefined, dateTo: undefined };
export const DEFAULT_FILTERS: DiscoverFilters = {
  ...ANY_DATE,
  levels: [],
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
  const { levels, hasSpots, radiusKm } = filters;
  return [
    hasDateRange(filters),
    levels.length > 0,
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
  const daysUntilSunday = 7 - getISODay(parseCalendarDate(today));
  return {
    dateFrom: addCalendarDays(today, Math.max(0, daysUntilSunday - 1)),
    dateTo: addCalendarDays(today, daysUntilSunday),
  };
}
