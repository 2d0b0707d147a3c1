import { idSchema, WEB_LINK_PREFIX, type MatchStatus, type Venue } from '@sidefoot/api-contract';

import type { ServiceContext } from '../../context';
import { getMatchEnd, getMatchStatus } from '../matches/matchStatus';
import { getVenue } from '../venues/service';
import { findUnhiddenMatch } from './repository';

/** What anyone with the link may see. It omits the notes, which can name people. */
export interface PublicMatch {
  id: string;
  url: string;
  title: string;
  venue: Venue;
  startLocal: string;
  start: Date;
  end: Date;
  capacity: number;
  confirmedCount: number;
  status: MatchStatus | 'started';
}

/** matchId is unvalidated, because a truncated link needs a page rather than a JSON error. */
export async function findPublicMatch(
  context: ServiceContext,
  matchId: string,
): Promise<PublicMatch | undefined> {
  const match = idSchema.safeParse(matchId).success && (await findUnhiddenMatch(context, matchId));
  if (!match) {
    return undefined;
  }
  const now = context.clock.now();
  const status = getMatchStatus(match, now);
  const isInProgress = (status === 'open' || status === 'full') && match.startUtc <= now;
  return {
    id: match.id,
    url: `${context.config.PUBLIC_URL}${WEB_LINK_PREFIX}/matches/${match.id}`,
    title: match.title,
    venue: await getVenue(context, match.venueId),
    startLocal: match.startLocal,
    start: match.startUtc,
    end: getMatchEnd(match),
    capacity: match.capacity,
    confirmedCount: match.confirmedCount,
    status: isInProgress ? 'started' : status,
  };
}
