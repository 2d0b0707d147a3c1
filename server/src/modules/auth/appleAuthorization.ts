// A new user sends one ID token twice, before and after the age gate. Apple's authorization code
// works once and for five minutes, so the first request exchanges it. The last one uses the nonce.
import { createHash, hkdfSync } from 'node:crypto';

import type { IdentityCredentials } from '@sidefoot/api-contract';
import { compactDecrypt, CompactEncrypt } from 'jose';

import type { Identity } from '../../adapters/identity/idTokens';
import type { ServiceContext } from '../../context';
import type { JobPayloads } from '../../database/jobQueue';
import { runTransaction, type TransactionContext } from '../../database/transaction';
import { ApiError } from '../../http/ApiError';
import {
  clearAuthorizationToken,
  findAuthorization,
  insertAuthorization,
} from './identityRepository';
import { getIdentityProvider } from './identities';

function deriveEncryptionKey({ config }: ServiceContext): Uint8Array {
  return new Uint8Array(hkdfSync('sha256', config.AUTH_SECRET, '', 'appleRefreshToken', 32));
}

function encryptToken(context: ServiceContext, token: string): Promise<string> {
  return new CompactEncrypt(Buffer.from(token))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(deriveEncryptionKey(context));
}

async function fetchRefreshToken(
  context: ServiceContext,
  { subject }: Identity,
  authorizationCode: string,
): Promise<string> {
  const grant = await getIdentityProvider(context, 'apple')
    .exchangeCode(authorizationCode)
    .catch((err: unknown) => {
      context.logger.error({ err }, 'Exchanging an Apple authorization code failed');
      throw new ApiError('service_unavailable', { dependency: 'Apple' });
    });
  if (grant?.subject !== subject) {
    throw new ApiError('invalid_id_token', { reason: 'authorizationCode is not valid for sub' });
  }
  return grant.refreshToken;
}

/** Checks the nonce and stores the refresh token under its hash, which it returns. */
export async function storeAppleAuthorization(
  context: ServiceContext,
  identity: Identity,
  { nonce, authorizationCode }: IdentityCredentials,
): Promise<string> {
  if (!nonce || !authorizationCode) {
    throw new ApiError('invalid_id_token', { reason: 'nonce or authorizationCode is missing' });
  }
  const nonceHash = createHash('sha256').update(nonce).digest('hex');
  if (nonceHash !== identity.nonceHash) {
    throw new ApiError('invalid_id_token', { reason: 'nonce does not match the nonce claim' });
  }
  if (!(await findAuthorization(context, nonceHash))) {
    const refreshToken = await fetchRefreshToken(context, identity, authorizationCode);
    await insertAuthorization(context, {
      nonceHash,
      encryptedRefreshToken: await encryptToken(context, refreshToken),
      expiresAt: identity.expiresAt,
    });
  }
  return nonceHash;
}

/** Marks the nonce as used, and returns the encrypted refresh token. */
export async function consumeAppleAuthorization(
  transaction: TransactionContext,
  nonceHash: string,
): Promise<string> {
  const authorization = await findAuthorization(transaction, nonceHash);
  if (!authorization?.encryptedRefreshToken) {
    throw new ApiError('invalid_id_token', { reason: 'nonce is already used' });
  }
  await clearAuthorizationToken(transaction, nonceHash);
  return authorization.encryptedRefreshToken;
}

export async function revokeAppleToken(
  context: ServiceContext,
  { encryptedRefreshToken }: JobPayloads['revokeAppleToken'],
): Promise<void> {
  const { plaintext } = await compactDecrypt(encryptedRefreshToken, deriveEncryptionKey(context));
  await getIdentityProvider(context, 'apple').revokeToken(Buffer.from(plaintext).toString());
}

/** Tries the revocation once, because a job would keep the token in its payload. */
export async function discardAppleAuthorization(
  context: ServiceContext,
  nonceHash: string,
): Promise<void> {
  const encryptedRefreshToken = await runTransaction(context, transaction =>
    consumeAppleAuthorization(transaction, nonceHash),
  );
  await revokeAppleToken(context, { encryptedRefreshToken }).catch((err: unknown) =>
    context.logger.error({ err }, 'Revoking a discarded Apple token failed'),
  );
}
