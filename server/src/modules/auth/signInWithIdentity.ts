import type { IdentityVerifyBody, SignInResult } from '@sidefoot/api-contract';

import type { Identity } from '../../adapters/identity/idTokens';
import type { ServiceContext } from '../../context';
import { runTransaction, type TransactionContext } from '../../database/transaction';
import { ApiError } from '../../http/ApiError';
import { createUser, findUserByEmail, lockUser } from '../users/service';
import {
  consumeAppleAuthorization,
  discardAppleAuthorization,
  storeAppleAuthorization,
} from './appleAuthorization';
import { lockCodeOwner } from './codeRepository';
import { hashSecret } from './hashSecret';
import { getIdentityProvider } from './identities';
import { findIdentity, upsertIdentity } from './identityRepository';
import { startSession } from './sessions';
import { signInWithCode } from './signInWithCode';

async function findOrCreateUserId(
  transaction: TransactionContext,
  { subject, verifiedEmail, isEmailAuthoritative }: Identity,
  { provider, birthDate }: IdentityVerifyBody,
): Promise<string> {
  // Email sign-in takes the same lock, so parallel requests create one account.
  await lockCodeOwner(transaction, hashSecret(transaction, verifiedEmail ?? subject));
  const knownIdentity = await findIdentity(transaction, provider, subject);
  if (knownIdentity) {
    return knownIdentity.userId;
  }
  const emailOwner = verifiedEmail ? await findUserByEmail(transaction, verifiedEmail) : undefined;
  if (emailOwner && !isEmailAuthoritative) {
    throw new ApiError('email_code_required', { provider });
  }
  return (emailOwner ?? (await createUser(transaction, verifiedEmail, birthDate))).id;
}

export async function signInWithIdentity(
  context: ServiceContext,
  body: IdentityVerifyBody,
): Promise<SignInResult> {
  const { provider, idToken, email, code, birthDate } = body;
  const identity = await getIdentityProvider(context, provider).verifyIdToken(
    idToken,
    context.clock.now(),
  );
  const nonceHash =
    provider === 'apple' ? await storeAppleAuthorization(context, identity, body) : null;

  async function linkIdentity(transaction: TransactionContext, userId: string): Promise<void> {
    if ((await lockUser(transaction, userId))?.status === 'deleted') {
      throw new ApiError('invalid_id_token', { reason: 'User was deleted during the request' });
    }
    await upsertIdentity(transaction, {
      provider,
      subject: identity.subject,
      userId,
      encryptedRefreshToken: nonceHash && (await consumeAppleAuthorization(transaction, nonceHash)),
    });
  }

  try {
    if (email !== undefined && code !== undefined) {
      return await signInWithCode(context, { email, code, birthDate }, linkIdentity);
    }
    return await runTransaction(context, async transaction => {
      const userId = await findOrCreateUserId(transaction, identity, body);
      await linkIdentity(transaction, userId);
      return startSession(transaction, userId);
    });
  } catch (error) {
    if (nonceHash && error instanceof ApiError && error.code === 'underage') {
      await discardAppleAuthorization(context, nonceHash);
    }
    throw error;
  }
}
