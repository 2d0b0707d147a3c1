import type { Membership } from '@sidefoot/api-contract';
import { FREE_CREATES_PER_MONTH, FREE_JOINS_PER_MONTH } from '@sidefoot/api-contract/constants';

import type { Product } from './Billing';

const MONTHS_PER_YEAR = 12;
/** Applies when the device's clock is ahead of the server's. */
const MIN_REFETCH_DELAY_MS = 60_000;
/** A timer's delay overflows at about 25 days. */
const MAX_REFETCH_DELAY_MS = 24 * 60 * 60_000;

export const MANAGE_SUBSCRIPTION_URL = 'https://apps.apple.com/account/subscriptions';

export type AllowanceAction = 'join' | 'create';

export interface Allowance {
  usedCount: number;
  /** Infinity on the paid plan, as is remainingCount. */
  limit: number;
  remainingCount: number;
}

export function getAllowance(membership: Membership, action: AllowanceAction): Allowance {
  const [count, freeLimit] =
    action === 'join'
      ? [membership.joinsUsed, FREE_JOINS_PER_MONTH]
      : [membership.createsUsed, FREE_CREATES_PER_MONTH];
  const limit = membership.plan === 'paid' ? Infinity : freeLimit;
  // The count exceeds the limit when the paid plan has expired during the month.
  const usedCount = Math.min(count, limit);
  return { usedCount, limit, remainingCount: limit - usedCount };
}

/** The time until the allowances reset or the plan expires, neither of which the server announces. */
export function getRefetchDelayMs(
  { plan, planExpiresAt, resetsAt }: Membership,
  now: Date,
): number {
  const expiryMs = plan === 'paid' && planExpiresAt ? Date.parse(planExpiresAt) : Infinity;
  const delayMs = Math.min(expiryMs, Date.parse(resetsAt)) - now.getTime();
  return Math.min(Math.max(delayMs, MIN_REFETCH_DELAY_MS), MAX_REFETCH_DELAY_MS);
}

/** Rounded down, so that the saving is never overstated. 0 when there is none. */
export function getYearlySavingPercent(products: Product[]): number {
  const monthly = products.find(product => product.plan === 'monthly');
  const yearly = products.find(product => product.plan === 'yearly');
  if (!monthly || !yearly) {
    return 0;
  }
  return Math.max(0, Math.floor(100 - (100 * yearly.price) / (MONTHS_PER_YEAR * monthly.price)));
}
