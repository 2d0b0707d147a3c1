import type { BillingPeriod } from '@sidefoot/api-contract';

import { findStoreTransactions } from '../../../server/src/modules/billing/repository';
import {
  handleStoreNotification,
  submitTransaction,
} from '../../../server/src/modules/billing/service';
import type { StoreEvent } from '../../storeEvents';
import type { DevContext } from '../devContext';
import type { SignedPurchase } from './DevStore';

/** Buys Plus at the dev store and submits the signed transaction, as the app does. */
export async function subscribeUser(
  context: DevContext,
  userId: string,
  billingPeriod: BillingPeriod,
): Promise<SignedPurchase> {
  const purchase = await context.devStore.purchaseSubscription(
    userId,
    billingPeriod,
    context.clock.now(),
  );
  await submitTransaction(context, userId, purchase.signedTransaction);
  return purchase;
}

/** Applies the event at the dev store and delivers its notifications to the server. */
export async function deliverStoreEvent(
  context: DevContext,
  userId: string,
  event: StoreEvent,
): Promise<void> {
  for (const signedPayload of await context.devStore.simulateEvent(
    userId,
    event,
    context.clock.now(),
  )) {
    await handleStoreNotification(context, signedPayload);
  }
}

/** Refills the dev store's memory from the database, so that its controls work after a restart. */
export async function loadStoredSubscriptions(context: DevContext): Promise<void> {
  const subscriptions = await context.database
    .selectFrom('subscriptions')
    .selectAll()
    .orderBy('expiresAt', order => order.asc().nullsFirst())
    .execute();
  for (const { userId, ...subscription } of subscriptions) {
    const [latest, ...earlier] = await findStoreTransactions(
      context,
      subscription.originalTransactionId,
    );
    if (userId && latest) {
      context.devStore.addSubscription({
        ...subscription,
        appAccountToken: userId,
        transactions: [latest, ...earlier],
      });
    }
  }
}
