import { timingSafeEqual } from 'node:crypto';

import {
  SIGN_IN_CODE_TTL_MINUTES,
  type CodeVerifyBody,
  type SignInResult,
} from '@sidefoot/api-contract';
import { addMinutes } from 'date-fns/addMinutes';

import type { ServiceContext } from '../../context';
import { runTransaction, type TransactionContext } from '../../database/transaction';
import { ApiError } from '../../http/ApiError';
import { createUser, findUserByEmail } from '../users/service';
import {
  deleteCodesOfEmail,
  findLatestCode,
  lockCodeOwner,
  updateCode,
  type SignInCodeRow,
} from './codeRepository';
import { hashSecret } from './hashSecret';
import { startSession } from './sessions';

const MAX_FAILED_ATTEMPTS = 5;

function isCodeUsable(storedCode: SignInCodeRow, now: Date): boolean {
  return (
    !storedCode.isUsed &&
    storedCode.failedAttemptCount < MAX_FAILED_ATTEMPTS &&
    now < addMinutes(storedCode.createdAt, SIGN_IN_CODE_TTL_MINUTES)
  );
}

/** Marks the latest code as used when `code` equals it, and otherwise counts a failed attempt. */
async function consumeCode(
  transaction: TransactionContext,
  email: string,
  code: string,
): Promise<boolean> {
  const emailHash = hashSecret(transaction, email);
  await lockCodeOwner(transaction, emailHash);
  const storedCode = await findLatestCode(transaction, emailHash);
  if (!storedCode || !isCodeUsable(storedCode, transaction.clock.now())) {
    return false;
  }
  const isCorrect = timingSafeEqual(
    storedCode.codeHash,
    hashSecret(transaction, `${email}:${code}`),
  );
  await updateCode(
    transaction,
    storedCode.id,
    isCorrect ? { isUsed: true } : { failedAttemptCount: storedCode.failedAttemptCount + 1 },
  );
  return isCorrect;
}

export async function signInWithCode(
  context: ServiceContext,
  { email, code, birthDate }: CodeVerifyBody,
  linkIdentity?: (transaction: TransactionContext, userId: string) => Promise<void>,
): Promise<SignInResult> {
  try {
    // A wrong code returns null, so that the failed attempt commits. birth_date_required is thrown,
    // so that the rollback keeps the code valid.
    const result = await runTransaction(context, async transaction => {
      if (!(await consumeCode(transaction, email, code))) {
        return null;
      }
      const user =
        (await findUserByEmail(transaction, email)) ??
        (await createUser(transaction, email, birthDate));
      await linkIdentity?.(transaction, user.id);
      return startSession(transaction, user.id);
    });
    if (!result) {
      throw new ApiError('invalid_code', {}, { field: 'code' });
    }
    return result;
  } catch (error) {
    if (error instanceof ApiError && error.code === 'underage') {
      // Nothing about a minor is kept, not even the hash of the address.
      await deleteCodesOfEmail(context, hashSecret(context, email));
    }
    throw error;
  }
}
