import type { Membership } from '@sidefoot/api-contract';
import type { NotNull } from 'kysely';

import type { DatabaseContext } from '../../context';

export type CounterColumn = 'joinsUsed' | 'createsUsed';

interface UsageRow {
  planExpiresAt: Date | null;
  joinsUsed: number | null;
  createsUsed: number | null;
}

export function getUsage(
  { database }: DatabaseContext,
  userId: string,
  periodKey: string,
): Promise<UsageRow> {
  return database
    .selectFrom('users')
    .leftJoin('usageCounters', join =>
      join.onRef('userId', '=', 'users.id').on('periodKey', '=', periodKey),
    )
    .select(['planExpiresAt', 'joinsUsed', 'createsUsed'])
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow();
}

/** Finds the subscription that determines the user's planExpiresAt. */
export async function findCurrentSubscription(
  { database }: DatabaseContext,
  userId: string,
): Promise<Membership['subscription']> {
  const subscription = await database
    .selectFrom('subscriptions')
    .select(['billingPeriod', 'renewalStatus'])
    .where('userId', '=', userId)
    .where('expiresAt', 'is not', null)
    .orderBy('expiresAt', 'desc')
    .limit(1)
    .$narrowType<{ billingPeriod: NotNull; renewalStatus: NotNull }>()
    .executeTakeFirst();
  return subscription ?? null;
}

interface CounterIncrement {
  userId: string;
  periodKey: string;
  column: CounterColumn;
  /** Null for no limit. */
  limit: number | null;
}

/** Adds 1 in one conditional upsert. Returns false, and changes nothing, when the counter is at the limit. */
export async function incrementUsageCounter(
  { database }: DatabaseContext,
  { userId, periodKey, column, limit }: CounterIncrement,
): Promise<boolean> {
  const storedCount = `usageCounters.${column}` as const;
  const counter = await database
    .insertInto('usageCounters')
    .values({ userId, periodKey, [column]: 1 })
    .onConflict(conflict => {
      const update = conflict
        .columns(['userId', 'periodKey'])
        .doUpdateSet(eb => ({ [column]: eb(storedCount, '+', 1) }));
      return limit === null ? update : update.where(storedCount, '<', limit);
    })
    .returning('userId')
    .executeTakeFirst();
  return counter !== undefined;
}

export async function deleteUsageCounters(
  { database }: DatabaseContext,
  userId: string,
): Promise<void> {
  await database.deleteFrom('usageCounters').where('userId', '=', userId).execute();
}
