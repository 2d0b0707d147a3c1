import type { TransactionContext } from '../../database/transaction';
import { ApiError } from '../../http/ApiError';
import { lockMatch, type MatchRow } from './repository';

async function lockExistingMatch(
  transaction: TransactionContext,
  matchId: string,
): Promise<MatchRow> {
  const match = await lockMatch(transaction, matchId);
  if (!match) {
    throw new ApiError('not_found', { matchId });
  }
  return match;
}

export function assertMatchUpcoming(match: MatchRow, now: Date): void {
  if (match.cancelledAt) {
    throw new ApiError('match_cancelled', { matchId: match.id });
  }
  if (match.startUtc <= now) {
    throw new ApiError('match_started', {
      matchId: match.id,
      startUtc: match.startUtc.toISOString(),
    });
  }
}

/** Locks a match that can still change. Every change of a roster holds the match's lock. */
export async function lockUpcomingMatch(
  transaction: TransactionContext,
  matchId: string,
): Promise<MatchRow> {
  const match = await lockExistingMatch(transaction, matchId);
  assertMatchUpcoming(match, transaction.clock.now());
  return match;
}

/** Locks a match in any status, and rejects every user but its organizer. */
export async function lockOwnMatch(
  transaction: TransactionContext,
  userId: string,
  matchId: string,
): Promise<MatchRow> {
  const match = await lockExistingMatch(transaction, matchId);
  if (match.organizerId !== userId) {
    throw new ApiError('not_organizer', { matchId, userId });
  }
  return match;
}

export async function lockOwnUpcomingMatch(
  transaction: TransactionContext,
  userId: string,
  matchId: string,
): Promise<MatchRow> {
  const match = await lockOwnMatch(transaction, userId, matchId);
  assertMatchUpcoming(match, transaction.clock.now());
  return match;
}
