// A notice about the recipient's own participation names nobody, so that a block with the organizer
// cannot withhold it.
import type { NotificationType, Venue } from '@sidefoot/api-contract';

import type { BodyPart, NewNotification } from '../notifications/service';
import type { MatchRow } from './repository';

const ROSTER_NOTICES = {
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

function createNotice(match: MatchRow, type: NotificationType, body: BodyPart[]): NewNotification {
  return { type, title: match.title, body, path: `/matches/${match.id}` };
}

function getStartPart(match: MatchRow): BodyPart {
  return { type: 'localTime', value: match.startLocal };
}

export function createRosterNotice(
  match: MatchRow,
  name: keyof typeof ROSTER_NOTICES,
): NewNotification {
  return createNotice(match, ROSTER_NOTICES[name].type, [ROSTER_NOTICES[name].text]);
}

export function createJoinRequestNotice(match: MatchRow, actorId: string): NewNotification {
  const body: BodyPart[] = [{ type: 'actorName' }, ' asked to join.'];
  return { ...createNotice(match, 'join_requested', body), actorId };
}

export function createPlayerLeftNotice(match: MatchRow, actorId: string): NewNotification {
  const body: BodyPart[] = [{ type: 'actorName' }, ' gave up their spot.'];
  return { ...createNotice(match, 'player_left', body), actorId };
}

export function createCancellationNotice(match: MatchRow): NewNotification {
  const body = ['The match on ', getStartPart(match), ' is cancelled.'];
  return createNotice(match, 'match_cancelled', body);
}

export function createReminderNotice({ match, venue }: MatchAtVenue): NewNotification {
  return {
    ...createNotice(match, 'match_reminder', [
      'Starting soon: ',
      getStartPart(match),
      `, ${venue.name}.`,
    ]),
    uniqueKey: `match_reminder:${match.id}:${match.startUtc.toISOString()}`,
  };
}

/** Names the old and the new value. Returns null when neither the time nor the venue changed. */
export function createChangeNotice(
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
  return body.length > 0 ? createNotice(current.match, 'match_changed', body) : null;
}
