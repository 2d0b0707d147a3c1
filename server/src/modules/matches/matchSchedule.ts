import { MAX_START_YEARS_AHEAD, type Venue } from '@sidefoot/api-contract';
import { addYears } from 'date-fns/addYears';

import { createFieldError } from '../../http/ApiError';
import { resolveLocalTime } from '../../time/timeZones';
import { getGridCell } from '../cities/geography';
import type { MatchRow } from './repository';

type MatchSchedule = Pick<
  MatchRow,
  'venueId' | 'lat' | 'lon' | 'gridCell' | 'startUtc' | 'startLocal' | 'utcOffsetMinutes'
>;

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
  if (instant > addYears(now, MAX_START_YEARS_AHEAD)) {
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
