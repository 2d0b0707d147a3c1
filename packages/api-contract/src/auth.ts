import { z } from 'zod';

import { calendarDateSchema } from './common';
import { MAX_EMAIL_LENGTH, MIN_BIRTH_DATE } from './constants';
import { userSchema } from './users';

const INVALID_EMAIL_MESSAGE = 'Enter a valid email address.';

const emailSchema = z
  .string(INVALID_EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, INVALID_EMAIL_MESSAGE)
  .pipe(z.email(INVALID_EMAIL_MESSAGE));

const birthDateSchema = calendarDateSchema.refine(
  date => date >= MIN_BIRTH_DATE,
  'Choose a valid date.',
);

export const requestCodeBodySchema = z.object({ email: emailSchema });

export const verifyBodySchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .max(32)
    .normalize('NFKC')
    .overwrite(code => code.replace(/[\s-]/g, '')),
  birthDate: birthDateSchema.optional(),
});
export type VerifyBody = z.infer<typeof verifyBodySchema>;

export const refreshBodySchema = z.object({ refreshToken: z.string().max(200) });

export const tokenPairSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type TokenPair = z.infer<typeof tokenPairSchema>;

export const signInResultSchema = tokenPairSchema.extend({ user: userSchema });
export type SignInResult = z.infer<typeof signInResultSchema>;
