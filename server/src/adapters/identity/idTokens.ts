import { errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';

import { ApiError } from '../../http/ApiError';

export const APPLE_ISSUER = 'https://appleid.apple.com';
export const GOOGLE_ISSUER = 'https://accounts.google.com';
const APPLE_EMAIL_PATTERN = /@(privaterelay\.appleid|private\.icloud|icloud|me|mac)\.com$/;

const claimsSchema = z.object({
  sub: z.string().min(1),
  exp: z.number(),
  nonce: z.string().optional(),
  email: z.string().toLowerCase().optional(),
  // Apple also sends "true" and "false" as strings.
  email_verified: z.union([z.boolean(), z.stringbool()]).default(false),
  hd: z.string().optional(),
});
type Claims = z.infer<typeof claimsSchema>;

export interface Identity {
  subject: string;
  /** Null when the token has no address or an unverified one. */
  verifiedEmail: string | null;
  /** The provider hosts the mailbox, so it knows who owns the address today. */
  isEmailAuthoritative: boolean;
  nonceHash: string | undefined;
  expiresAt: Date;
}

/** Throws invalid_id_token, or service_unavailable when the provider's keys cannot be fetched. */
export type IdTokenVerifier = (idToken: string, now: Date) => Promise<Identity>;

interface VerifierOptions {
  issuer: string[];
  audience: string[];
  getKey: JWTVerifyGetKey;
  isEmailAuthoritative: (email: string, claims: Claims) => boolean;
}

/** jose throws its base error for an HTTP error status, and passes on the errors of fetch. */
function isKeyServerFailure(error: unknown): boolean {
  return (
    !(error instanceof errors.JOSEError) ||
    [errors.JOSEError.code, errors.JWKSTimeout.code, errors.JWKSInvalid.code].includes(error.code)
  );
}

function createVerifier({
  issuer,
  audience,
  getKey,
  isEmailAuthoritative,
}: VerifierOptions): IdTokenVerifier {
  return async (idToken, currentDate) => {
    const options = { issuer, audience, currentDate, algorithms: ['RS256'] };
    const { payload } = await jwtVerify(idToken, getKey, options).catch((error: Error) => {
      const code = isKeyServerFailure(error) ? 'service_unavailable' : 'invalid_id_token';
      throw new ApiError(code, { reason: error.message });
    });
    const { data: claims } = claimsSchema.safeParse(payload);
    if (!claims) {
      throw new ApiError('invalid_id_token', {
        reason: 'A claim is missing or has the wrong type',
      });
    }
    const verifiedEmail = claims.email && claims.email_verified ? claims.email : null;
    return {
      subject: claims.sub,
      verifiedEmail,
      isEmailAuthoritative: verifiedEmail !== null && isEmailAuthoritative(verifiedEmail, claims),
      nonceHash: claims.nonce,
      expiresAt: new Date(claims.exp * 1000),
    };
  };
}

export function createAppleVerifier(clientId: string, getKey: JWTVerifyGetKey): IdTokenVerifier {
  return createVerifier({
    issuer: [APPLE_ISSUER],
    audience: [clientId],
    getKey,
    isEmailAuthoritative: email => APPLE_EMAIL_PATTERN.test(email),
  });
}

export function createGoogleVerifier(
  clientIds: string[],
  getKey: JWTVerifyGetKey,
): IdTokenVerifier {
  return createVerifier({
    issuer: [GOOGLE_ISSUER, 'accounts.google.com'],
    audience: clientIds,
    getKey,
    // hd marks a Google Workspace account.
    isEmailAuthoritative: (email, { hd }) => email.endsWith('@gmail.com') || hd !== undefined,
  });
}
