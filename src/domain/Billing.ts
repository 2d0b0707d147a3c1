import type { BillingPeriod } from '@sidefoot/api-contract';

export interface Product {
  plan: BillingPeriod;
  /** In the storefront's currency. Used only to compare the plans. */
  price: number;
  /** Localized by the store. */
  displayPrice: string;
  displayPricePerMonth: string;
}

export interface Purchase {
  transactionId: string;
  signedTransaction: string;
}

/** A pending purchase awaits approval, and arrives through onEntitlementChange if it is approved. */
export type PurchaseResult =
  { status: 'purchased'; purchase: Purchase } | { status: 'cancelled' | 'pending' };

/** The device's app store. It grants nothing itself: the server derives the plan from its purchases. */
export interface Billing {
  /** False on a platform whose store does not sell Sidefoot Plus. */
  readonly isAvailable: boolean;
  getProducts(): Promise<Product[]>;
  /** `appAccountToken` is the user's id, which the store signs into the transaction. */
  purchase(plan: BillingPeriod, appAccountToken: string): Promise<PurchaseResult>;
  /** Returns the active purchases, or null when the user dismisses the store's sign-in prompt. */
  restore(): Promise<Purchase[] | null>;
  /** Returns the unfinished and the active purchases, without a prompt. */
  listPurchases(): Promise<Purchase[]>;
  /** Returns the latest purchase of each plan, even an expired or refunded one, without a prompt. */
  listLatestPurchases(): Promise<Purchase[]>;
  /** Reports approvals, renewals and refunds. Returns a function that removes the listener. */
  onEntitlementChange(listener: (purchase: Purchase) => void): () => void;
  finishTransaction(transactionId: string): Promise<void>;
}
