import { removeJobsByKeyPattern } from '../../database/jobQueue';
import type { TransactionContext } from '../../database/transaction';
import { deleteNotificationPrefs } from './prefsRepository';
import { deletePushesOfActor } from './pushQueueRepository';
import { deleteNotificationsOfUser } from './repository';

/** For account deletion. It includes undelivered pushes to others, which hold the user's name as text. */
export async function deleteNotificationData(
  transaction: TransactionContext,
  userId: string,
): Promise<void> {
  await deleteNotificationsOfUser(transaction, userId);
  await deleteNotificationPrefs(transaction, userId);
  await deletePushesOfActor(transaction, { actorId: userId });
  await removeJobsByKeyPattern(transaction, `retryPush:%${userId}%`);
}
