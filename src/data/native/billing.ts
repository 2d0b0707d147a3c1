import type { Billing } from '@domain/Billing';

import NativeStoreKit from './specs/NativeStoreKit';
import { createStoreKitBilling } from './storeKitBilling';

/** Google Play sells only through its billing library, which the app does not include. */
const androidBilling: Billing = {
  isAvailable: false,
  getProducts: () => Promise.resolve([]),
  purchase: plan => Promise.reject(new Error(`Android has no product for plan=${plan}`)),
  restore: () => Promise.resolve([]),
  listPurchases: () => Promise.resolve([]),
  listLatestPurchases: () => Promise.resolve([]),
  onEntitlementChange: () => () => undefined,
  finishTransaction: () => Promise.resolve(),
};

export const billing = NativeStoreKit ? createStoreKitBilling(NativeStoreKit) : androidBilling;
