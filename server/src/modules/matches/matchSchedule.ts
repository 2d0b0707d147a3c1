import { MAX_START_YEARS_AHEAD, type Venue } from '@sidefoot/api-contract';
import { addYears } from 'date-fns/addYears';

import { createFieldError } from '../../http/ApiError';
import { addLocalWeeks, resolveLocalTime } from '../../time/timeZones';
import { getGridCell } from '../cities/geography';
import type { MatchRow } from './repository';

type MatchSchedule = Pick<
  MatchRow,
  'venueId' | 'lat' | 'lon' | 'gridCell' | 'startUtc' | 'startLocal' | 'utcOffsetMinutes'
>;

function isTooFarAhead(startUtc: Date, now: Date): boolean {
  return startUtc > addYears(now, MAX_START_YEARS_AHEAD);
}

/** Validates the start, and returns the match columns that follow from the venue and the local start time. */
export function resolveMatchSchedule(venue: Venue, startLocal: string, now: Date): MatchSchedule {
  const { instant, localTime, utcOffsetMinutes } = resolveLocalTime(startLocal, venue.timeZone);
  if (instant <= now) {
    throw createFieldError(
      'startLocal',
      `${startLocal} in ${venue.timeZone} is in the past`,
      'That time has already passed at the venue. Choose a later one.',
    );
  }
  if (isTooFarAhead(instant, now)) {
    throw createFieldError(
      'startLocal',
      `${startLocal} is more than ${MAX_START_YEARS_AHEAD} year ahead`,
      'Choose a date within the next year.',
    );
  }
  return {
    venueId: venue.id,
    lat: venue.lat,
    lon: venue.lon,
    gridCell: getGridCell(venue),
    startUtc: instant,
    startLocal: localTime,
    utcOffsetMinutes,
  };
}

/** Resolves each week from the requested wall clock, so that a daylight-saving change keeps the local time. */
export function resolveWeeklySchedules(
  venue: Venue,
  startLocal: string,
  repeatWeeks: number,
  now: Date,
): MatchSchedule[] {
  const schedules = [resolveMatchSchedule(venue, startLocal, now)];
  for (let weekIndex = 1; weekIndex < repeatWeeks; weekIndex++) {
    const localTime = addLocalWeeks(startLocal, weekIndex);
    if (isTooFarAhead(resolveLocalTime(localTime, venue.timeZone).instant, now)) {
      throw createFieldError(
        'repeatWeeks',
        `${localTime} is more than ${MAX_START_YEARS_AHEAD} year ahead`,
        'The last match must be within the next year. Choose fewer weeks or an earlier date.',
      );
    }
    schedules.push(resolveMatchSchedule(venue, localTime, now));
  }
  return schedules;
}
