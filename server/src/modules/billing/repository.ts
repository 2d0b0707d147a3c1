import type { Insertable, Selectable, Updateable } from 'kysely';

import type { RenewalInfo, StoreTransaction } from '../../adapters/appStore';
import type { DatabaseContext } from '../../context';
import type { StoreNotifications, StoreTransactions, Subscriptions } from '../../database/schema';

type SubscriptionRow = Selectable<Subscriptions>;

/** Inserts the subscription when it is new. Otherwise the no-op update takes the row's lock. */
export function lockSubscription(
  { database }: DatabaseContext,
  originalTransactionId: string,
): Promise<SubscriptionRow> {
  return database
    .insertInto('subscriptions')
    .values({ originalTransactionId })
    .onConflict(conflict =>
      conflict.column('originalTransactionId').doUpdateSet({ originalTransactionId }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function getSubscription(
  { database }: DatabaseContext,
  originalTransactionId: string,
): Promise<SubscriptionRow> {
  return database
    .selectFrom('subscriptions')
    .selectAll()
    .where('originalTransactionId', '=', originalTransactionId)
    .executeTakeFirstOrThrow();
}

export async function findOriginalTransactionIds({ database }: DatabaseContext): Promise<string[]> {
  const rows = await database.selectFrom('subscriptions').select('originalTransactionId').execute();
  return rows.map(row => row.originalTransactionId);
}

export async function updateSubscription(
  { database }: DatabaseContext,
  originalTransactionId: string,
  changes: Updateable<Subscriptions>,
): Promise<void> {
  await database
    .updateTable('subscriptions')
    .set(changes)
    .where('originalTransactionId', '=', originalTransactionId)
    .execute();
}

/** Does nothing unless the renewal info was signed after the stored one. */
export async function saveRenewalInfo(
  { database }: DatabaseContext,
  { originalTransactionId, signedAt, ...fields }: RenewalInfo,
): Promise<void> {
  await database
    .updateTable('subscriptions')
    .set({ ...fields, renewalSignedAt: signedAt })
    .where('originalTransactionId', '=', originalTransactionId)
    .where(eb => eb('renewalSignedAt', 'is', null).or('renewalSignedAt', '<', signedAt))
    .execute();
}

/** Replaces a stored transaction only with a version that was signed later. */
export async function saveStoreTransaction(
  { database }: DatabaseContext,
  storeTransaction: StoreTransaction,
): Promise<void> {
  const {
    transactionId,
    originalTransactionId,
    billingPeriod,
    expiresAt,
    revokedAt,
    isUpgraded,
    signedAt,
  } = storeTransaction;
  const version = { expiresAt, revokedAt, isUpgraded, signedAt };
  await database
    .insertInto('storeTransactions')
    .values({ transactionId, originalTransactionId, billingPeriod, ...version })
    .onConflict(conflict =>
      conflict
        .column('transactionId')
        .doUpdateSet(version)
        .where('storeTransactions.signedAt', '<', signedAt),
    )
    .execute();
}

/** Sorted by expiresAt, latest first. */
export function findStoreTransactions(
  { database }: DatabaseContext,
  originalTransactionId: string,
): Promise<Selectable<StoreTransactions>[]> {
  return database
    .selectFrom('storeTransactions')
    .selectAll()
    .where('originalTransactionId', '=', originalTransactionId)
    .orderBy('expiresAt', 'desc')
    .orderBy('transactionId', 'desc')
    .execute();
}

export async function findLatestExpiry(
  { database }: DatabaseContext,
  userId: string,
): Promise<Date | null> {
  const { expiresAt } = await database
    .selectFrom('subscriptions')
    .select(eb => eb.fn.max('expiresAt').as('expiresAt'))
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return expiresAt;
}

/** Returns false when notificationUuid is already stored. */
export async function insertStoreNotification(
  { database }: DatabaseContext,
  notification: Insertable<StoreNotifications>,
): Promise<boolean> {
  const insertedRow = await database
    .insertInto('storeNotifications')
    .values(notification)
    .onConflict(conflict => conflict.doNothing())
    .returning('notificationUuid')
    .executeTakeFirst();
  return insertedRow !== undefined;
}
