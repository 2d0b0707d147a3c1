import type { Billing, Product, Purchase } from '@domain/Billing';
import type { Membership } from '@sidefoot/api-contract';

import { hasErrorCode } from './api/errors';
import type { AppServices } from './appServices';
import { submitTransaction } from './endpoints/membership';

type DeliveryResult = 'restored' | 'linkedToOtherAccount' | 'nothingFound';

export async function fetchProducts(billing: Billing): Promise<Product[]> {
  const products = await billing.getProducts();
  if (products.length === 0) {
    throw new Error('The store returned no product for PRODUCT_IDS');
  }
  return products;
}

/** Finishes the transaction only after the server has stored it. Until then the store lists it again. */
export async function deliverPurchase(
  { api, billing }: AppServices,
  purchase: Purchase,
): Promise<Membership> {
  const membership = await submitTransaction(api, purchase.signedTransaction);
  await billing.finishTransaction(purchase.transactionId);
  return membership;
}

/** Another account's purchase stays unfinished, so it is delivered when that account signs in. */
export async function deliverPurchases(
  services: AppServices,
  purchases: Purchase[],
): Promise<DeliveryResult> {
  const memberships = await Promise.all(
    purchases.map(purchase =>
      deliverPurchase(services, purchase).catch((error: unknown) => {
        if (hasErrorCode(error, 'purchase_linked_to_other_account')) {
          return null;
        }
        throw error;
      }),
    ),
  );
  if (memberships.some(membership => membership?.plan === 'paid')) {
    return 'restored';
  }
  return memberships.includes(null) ? 'linkedToOtherAccount' : 'nothingFound';
}
