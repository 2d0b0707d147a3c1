import type { AppStoreServerAPIClient } from '@apple/app-store-server-library';

import { verifySubscriptionState } from '../../adapters/appStore';
import { fetchSubscriptionStates } from '../../adapters/appStoreApi';
import type { ServiceContext } from '../../context';
import { runTransaction } from '../../database/transaction';
import { findOriginalTransactionIds } from './repository';
import { saveSubscriptionState } from './service';

async function syncSubscription(
  context: ServiceContext,
  client: AppStoreServerAPIClient,
  originalTransactionId: string,
): Promise<void> {
  for (const signedState of await fetchSubscriptionStates(client, originalTransactionId)) {
    const state = await verifySubscriptionState(context, signedState);
    await runTransaction(context, transaction => saveSubscriptionState(transaction, state));
  }
}

/** Recovers from missed notifications. A subscription that fails is logged, and does not stop the others. */
export async function syncSubscriptions(
  context: ServiceContext,
  client: AppStoreServerAPIClient,
): Promise<{ subscriptionCount: number; failedCount: number }> {
  const originalTransactionIds = await findOriginalTransactionIds(context);
  let failedCount = 0;
  // Sequential, because Apple limits the request rate.
  for (const originalTransactionId of originalTransactionIds) {
    try {
      await syncSubscription(context, client, originalTransactionId);
    } catch (error) {
      context.logger.error({ err: error, originalTransactionId }, 'Subscription sync failed');
      failedCount++;
    }
  }
  return { subscriptionCount: originalTransactionIds.length, failedCount };
}
