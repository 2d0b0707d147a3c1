import moment from 'moment-timezone';

/** Formats a wall clock such as 2027-01-08T18:30 as "Fri, Jan 8 at 6:30 PM". */
export function formatLocalTime(localTime: string, uses24HourClock: boolean): string {
  return moment.utc(localTime).format(`ddd, MMM D [at] ${uses24HourClock ? 'HH:mm' : 'h:mm A'}`);
}
