import { TZDate } from '@date-fns/tz';
import type { Weekday } from '@sidefoot/api-contract';
import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { format } from 'date-fns/format';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

/** A day with no time zone, as YYYY-MM-DD. */
export type CalendarDate = string;

/** A wall-clock time with no time zone, as HH:mm. */
export type TimeOfDay = string;

/** No time zone changes its offset on this day, so every time of day exists on it. */
const DATE_WITHOUT_TRANSITION = '2025-01-15';

/** Reads the date's own year, month and day. toISOString would shift the day by the zone's offset. */
export function toCalendarDate(date: Date): CalendarDate {
  return format(date, 'yyyy-MM-dd');
}

/** Returns noon on the device's clock, because some zones skip midnight when daylight saving starts. */
export function parseCalendarDate(date: CalendarDate): Date {
  return parseISO(`${date}T12:00`);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(parseCalendarDate(date), dayCount));
}

export function getWeekday(date: CalendarDate): Weekday {
  return getISODay(parseCalendarDate(date)) as Weekday;
}

export function toTimeOfDay(date: Date): TimeOfDay {
  return format(date, 'HH:mm');
}

export function parseTimeOfDay(time: TimeOfDay): Date {
  return parseISO(`${DATE_WITHOUT_TRANSITION}T${time}`);
}

/** Splits a wall-clock value such as a match's startLocal. */
export function splitLocalTime(localTime: string): { date: CalendarDate; time: TimeOfDay } {
  return { date: localTime.slice(0, 10), time: localTime.slice(11) };
}

/**
 * Returns the instant as a date whose fields read as the wall clock at that offset. The server sends
 * offsets because a phone's zone data can be outdated, and iOS rejects some zone names.
 */
export function toZonedDate(instant: Date | string, utcOffsetMinutes: number): Date {
  const hours = String(Math.floor(Math.abs(utcOffsetMinutes) / 60)).padStart(2, '0');
  const minutes = String(Math.abs(utcOffsetMinutes) % 60).padStart(2, '0');
  return new TZDate(new Date(instant), `${utcOffsetMinutes < 0 ? '-' : '+'}${hours}:${minutes}`);
}

/**
 * Like toZonedDate, for the device's own offset. Lists call it for every row, so it avoids TZDate,
 * which offers each offset to Intl first: on Android, Hermes scans every zone name to reject it.
 */
export function toDeviceZonedDate(instant: Date, utcOffsetMinutes: number): Date {
  return parseISO(addMinutes(instant, utcOffsetMinutes).toISOString().replace('Z', ''));
}
