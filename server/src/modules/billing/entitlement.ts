import type { BillingPeriod, RenewalStatus } from '@sidefoot/api-contract';

import type { RenewalInfo, StoreTransaction } from '../../adapters/appStore';

export interface Entitlement {
  expiresAt: Date | null;
  billingPeriod: BillingPeriod | null;
  renewalStatus: RenewalStatus | null;
}

/** Derives the access that one subscription grants. `storeTransactions` must be sorted by expiresAt, latest first. */
export function deriveEntitlement(
  storeTransactions: Omit<StoreTransaction, 'appAccountToken'>[],
  {
    isAutoRenewOn,
    gracePeriodExpiresAt,
  }: Pick<RenewalInfo, 'isAutoRenewOn' | 'gracePeriodExpiresAt'>,
): Entitlement {
  const periods = storeTransactions.filter(period => !period.isUpgraded);
  const lastPaidPeriod = periods.find(period => !period.revokedAt);
  if (!lastPaidPeriod) {
    return { expiresAt: null, billingPeriod: null, renewalStatus: null };
  }

  const { expiresAt, billingPeriod } = lastPaidPeriod;
  const isLastPeriodRevoked = lastPaidPeriod !== periods[0];
  if (gracePeriodExpiresAt && gracePeriodExpiresAt > expiresAt && !isLastPeriodRevoked) {
    return { expiresAt: gracePeriodExpiresAt, billingPeriod, renewalStatus: 'grace_period' };
  }
  return { expiresAt, billingPeriod, renewalStatus: isAutoRenewOn ? 'renewing' : 'cancelled' };
}
