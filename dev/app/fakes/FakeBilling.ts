import { sendHttpRequest } from '@data/api/sendHttpRequest';
import type { Billing, Product, Purchase, PurchaseResult } from '@domain/Billing';
import type { KeyValueStorage } from '@domain/KeyValueStorage';
import type { BillingPeriod } from '@sidefoot/api-contract';

/** Holds the last buyer's appAccountToken. Like an Apple Account, it outlives a Sidefoot sign-out. */
const STORE_ACCOUNT_KEY = 'devStore:account';

export const PURCHASE_OUTCOMES = ['purchased', 'cancelled', 'pending', 'failed'] as const;

/** The device's side of the dev store, which runs in the dev server. */
export class FakeBilling implements Billing {
  isAvailable = true;
  purchaseOutcome: (typeof PURCHASE_OUTCOMES)[number] = 'purchased';
  products: Product[] = [
    { plan: 'monthly', price: 4.99, displayPrice: '$4.99', displayPricePerMonth: '$4.99' },
    { plan: 'yearly', price: 39.99, displayPrice: '$39.99', displayPricePerMonth: '$3.33' },
  ];
  readonly unfinishedTransactionIds = new Set<string>();
  private pendingOrder?: { plan: BillingPeriod; appAccountToken: string };
  private readonly listeners = new Set<(purchase: Purchase) => void>();

  constructor(
    private readonly apiUrl: string,
    private readonly storage: KeyValueStorage,
  ) {}

  getProducts(): Promise<Product[]> {
    return Promise.resolve(this.products);
  }

  async purchase(plan: BillingPeriod, appAccountToken: string): Promise<PurchaseResult> {
    switch (this.purchaseOutcome) {
      case 'purchased':
        return { status: 'purchased', purchase: await this.createPurchase(plan, appAccountToken) };
      case 'pending':
        this.pendingOrder = { plan, appAccountToken };
        return { status: 'pending' };
      case 'cancelled':
        return { status: 'cancelled' };
      case 'failed':
        throw new Error('Simulated store failure (purchaseOutcome=failed)');
    }
  }

  restore(): Promise<Purchase[] | null> {
    return this.listPurchases();
  }

  listPurchases(): Promise<Purchase[]> {
    return this.fetchPurchases('entitlements');
  }

  listLatestPurchases(): Promise<Purchase[]> {
    return this.fetchPurchases('latest-transactions');
  }

  onEntitlementChange(listener: (purchase: Purchase) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  finishTransaction(transactionId: string): Promise<void> {
    this.unfinishedTransactionIds.delete(transactionId);
    return Promise.resolve();
  }

  setBehavior(
    behavior: Partial<Pick<FakeBilling, 'isAvailable' | 'purchaseOutcome' | 'products'>>,
  ): void {
    Object.assign(this, behavior);
  }

  emitEntitlementChange(purchase: Purchase): void {
    this.listeners.forEach(listener => listener(purchase));
  }

  async approvePendingPurchase(): Promise<void> {
    if (!this.pendingOrder) {
      throw new Error('No purchase is pending');
    }
    const { plan, appAccountToken } = this.pendingOrder;
    this.pendingOrder = undefined;
    this.emitEntitlementChange(await this.createPurchase(plan, appAccountToken));
  }

  /** Simulates signing in to a new Apple Account. */
  resetStoreAccount(): Promise<void> {
    return this.storage.removeItem(STORE_ACCOUNT_KEY);
  }

  private async fetchPurchases(
    resource: 'entitlements' | 'latest-transactions',
  ): Promise<Purchase[]> {
    const appAccountToken = await this.storage.getItem(STORE_ACCOUNT_KEY);
    if (appAccountToken === null) {
      return [];
    }
    return sendHttpRequest(
      `${this.apiUrl}/dev/store/${resource}?appAccountToken=${appAccountToken}`,
      { method: 'GET' },
    );
  }

  private async createPurchase(plan: BillingPeriod, appAccountToken: string): Promise<Purchase> {
    const purchase = await sendHttpRequest<Purchase>(`${this.apiUrl}/dev/store/purchases`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ plan, appAccountToken }),
    });
    await this.storage.setItem(STORE_ACCOUNT_KEY, appAccountToken);
    this.unfinishedTransactionIds.add(purchase.transactionId);
    return purchase;
  }
}
