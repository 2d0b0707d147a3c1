import { FREE_CREATES_PER_MONTH, FREE_JOINS_PER_MONTH } from '@sidefoot/api-contract';

import type { TransactionContext } from '../../database/transaction';
import { ApiError } from '../../http/ApiError';
import { getPlanStatus } from '../users/plan';
import type { UserRow } from '../users/service';
import { getPeriodKey } from './period';
import { incrementUsageCounter } from './repository';

const ALLOWANCES = {
  join: { column: 'joinsUsed', freeLimit: FREE_JOINS_PER_MONTH, errorCode: 'join_limit_reached' },
  create: {
    column: 'createsUsed',
    freeLimit: FREE_CREATES_PER_MONTH,
    errorCode: 'create_limit_reached',
  },
} as const;

/** Counts one action on either plan, or throws when a free user is at the limit. `user` must be locked. */
export async function consumeAllowance(
  transaction: TransactionContext,
  user: UserRow,
  action: keyof typeof ALLOWANCES,
): Promise<void> {
  const { column, freeLimit, errorCode } = ALLOWANCES[action];
  const now = transaction.clock.now();
  const periodKey = getPeriodKey(now);
  const limit = getPlanStatus(user, now).plan === 'paid' ? null : freeLimit;
  if (!(await incrementUsageCounter(transaction, { userId: user.id, periodKey, column, limit }))) {
    throw new ApiError(errorCode, { periodKey, limit: freeLimit });
  }
}
