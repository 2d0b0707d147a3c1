export const APP_BUNDLE_ID = 'app.sidefoot';

export const BILLING_PERIODS = ['monthly', 'yearly'] as const;
export type BillingPeriod = (typeof BILLING_PERIODS)[number];

/** The auto-renewable subscriptions in App Store Connect. Both belong to one subscription group. */
export const PRODUCT_IDS: Record<BillingPeriod, string> = {
  monthly: `${APP_BUNDLE_ID}.plus.monthly`,
  yearly: `${APP_BUNDLE_ID}.plus.yearly`,
};

/** What happens at planExpiresAt. In `grace_period` a renewal has failed and the store is retrying it. */
export const RENEWAL_STATUSES = ['renewing', 'cancelled', 'grace_period'] as const;
export type RenewalStatus = (typeof RENEWAL_STATUSES)[number];
