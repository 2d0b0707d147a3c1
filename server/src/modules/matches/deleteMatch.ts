import type { MatchDetail } from '@sidefoot/api-contract';

import type { ServiceContext } from '../../context';
import { runTransaction, type TransactionContext } from '../../database/transaction';
import { deleteChatAttachments } from '../media/service';
import { notifyUsers } from '../notifications/service';
import { getMatchDetail } from './getMatchDetail';
import { assertMatchUpcoming, lockOwnMatch } from './lockUpcomingMatch';
import { createCancellationNotification } from './matchNotifications';
import { findOtherPlayerIds } from './participationRepository';
import { deleteMatchRow, updateMatch, type MatchRow } from './repository';

/** Cancels a locked match and notifies its players. Without other players, the match is erased. */
export async function cancelMatch(transaction: TransactionContext, match: MatchRow): Promise<void> {
  const playerIds = await findOtherPlayerIds(transaction, match);
  if (playerIds.length === 0) {
    await deleteChatAttachments(transaction, match.id);
    await deleteMatchRow(transaction, match.id);
  } else {
    await updateMatch(transaction, match.id, { cancelledAt: transaction.clock.now() });
    await notifyUsers(transaction, playerIds, createCancellationNotification(match));
  }
  transaction.publishEvent({ type: 'match.status', matchId: match.id, status: 'cancelled' });
}

/** Returns the match's last state. Does nothing to a cancelled match, so that a retry succeeds. */
export function deleteMatch(
  context: ServiceContext,
  organizerId: string,
  matchId: string,
): Promise<MatchDetail> {
  return runTransaction(context, async transaction => {
    const match = await lockOwnMatch(transaction, organizerId, matchId);
    const detail = await getMatchDetail(transaction, organizerId, matchId);
    if (!match.cancelledAt) {
      assertMatchUpcoming(match, transaction.clock.now());
      await cancelMatch(transaction, match);
    }
    return { ...detail, status: 'cancelled' };
  });
}
