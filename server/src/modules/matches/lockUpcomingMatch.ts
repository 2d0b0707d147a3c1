import type { TransactionContext } from '../../database/transaction';
import { ApiError } from '../../http/ApiError';
import { lockMatch, type MatchRow } from './repository';

/** Locks a match that can still change. Every change of a roster holds this lock. */
export async function lockUpcomingMatch(
  transaction: TransactionContext,
  matchId: string,
): Promise<MatchRow> {
  const match = await lockMatch(transaction, matchId);
  if (!match) {
    throw new ApiError('not_found', { matchId });
  }
  if (match.cancelledAt) {
    throw new ApiError('match_cancelled', { matchId });
  }
  if (match.startUtc <= transaction.clock.now()) {
    throw new ApiError('match_started', { matchId, startUtc: match.startUtc.toISOString() });
  }
  return match;
}
