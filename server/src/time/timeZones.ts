// Local times are converted only here, with moment-timezone's bundled tzdata: the data in Node and
// on phones can be years old.
import moment from 'moment-timezone';

const LOCAL_TIME_FORMAT = 'YYYY-MM-DDTHH:mm';

export interface ZonedTime {
  instant: Date;
  /** The wall clock in the zone, such as 2027-03-14T19:00. */
  localTime: string;
  utcOffsetMinutes: number;
}

/** A skipped localTime moves forward, and a repeated one takes its first occurrence. */
export function resolveLocalTime(localTime: string, timeZone: string): ZonedTime {
  const time = moment.tz(localTime, timeZone);
  return {
    instant: time.toDate(),
    localTime: time.format(LOCAL_TIME_FORMAT),
    utcOffsetMinutes: time.utcOffset(),
  };
}

export function getUtcOffsetMinutes(instant: Date, timeZone: string): number {
  return moment.tz(instant, timeZone).utcOffset();
}

/** Adds weeks to a wall clock. The result may be a time that its zone skips. */
export function addLocalWeeks(localTime: string, weekCount: number): string {
  return moment.utc(localTime).add(weekCount, 'weeks').format(LOCAL_TIME_FORMAT);
}

/** Returns the first day, as YYYY-MM-DD, on which the ISO weekday and HH:mm localTime are after `now`. */
export function getNextWeeklyDate(
  { weekday, localTime }: { weekday: number; localTime: string },
  timeZone: string,
  now: Date,
): string {
  const date = moment.tz(now, timeZone).hour(12).isoWeekday(weekday);
  const { instant } = resolveLocalTime(`${date.format('YYYY-MM-DD')}T${localTime}`, timeZone);
  return date.add(instant > now ? 0 : 1, 'weeks').format('YYYY-MM-DD');
}

/** Returns monthCount months as YYYY-MM, ending with the zone's current one. */
export function listRecentMonths(monthCount: number, timeZone: string, now: Date): string[] {
  return Array.from({ length: monthCount }, (_, index) =>
    moment.tz(now, timeZone).subtract(index, 'months').format('YYYY-MM'),
  ).reverse();
}

// Constructing an Intl.DateTimeFormat takes longer than a whole Discover query.
const labelsByTimeZone = new Map<string, string>();

/** Returns a name such as "Pacific Time". */
export function getTimeZoneLabel(timeZone: string): string {
  let label = labelsByTimeZone.get(timeZone);
  if (label === undefined) {
    const parts = new Intl.DateTimeFormat('en-US', {
      timeZone,
      timeZoneName: 'longGeneric',
    }).formatToParts();
    label = parts.find(part => part.type === 'timeZoneName')?.value ?? '';
    labelsByTimeZone.set(timeZone, label);
  }
  return label;
}
