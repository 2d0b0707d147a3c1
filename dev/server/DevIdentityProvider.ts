import { createHash, generateKeyPairSync, randomUUID } from 'node:crypto';

import type { IdentityCredentials, IdentityProvider } from '@sidefoot/api-contract';
import { addMinutes } from 'date-fns/addMinutes';
import { createLocalJWKSet, SignJWT, type JSONWebKeySet, type JWTPayload } from 'jose';

import type { AppleGrant } from '../../server/src/adapters/identity/appleTokenClient';
import type { IdentityProviders } from '../../server/src/adapters/identity/identityProviders';
import {
  APPLE_ISSUER,
  createAppleVerifier,
  createGoogleVerifier,
  GOOGLE_ISSUER,
} from '../../server/src/adapters/identity/idTokens';

export const DEV_CLIENT_ID = 'app.sidefoot.dev';
const KEY_ID = 'dev';
const ID_TOKEN_TTL_MINUTES = 10;

/** Stands in for Apple and Google. The server checks its tokens with the real verifiers. */
export class DevIdentityProvider {
  readonly revokedTokens: string[] = [];
  private readonly keyPair = generateKeyPairSync('rsa', { modulusLength: 2048 });
  private readonly grantsByCode = new Map<string, AppleGrant>();

  getKeySet(): JSONWebKeySet {
    return { keys: [{ ...this.keyPair.publicKey.export({ format: 'jwk' }), kid: KEY_ID }] };
  }

  /** Returns what the provider's sign-in sheet gives the app. */
  async issueCredentials(
    provider: IdentityProvider,
    claims: JWTPayload,
    now: Date,
  ): Promise<IdentityCredentials> {
    if (provider === 'google') {
      return { provider, idToken: await this.signIdToken({ iss: GOOGLE_ISSUER, ...claims }, now) };
    }
    const nonce = randomUUID();
    const nonceHash = createHash('sha256').update(nonce).digest('hex');
    const idToken = await this.signIdToken({ iss: APPLE_ISSUER, nonce: nonceHash, ...claims }, now);
    const authorizationCode = randomUUID();
    this.grantsByCode.set(authorizationCode, {
      subject: claims.sub,
      refreshToken: `refresh-${authorizationCode}`,
    });
    return { provider, idToken, nonce, authorizationCode };
  }

  exchangeCode(authorizationCode: string): AppleGrant | null {
    const grant = this.grantsByCode.get(authorizationCode);
    this.grantsByCode.delete(authorizationCode);
    return grant ?? null;
  }

  createProviders(): IdentityProviders {
    const getKey = createLocalJWKSet(this.getKeySet());
    return {
      apple: {
        verifyIdToken: createAppleVerifier(DEV_CLIENT_ID, getKey),
        exchangeCode: code => Promise.resolve(this.exchangeCode(code)),
        revokeToken: token => {
          this.revokedTokens.push(token);
          return Promise.resolve();
        },
      },
      google: { verifyIdToken: createGoogleVerifier([DEV_CLIENT_ID], getKey) },
    };
  }

  private signIdToken(claims: JWTPayload, now: Date): Promise<string> {
    return new SignJWT({ aud: DEV_CLIENT_ID, email_verified: true, ...claims })
      .setProtectedHeader({ alg: 'RS256', kid: KEY_ID })
      .setExpirationTime(addMinutes(now, ID_TOKEN_TTL_MINUTES))
      .sign(this.keyPair.privateKey);
  }
}
