// Local times are converted only here, with moment-timezone's bundled tzdata: the data in Node and
// on phones can be years old.
import moment from 'moment-timezone';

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
    localTime: time.format('YYYY-MM-DDTHH:mm'),
    utcOffsetMinutes: time.utcOffset(),
  };
}

export function getUtcOffsetMinutes(instant: Date, timeZone: string): number {
  return moment.tz(instant, timeZone).utcOffset();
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
