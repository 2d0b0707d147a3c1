import type { MatchStatus } from '@sidefoot/api-contract';
import { addMinutes } from 'date-fns/addMinutes';

import type { MatchRow } from './repository';

export function getMatchEnd(match: MatchRow): Date {
  return addMinutes(match.startUtc, match.durationMin);
}

/** The status is derived on every read, so a match completes on time even while no server runs. */
export function getMatchStatus(match: MatchRow, now: Date): MatchStatus {
  if (match.cancelledAt) {
    return 'cancelled';
  }
  if (now >= getMatchEnd(match)) {
    return 'completed';
  }
  return match.confirmedCount < match.capacity ? 'open' : 'full';
}
