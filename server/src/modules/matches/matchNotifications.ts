// A notification about the recipient's own participation names nobody, so that a block with the organizer
// cannot withhold it.
import type { NotificationType, Venue } from '@sidefoot/api-contract';

import type { BodyPart, NewNotification } from '../notifications/service';
import type { MatchRow } from './repository';

const ROSTER_NOTIFICATIONS = {
  confirmed: { type: 'player_confirmed', text: 'You’re in. The organizer confirmed your spot.' },
  waitlisted: {
    type: 'player_waitlisted',
    text: 'The organizer accepted you. The match is full, so you’re on the waitlist.',
  },
  promoted: { type: 'player_promoted', text: 'A spot opened up. You’re in!' },
  declined: { type: 'player_removed', text: 'The organizer declined your request.' },
  removed: { type: 'player_removed', text: 'The organizer removed you from this match.' },
  handedOver: {
    type: 'match_handed_over',
    text: 'This match was handed over to you. You’re now its organizer.',
  },
} as const;

interface MatchAtVenue {
  match: MatchRow;
  venue: Venue;
}

function createMatchNotification(
  match: MatchRow,
  type: NotificationType,
  body: BodyPart[],
): NewNotification {
  return { type, title: match.title, body, path: `/matches/${match.id}` };
}

function getStartPart(match: MatchRow): BodyPart {
  return { type: 'localTime', value: match.startLocal };
}

export function createRosterNotification(
  match: MatchRow,
  name: keyof typeof ROSTER_NOTIFICATIONS,
): NewNotification {
  return createMatchNotification(match, ROSTER_NOTIFICATIONS[name].type, [
    ROSTER_NOTIFICATIONS[name].text,
  ]);
}

export function createJoinRequestNotification(match: MatchRow, actorId: string): NewNotification {
  const body: BodyPart[] = [{ type: 'actorName' }, ' asked to join.'];
  return { ...createMatchNotification(match, 'join_requested', body), actorId };
}

export function createPlayerLeftNotification(match: MatchRow, actorId: string): NewNotification {
  const body: BodyPart[] = [{ type: 'actorName' }, ' gave up their spot.'];
  return { ...createMatchNotification(match, 'player_left', body), actorId };
}

export function createCancellationNotification(match: MatchRow): NewNotification {
  const body = ['The match on ', getStartPart(match), ' is cancelled.'];
  return createMatchNotification(match, 'match_cancelled', body);
}

export function createReminderNotification({ match, venue }: MatchAtVenue): NewNotification {
  return {
    ...createMatchNotification(match, 'match_reminder', [
      'Starting soon: ',
      getStartPart(match),
      `, ${venue.name}.`,
    ]),
    uniqueKey: `match_reminder:${match.id}:${match.startUtc.toISOString()}`,
  };
}

/** Names the old and the new value. Returns null when neither the time nor the venue changed. */
export function createChangeNotification(
  previous: MatchAtVenue,
  current: MatchAtVenue,
): NewNotification | null {
  const body: BodyPart[] = [];
  if (current.match.startLocal !== previous.match.startLocal) {
    body.push('New time: ', getStartPart(current.match));
    body.push(' (was ', getStartPart(previous.match), ').');
  }
  if (current.venue.id !== previous.venue.id) {
    const isZoneChanged = current.venue.timeZoneLabel !== previous.venue.timeZoneLabel;
    const describeVenue = ({ name, address, timeZoneLabel }: Venue): string =>
      isZoneChanged ? `${name}, ${address}, ${timeZoneLabel}` : `${name}, ${address}`;
    const separator = body.length > 0 ? ' ' : '';
    body.push(
      `${separator}New venue: ${describeVenue(current.venue)} (was ${describeVenue(previous.venue)}).`,
    );
  }
  return body.length > 0 ? createMatchNotification(current.match, 'match_changed', body) : null;
}
