import createCalendar, { ICalEventStatus } from 'ical-generator';

import type { PublicMatch } from './publicMatch';

/** The event's UID is the match's id, so that a calendar recognizes a second import. */
export function createMatchCalendar(match: PublicMatch, now: Date): string {
  const { id, url, title, venue, start, end, status } = match;
  const calendar = createCalendar({ prodId: { company: 'Sidefoot', product: 'Sidefoot' } });
  calendar.createEvent({
    id,
    url,
    start,
    end,
    stamp: now,
    summary: title,
    location: `${venue.name}, ${venue.address}, ${venue.cityName}`,
    description: `Roster and updates: ${url}`,
    status: status === 'cancelled' ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
  });
  return calendar.toString();
}
