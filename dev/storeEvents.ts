/** What can happen to a subscription at the dev store after its purchase. */
export const STORE_EVENTS = [
  'renewal',
  'cancellation',
  'gracePeriod',
  'expiry',
  'refund',
  'refundReversal',
] as const;
export type StoreEvent = (typeof STORE_EVENTS)[number];
