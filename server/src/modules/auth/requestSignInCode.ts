import { randomInt } from 'node:crypto';

import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_TTL_MINUTES } from '@sidefoot/api-contract';
import { subHours } from 'date-fns/subHours';

import type { Mail } from '../../adapters/mailer';
import type { ServiceContext } from '../../context';
import { runTransaction, type TransactionContext } from '../../database/transaction';
import { ApiError } from '../../http/ApiError';
import { countCodesSince, deleteCode, insertCode, lockCodeOwner } from './codeRepository';
import { hashSecret } from './hashSecret';

const MAX_CODES_PER_HOUR = { emailHash: 5, ipHash: 30 };

function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

function createCodeMail(email: string, code: string): Mail {
  return {
    to: email,
    subject: `${code} is your Sidefoot code`,
    text:
      `Enter this code in Sidefoot to sign in:\n\n${code}\n\n` +
      `It works once, for ${SIGN_IN_CODE_TTL_MINUTES} minutes. If you did not ask for it, ignore this email.`,
  };
}

async function assertBelowHourlyLimit(
  transaction: TransactionContext,
  column: keyof typeof MAX_CODES_PER_HOUR,
  hash: Buffer,
): Promise<void> {
  await lockCodeOwner(transaction, hash);
  const codeCount = await countCodesSince(
    transaction,
    column,
    hash,
    subHours(transaction.clock.now(), 1),
  );
  if (codeCount >= MAX_CODES_PER_HOUR[column]) {
    throw new ApiError(
      'rate_limited',
      { maxCodesPerHour: MAX_CODES_PER_HOUR[column] },
      {
        userMessage:
          'You’ve asked for too many codes. Use the latest one, or try again in an hour.',
      },
    );
  }
}

/** Never reads the users table, so the response cannot reveal whether an account exists. */
export async function requestSignInCode(
  context: ServiceContext,
  email: string,
  ipAddress: string,
): Promise<void> {
  const code = generateCode();
  const emailHash = hashSecret(context, email);
  const ipHash = hashSecret(context, ipAddress);

  const storedCode = await runTransaction(context, async transaction => {
    await assertBelowHourlyLimit(transaction, 'emailHash', emailHash);
    await assertBelowHourlyLimit(transaction, 'ipHash', ipHash);
    return insertCode(transaction, {
      emailHash,
      ipHash,
      codeHash: hashSecret(context, `${email}:${code}`),
      createdAt: context.clock.now(),
    });
  });

  // The mail is not sent by a job, because a job's payload would store the code unhashed.
  try {
    await context.mailer.sendMail(createCodeMail(email, code));
  } catch (err) {
    context.logger.error({ err }, 'Sending a sign-in code failed');
    await deleteCode(context, storedCode.id);
    throw new ApiError(
      'service_unavailable',
      { dependency: 'SMTP' },
      { userMessage: 'We couldn’t send the email. Check the address and try again in a moment.' },
    );
  }
}
