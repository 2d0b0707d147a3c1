import { z } from 'zod';

import { calendarDateSchema } from './common';
import { IDENTITY_PROVIDERS, MAX_EMAIL_LENGTH, MIN_BIRTH_DATE } from './constants';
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

const codeVerifyBodySchema = z.object({
  provider: z.literal('email').optional(),
  email: emailSchema,
  code: z
    .string()
    .max(32)
    .normalize('NFKC')
    .overwrite(code => code.replace(/[\s-]/g, '')),
  birthDate: birthDateSchema.optional(),
});
export type CodeVerifyBody = z.infer<typeof codeVerifyBodySchema>;

const identityCredentialsSchema = z.object({
  provider: z.enum(IDENTITY_PROVIDERS),
  idToken: z.string().max(8192),
  // Apple requires both. The nonce is the raw value, whose hash is in the token.
  nonce: z.string().max(200).optional(),
  authorizationCode: z.string().max(1000).optional(),
});
export type IdentityCredentials = z.infer<typeof identityCredentialsSchema>;

const identityVerifyBodySchema = identityCredentialsSchema.extend({
  birthDate: birthDateSchema.optional(),
  // The answer to email_code_required.
  email: emailSchema.optional(),
  code: codeVerifyBodySchema.shape.code.optional(),
});
export type IdentityVerifyBody = z.infer<typeof identityVerifyBodySchema>;

export const verifyBodySchema = z.discriminatedUnion('provider', [
  codeVerifyBodySchema,
  identityVerifyBodySchema,
]);
export type VerifyBody = z.infer<typeof verifyBodySchema>;

export const identityProviderListSchema = z.object({
  providers: z.array(z.enum(IDENTITY_PROVIDERS)),
});
export type IdentityProviderList = z.infer<typeof identityProviderListSchema>;

export const refreshBodySchema = z.object({ refreshToken: z.string().max(200) });

export const tokenPairSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type TokenPair = z.infer<typeof tokenPairSchema>;

export const signInResultSchema = tokenPairSchema.extend({ user: userSchema });
export type SignInResult = z.infer<typeof signInResultSchema>;
