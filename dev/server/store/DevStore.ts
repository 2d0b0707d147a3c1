import { randomUUID } from 'node:crypto';

import { APP_BUNDLE_ID, PRODUCT_IDS, type BillingPeriod } from '@sidefoot/api-contract';

import type { SignedSubscriptionState } from '../../../server/src/adapters/appStore';
import { ApiError } from '../../../server/src/http/ApiError';
import type { StoreEvent } from '../../storeEvents';
import type { StoreSigner } from './StoreSigner';
import {
  applyStoreEvent,
  createTransaction,
  type DevSubscription,
  type DevTransaction,
} from './subscriptionEvents';

const ENVIRONMENT = 'Production';

export interface SignedPurchase {
  transactionId: string;
  signedTransaction: string;
}

/** A stand-in for the App Store. It keeps the latest subscription of each appAccountToken in memory. */
export class DevStore {
  private readonly subscriptions = new Map<string, DevSubscription>();
  private lastSignedDate = 0;

  constructor(
    readonly signer: StoreSigner,
    private readonly appAppleId = 1,
  ) {}

  addSubscription(subscription: DevSubscription): void {
    this.subscriptions.set(subscription.appAccountToken, subscription);
  }

  /** Sends no notification, so the server learns of the purchase only from the app. */
  purchaseSubscription(
    appAccountToken: string,
    billingPeriod: BillingPeriod,
    now: Date,
  ): Promise<SignedPurchase> {
    const transaction = createTransaction(billingPeriod, now);
    const subscription: DevSubscription = {
      originalTransactionId: transaction.transactionId,
      appAccountToken,
      isAutoRenewOn: true,
      gracePeriodExpiresAt: null,
      transactions: [transaction],
    };
    this.addSubscription(subscription);
    return this.signTransaction(subscription, transaction, now);
  }

  /** Like StoreKit's currentEntitlements, includes a grace period and omits a refund. */
  async listEntitlements(appAccountToken: string, now: Date): Promise<SignedPurchase[]> {
    const subscription = this.subscriptions.get(appAccountToken);
    if (!subscription) {
      return [];
    }
    const [latest] = subscription.transactions;
    const isActive =
      !latest.revokedAt && (subscription.gracePeriodExpiresAt ?? latest.expiresAt) > now;
    return isActive ? [await this.signTransaction(subscription, latest, now)] : [];
  }

  /** Like StoreKit's Transaction.latest, includes an expired or refunded transaction. */
  async listLatestTransactions(appAccountToken: string, now: Date): Promise<SignedPurchase[]> {
    return this.subscriptions.has(appAccountToken)
      ? [await this.signLatestTransaction(appAccountToken, now)]
      : [];
  }

  /** Returns the signedPayload of each notification that the event causes. */
  async simulateEvent(appAccountToken: string, event: StoreEvent, now: Date): Promise<string[]> {
    const subscription = this.getSubscription(appAccountToken);
    const { transactions, ...notification } = applyStoreEvent(subscription, event, now);
    return Promise.all(
      transactions.map(async transaction =>
        this.signer.signPayload({
          ...notification,
          notificationUUID: randomUUID(),
          version: '2.0',
          signedDate: this.getNextSignedDate(now),
          data: {
            appAppleId: this.appAppleId,
            bundleId: APP_BUNDLE_ID,
            environment: ENVIRONMENT,
            ...(await this.signState(subscription, transaction, now)),
          },
        }),
      ),
    );
  }

  signLatestTransaction(appAccountToken: string, now: Date): Promise<SignedPurchase> {
    const subscription = this.getSubscription(appAccountToken);
    return this.signTransaction(subscription, subscription.transactions[0], now);
  }

  /** Returns what the App Store Server API would, or undefined for an unknown subscription. */
  async signLatestState(
    originalTransactionId: string,
    now: Date,
  ): Promise<SignedSubscriptionState | undefined> {
    const subscription = [...this.subscriptions.values()].find(
      candidate => candidate.originalTransactionId === originalTransactionId,
    );
    return subscription && this.signState(subscription, subscription.transactions[0], now);
  }

  private getSubscription(appAccountToken: string): DevSubscription {
    const subscription = this.subscriptions.get(appAccountToken);
    if (!subscription) {
      throw new ApiError('not_found', { appAccountToken });
    }
    return subscription;
  }

  /** Increases strictly, even under a test's stopped clock, because the server orders versions by it. */
  private getNextSignedDate(now: Date): number {
    this.lastSignedDate = Math.max(now.getTime(), this.lastSignedDate + 1);
    return this.lastSignedDate;
  }

  private async signState(
    subscription: DevSubscription,
    transaction: DevTransaction,
    now: Date,
  ): Promise<SignedSubscriptionState> {
    const { signedTransaction } = await this.signTransaction(subscription, transaction, now);
    return {
      signedTransactionInfo: signedTransaction,
      signedRenewalInfo: await this.signRenewalInfo(subscription, now),
    };
  }

  private async signTransaction(
    { originalTransactionId, appAccountToken }: DevSubscription,
    { transactionId, billingPeriod, expiresAt, revokedAt }: DevTransaction,
    now: Date,
  ): Promise<SignedPurchase> {
    const signedTransaction = await this.signer.signPayload({
      transactionId,
      originalTransactionId,
      appAccountToken,
      bundleId: APP_BUNDLE_ID,
      productId: PRODUCT_IDS[billingPeriod],
      type: 'Auto-Renewable Subscription',
      environment: ENVIRONMENT,
      expiresDate: expiresAt.getTime(),
      revocationDate: revokedAt?.getTime(),
      signedDate: this.getNextSignedDate(now),
    });
    return { transactionId, signedTransaction };
  }

  private signRenewalInfo(subscription: DevSubscription, now: Date): Promise<string> {
    return this.signer.signPayload({
      originalTransactionId: subscription.originalTransactionId,
      autoRenewStatus: Number(subscription.isAutoRenewOn),
      gracePeriodExpiresDate: subscription.gracePeriodExpiresAt?.getTime(),
      environment: ENVIRONMENT,
      signedDate: this.getNextSignedDate(now),
    });
  }
}
