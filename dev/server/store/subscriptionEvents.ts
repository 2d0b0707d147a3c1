import { randomUUID } from 'node:crypto';

import type { BillingPeriod } from '@sidefoot/api-contract';
import { tz } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';

import type { StoreEvent } from '../../storeEvents';

const GRACE_PERIOD_DAYS = 16;
const MONTH_COUNTS = { monthly: 1, yearly: 12 };
const IN_UTC = { in: tz('UTC') };

export interface DevTransaction {
  transactionId: string;
  billingPeriod: BillingPeriod;
  expiresAt: Date;
  revokedAt: Date | null;
}

export interface DevSubscription {
  originalTransactionId: string;
  appAccountToken: string;
  isAutoRenewOn: boolean;
  gracePeriodExpiresAt: Date | null;
  /** Newest first. */
  transactions: [DevTransaction, ...DevTransaction[]];
}

export interface EventResult {
  notificationType: string;
  subtype?: string;
  /** The store sends one notification for each. */
  transactions: DevTransaction[];
}

export function createTransaction(billingPeriod: BillingPeriod, start: Date): DevTransaction {
  return {
    transactionId: randomUUID(),
    billingPeriod,
    expiresAt: addMonths(start, MONTH_COUNTS[billingPeriod], IN_UTC),
    revokedAt: null,
  };
}

/** Mutates the subscription. A grace period or an expiry first shortens the paid time to end at `now`. */
export function applyStoreEvent(
  subscription: DevSubscription,
  event: StoreEvent,
  now: Date,
): EventResult {
  const [latest] = subscription.transactions;
  // A renewal that is simulated early leaves more than one unexpired transaction.
  const current = subscription.transactions.filter(
    transaction => transaction === latest || transaction.expiresAt > now,
  );

  switch (event) {
    case 'renewal': {
      const renewal = createTransaction(latest.billingPeriod, max([latest.expiresAt, now]));
      subscription.transactions.unshift(renewal);
      subscription.isAutoRenewOn = true;
      subscription.gracePeriodExpiresAt = null;
      return { notificationType: 'DID_RENEW', transactions: [renewal] };
    }
    case 'cancellation':
      subscription.isAutoRenewOn = false;
      return {
        notificationType: 'DID_CHANGE_RENEWAL_STATUS',
        subtype: 'AUTO_RENEW_DISABLED',
        transactions: [latest],
      };
    case 'gracePeriod':
      current.forEach(transaction => (transaction.expiresAt = min([transaction.expiresAt, now])));
      subscription.gracePeriodExpiresAt = addDays(now, GRACE_PERIOD_DAYS, IN_UTC);
      return {
        notificationType: 'DID_FAIL_TO_RENEW',
        subtype: 'GRACE_PERIOD',
        transactions: current,
      };
    case 'expiry':
      current.forEach(transaction => (transaction.expiresAt = min([transaction.expiresAt, now])));
      subscription.isAutoRenewOn = false;
      subscription.gracePeriodExpiresAt = null;
      return { notificationType: 'EXPIRED', subtype: 'VOLUNTARY', transactions: current };
    case 'refund':
      subscription.transactions.forEach(transaction => (transaction.revokedAt = now));
      return { notificationType: 'REFUND', transactions: subscription.transactions };
    case 'refundReversal':
      subscription.transactions.forEach(transaction => (transaction.revokedAt = null));
      return { notificationType: 'REFUND_REVERSED', transactions: subscription.transactions };
  }
}
