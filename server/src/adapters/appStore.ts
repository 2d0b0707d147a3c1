import {
  Environment,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
  AutoRenewStatus,
} from '@apple/app-store-server-library';
import {
  APP_BUNDLE_ID,
  BILLING_PERIODS,
  PRODUCT_IDS,
  type BillingPeriod,
} from '@sidefoot/api-contract';
import { decodeJwt } from 'jose';
import { z } from 'zod';

import type { ServiceContext } from '../context';
import { ApiError } from '../http/ApiError';

/** Offline, certificates are checked at signedDate and no OCSP request is sent. */
const ENABLE_ONLINE_CHECKS = false;

export interface StoreTransaction {
  transactionId: string;
  originalTransactionId: string;
  /** The id of the user who made the purchase. */
  appAccountToken: string | null;
  billingPeriod: BillingPeriod;
  expiresAt: Date;
  revokedAt: Date | null;
  isUpgraded: boolean;
  signedAt: Date;
}

export interface RenewalInfo {
  originalTransactionId: string;
  isAutoRenewOn: boolean;
  gracePeriodExpiresAt: Date | null;
  signedAt: Date;
}

export interface SubscriptionState {
  storeTransaction?: StoreTransaction;
  renewalInfo?: RenewalInfo;
}

/** The fields that a notification and an App Store Server API response have in common. */
export interface SignedSubscriptionState {
  signedTransactionInfo?: string;
  signedRenewalInfo?: string;
}

export interface StoreNotification extends SubscriptionState {
  notificationUuid: string;
  notificationType: string;
}

const epochMsSchema = z.number().pipe(z.coerce.date());

const transactionPayloadSchema = z.object({
  transactionId: z.string(),
  originalTransactionId: z.string(),
  appAccountToken: z.guid().toLowerCase().or(z.literal('')).optional(),
  expiresDate: epochMsSchema,
  revocationDate: epochMsSchema.optional(),
  isUpgraded: z.boolean().default(false),
  signedDate: epochMsSchema,
});

const renewalPayloadSchema = z.object({
  originalTransactionId: z.string(),
  autoRenewStatus: z.enum(AutoRenewStatus),
  gracePeriodExpiresDate: epochMsSchema.optional(),
  signedDate: epochMsSchema,
});

const notificationPayloadSchema = z.object({
  notificationUUID: z.string(),
  notificationType: z.string(),
});

const appClaimsSchema = z.object({
  environment: z.enum(Environment).optional(),
  appAppleId: z.number().default(0),
});

/** Apple's verifier accepts one environment, so the unverified claims select among those that are allowed. */
function createVerifier(
  { appStoreRootCertificate, config }: ServiceContext,
  jws: string,
): SignedDataVerifier {
  const payload = decodeJwt(jws);
  const claims = appClaimsSchema.parse(
    payload.data ?? payload.summary ?? payload.appData ?? payload,
  );
  const isSandbox = config.APP_STORE_ALLOW_SANDBOX && claims.environment === Environment.SANDBOX;
  return new SignedDataVerifier(
    [appStoreRootCertificate],
    ENABLE_ONLINE_CHECKS,
    isSandbox ? Environment.SANDBOX : Environment.PRODUCTION,
    APP_BUNDLE_ID,
    // Without APP_STORE_APP_ID, bundleId alone identifies the app.
    config.APP_STORE_APP_ID ?? claims.appAppleId,
  );
}

/** Returns undefined for a product other than Sidefoot Plus. */
async function decodeTransaction(
  verifier: SignedDataVerifier,
  jws: string,
): Promise<StoreTransaction | undefined> {
  const { productId, ...fields } = await verifier.verifyAndDecodeTransaction(jws);
  const billingPeriod = BILLING_PERIODS.find(period => PRODUCT_IDS[period] === productId);
  if (!billingPeriod) {
    return undefined;
  }
  const payload = transactionPayloadSchema.parse(fields);
  return {
    transactionId: payload.transactionId,
    originalTransactionId: payload.originalTransactionId,
    appAccountToken: payload.appAccountToken || null,
    billingPeriod,
    expiresAt: payload.expiresDate,
    revokedAt: payload.revocationDate ?? null,
    isUpgraded: payload.isUpgraded,
    signedAt: payload.signedDate,
  };
}

async function decodeRenewalInfo(verifier: SignedDataVerifier, jws: string): Promise<RenewalInfo> {
  const payload = renewalPayloadSchema.parse(await verifier.verifyAndDecodeRenewalInfo(jws));
  return {
    originalTransactionId: payload.originalTransactionId,
    isAutoRenewOn: payload.autoRenewStatus === AutoRenewStatus.ON,
    gracePeriodExpiresAt: payload.gracePeriodExpiresDate ?? null,
    signedAt: payload.signedDate,
  };
}

async function decodeSubscriptionState(
  verifier: SignedDataVerifier,
  { signedTransactionInfo, signedRenewalInfo }: SignedSubscriptionState,
): Promise<SubscriptionState> {
  return {
    storeTransaction: signedTransactionInfo
      ? await decodeTransaction(verifier, signedTransactionInfo)
      : undefined,
    renewalInfo: signedRenewalInfo
      ? await decodeRenewalInfo(verifier, signedRenewalInfo)
      : undefined,
  };
}

async function decodeNotification(
  verifier: SignedDataVerifier,
  jws: string,
): Promise<StoreNotification> {
  const { data = {}, ...fields } = await verifier.verifyAndDecodeNotification(jws);
  const payload = notificationPayloadSchema.parse(fields);
  return {
    notificationUuid: payload.notificationUUID,
    notificationType: payload.notificationType,
    ...(await decodeSubscriptionState(verifier, data)),
  };
}

/** Verification does no I/O, so every failure is caused by `jws`. */
async function verifySignedData<Result>(
  context: ServiceContext,
  jws: string,
  decodePayload: (verifier: SignedDataVerifier, jws: string) => Promise<Result>,
): Promise<Result> {
  try {
    return await decodePayload(createVerifier(context, jws), jws);
  } catch (error) {
    const reason =
      error instanceof VerificationException
        ? VerificationStatus[error.status]
        : 'MALFORMED_PAYLOAD';
    throw new ApiError('invalid_transaction', { reason });
  }
}

export async function verifyTransaction(
  context: ServiceContext,
  signedTransaction: string,
): Promise<StoreTransaction> {
  const storeTransaction = await verifySignedData(context, signedTransaction, decodeTransaction);
  if (!storeTransaction) {
    throw new ApiError('invalid_transaction', { reason: 'UNKNOWN_PRODUCT_ID' });
  }
  return storeTransaction;
}

export function verifySubscriptionState(
  context: ServiceContext,
  signedState: SignedSubscriptionState,
): Promise<SubscriptionState> {
  return verifySignedData(context, signedState.signedTransactionInfo ?? '', verifier =>
    decodeSubscriptionState(verifier, signedState),
  );
}

export function verifyNotification(
  context: ServiceContext,
  signedPayload: string,
): Promise<StoreNotification> {
  return verifySignedData(context, signedPayload, decodeNotification);
}
