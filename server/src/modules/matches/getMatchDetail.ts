import type { MatchDetail, RosterEntry } from '@sidefoot/api-contract';

import type { ServiceContext } from '../../context';
import { ApiError } from '../../http/ApiError';
import { getPublicName } from '../users/service';
import { toMatch } from './matchView';
import { findVisibleMatch } from './matchViewRepository';
import { findRoster, type RosterRow } from './participationRepository';

/** A request or a removal is visible only to that player and to the organizer. */
function isEntryVisible(entry: RosterRow, viewerId: string, organizerId: string): boolean {
  return (
    entry.state === 'confirmed' ||
    entry.state === 'waitlisted' ||
    viewerId === entry.userId ||
    viewerId === organizerId
  );
}

export function toRosterEntry(row: RosterRow): RosterEntry {
  const { userId, photoUrl, position, skillLevel, visibility, state } = row;
  if (visibility !== 'anonymous') {
    const displayName = getPublicName(row.displayName);
    return { userId, displayName, photoUrl, position, skillLevel, visibility, state };
  }
  return {
    userId: row.participationId,
    displayName: 'Player',
    photoUrl: null,
    position: null,
    skillLevel: null,
    visibility,
    state,
  };
}

export async function getMatchDetail(
  context: ServiceContext,
  viewerId: string,
  matchId: string,
): Promise<MatchDetail> {
  const match = await findVisibleMatch(context, viewerId, matchId);
  if (!match) {
    throw new ApiError(
      'not_found',
      { matchId },
      { userMessage: 'This match is no longer available.' },
    );
  }
  const roster = await findRoster(context, viewerId, matchId);
  return {
    ...toMatch(match, context.clock.now()),
    hidden: match.hidden,
    roster: roster
      .filter(entry => isEntryVisible(entry, viewerId, match.organizerId))
      .map(toRosterEntry),
  };
}
