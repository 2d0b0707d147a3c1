import { createStoreKitBilling } from './storeKitBilling';

const purchase = { transactionId: '1', signedTransaction: 'jws' };

it("lists the monthly product first, with the store's prices", async () => {
  const billing = createStoreKitBilling({
    getProducts: async () => [
      {
        productId: 'app.sidefoot.plus.yearly',
        price: 48,
        displayPrice: '48 €',
        displayPriceTwelfth: '4 €',
      },
      {
        productId: 'app.sidefoot.plus.monthly',
        price: 6,
        displayPrice: '6 €',
        displayPriceTwelfth: '0,50 €',
      },
    ],
  });

  expect(await billing.getProducts()).toEqual([
    { plan: 'monthly', price: 6, displayPrice: '6 €', displayPricePerMonth: '6 €' },
    { plan: 'yearly', price: 48, displayPrice: '48 €', displayPricePerMonth: '4 €' },
  ]);
});

it.each([
  { nativeResult: { purchase }, expected: { status: 'purchased', purchase } },
  { nativeResult: { isPending: true }, expected: { status: 'pending' } },
  { nativeResult: {}, expected: { status: 'cancelled' } },
])('maps a native result to status $expected.status', async ({ nativeResult, expected }) => {
  const billing = createStoreKitBilling({ purchaseProduct: async () => nativeResult });

  expect(await billing.purchase('yearly', 'user-id')).toEqual(expected);
});

it('lists a purchase once when it is both unfinished and active', async () => {
  const billing = createStoreKitBilling({
    getUnfinishedTransactions: async () => [purchase],
    getCurrentEntitlements: async () => [purchase],
  });

  expect(await billing.listPurchases()).toEqual([purchase]);
});

it('returns null from restore when the sign-in prompt is dismissed', async () => {
  const billing = createStoreKitBilling({ syncTransactions: async () => false });

  expect(await billing.restore()).toBeNull();
});
