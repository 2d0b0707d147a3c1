import type { TransactionContext } from '../../database/transaction';
import { lockMatch, updateMatch } from './repository';

/** For moderation. Does nothing when the match was deleted. */
export async function setMatchHidden(
  transaction: TransactionContext,
  matchId: string,
  hidden: boolean,
): Promise<void> {
  if (await lockMatch(transaction, matchId)) {
    await updateMatch(transaction, matchId, { hidden });
    transaction.publishEvent({ type: 'match.changed', matchId });
  }
}
