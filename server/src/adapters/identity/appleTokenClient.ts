import type { KeyObject } from 'node:crypto';

import { addMinutes } from 'date-fns/addMinutes';
import { decodeJwt, SignJWT } from 'jose';
import { z } from 'zod';

import type { Clock } from '../../time/clock';
import { APPLE_ISSUER } from './idTokens';

const REQUEST_TIMEOUT_MS = 5000;
const CLIENT_SECRET_TTL_MINUTES = 5;

const tokenResponseSchema = z.union([
  z.object({ refresh_token: z.string(), id_token: z.string() }),
  z.object({ error: z.string() }),
]);

export interface AppleGrant {
  subject: string | undefined;
  refreshToken: string;
}

export interface AppleTokenClient {
  /** Returns null when the code is unknown, expired or already used. */
  exchangeCode: (authorizationCode: string) => Promise<AppleGrant | null>;
  revokeToken: (refreshToken: string) => Promise<void>;
}

interface AppleTokenClientOptions {
  origin: string;
  clientId: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
  clock: Clock;
}

export function createAppleTokenClient({
  origin,
  clientId,
  teamId,
  keyId,
  privateKey,
  clock,
}: AppleTokenClientOptions): AppleTokenClient {
  function signClientSecret(): Promise<string> {
    const now = clock.now();
    return new SignJWT({ iss: teamId, sub: clientId, aud: APPLE_ISSUER })
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuedAt(now)
      .setExpirationTime(addMinutes(now, CLIENT_SECRET_TTL_MINUTES))
      .sign(privateKey);
  }

  async function postForm(path: string, fields: Record<string, string>): Promise<Response> {
    return fetch(`${origin}${path}`, {
      method: 'POST',
      body: new URLSearchParams({
        client_id: clientId,
        client_secret: await signClientSecret(),
        ...fields,
      }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
  }

  return {
    async exchangeCode(code) {
      const response = await postForm('/auth/token', { grant_type: 'authorization_code', code });
      const body = tokenResponseSchema.parse(await response.json());
      if ('refresh_token' in body) {
        return { subject: decodeJwt(body.id_token).sub, refreshToken: body.refresh_token };
      }
      if (body.error === 'invalid_grant') {
        return null;
      }
      throw new Error(`POST /auth/token failed (status=${response.status}, error=${body.error})`);
    },
    async revokeToken(token) {
      const response = await postForm('/auth/revoke', { token, token_type_hint: 'refresh_token' });
      if (!response.ok) {
        throw new Error(`POST /auth/revoke failed (status=${response.status})`);
      }
    },
  };
}
