import type { Membership } from '@sidefoot/api-contract';

import type { TransactionContext } from '../../database/transaction';
import { lockUser, updateUser, type UserRow } from './repository';

/** The plan is derived on every read, so no job has to run for it to lapse. */
export function getPlanStatus(
  { planExpiresAt }: { planExpiresAt: Date | null },
  now: Date,
): Pick<Membership, 'plan' | 'planExpiresAt'> {
  return {
    plan: planExpiresAt && planExpiresAt > now ? 'paid' : 'free',
    planExpiresAt: planExpiresAt?.toISOString() ?? null,
  };
}

/** Returns undefined for an unknown or deleted user. A suspended user still owns their plan. */
export async function lockPlanOwner(
  transaction: TransactionContext,
  userId: string | null,
): Promise<UserRow | undefined> {
  const user = userId === null ? undefined : await lockUser(transaction, userId);
  return user?.status === 'deleted' ? undefined : user;
}

/** `planExpiresAt` must be derived from verified store transactions. */
export function setPlanExpiresAt(
  transaction: TransactionContext,
  userId: string,
  planExpiresAt: Date | null,
): Promise<void> {
  return updateUser(transaction, userId, { planExpiresAt });
}
