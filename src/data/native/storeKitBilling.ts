import type { Billing } from '@domain/Billing';
import { BILLING_PERIODS, PRODUCT_IDS } from '@sidefoot/api-contract/constants';

import type { Spec } from './specs/NativeStoreKit';

export function createStoreKitBilling(storeKit: Spec): Billing {
  return {
    isAvailable: true,
    async getProducts() {
      const products = await storeKit.getProducts(Object.values(PRODUCT_IDS));
      return BILLING_PERIODS.flatMap(plan =>
        products
          .filter(product => product.productId === PRODUCT_IDS[plan])
          .map(({ price, displayPrice, displayPriceTwelfth }) => ({
            plan,
            price,
            displayPrice,
            displayPricePerMonth: plan === 'yearly' ? displayPriceTwelfth : displayPrice,
          })),
      );
    },
    async purchase(plan, appAccountToken) {
      const { purchase, isPending } = await storeKit.purchaseProduct(
        PRODUCT_IDS[plan],
        appAccountToken,
      );
      if (purchase) {
        return { status: 'purchased', purchase };
      }
      return { status: isPending ? 'pending' : 'cancelled' };
    },
    async restore() {
      return (await storeKit.syncTransactions()) ? storeKit.getCurrentEntitlements() : null;
    },
    async listPurchases() {
      const purchases = [
        ...(await storeKit.getUnfinishedTransactions()),
        ...(await storeKit.getCurrentEntitlements()),
      ];
      return [...new Map(purchases.map(purchase => [purchase.transactionId, purchase])).values()];
    },
    listLatestPurchases: () => storeKit.getLatestTransactions(Object.values(PRODUCT_IDS)),
    onEntitlementChange(listener) {
      const subscription = storeKit.onTransactionUpdate(listener);
      return () => subscription.remove();
    },
    finishTransaction: transactionId => storeKit.finishTransaction(transactionId),
  };
}
