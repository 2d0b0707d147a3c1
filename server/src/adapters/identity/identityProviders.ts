import { createRemoteJWKSet } from 'jose';
import type { Logger } from 'pino';

import { readVariableGroup, type Config } from '../../config';
import { systemClock } from '../../time/clock';
import { createAppleTokenClient, type AppleTokenClient } from './appleTokenClient';
import {
  APPLE_ISSUER,
  createAppleVerifier,
  createGoogleVerifier,
  type IdTokenVerifier,
} from './idTokens';

const APPLE_VARIABLES = [
  'APPLE_CLIENT_ID',
  'APPLE_TEAM_ID',
  'APPLE_KEY_ID',
  'APPLE_PRIVATE_KEY',
] as const;
const APPLE_KEYS_URL = new URL('https://appleid.apple.com/auth/keys');
const GOOGLE_KEYS_URL = new URL('https://www.googleapis.com/oauth2/v3/certs');

/** A provider is null when it is not configured. */
export interface IdentityProviders {
  apple: ({ verifyIdToken: IdTokenVerifier } & AppleTokenClient) | null;
  google: { verifyIdToken: IdTokenVerifier } | null;
}

export function createIdentityProviders(config: Config, logger: Logger): IdentityProviders {
  const apple = readVariableGroup(config, logger, 'Sign in with Apple', APPLE_VARIABLES);
  const google = readVariableGroup(config, logger, 'Sign in with Google', ['GOOGLE_CLIENT_IDS']);
  return {
    apple: apple && {
      verifyIdToken: createAppleVerifier(apple.APPLE_CLIENT_ID, createRemoteJWKSet(APPLE_KEYS_URL)),
      ...createAppleTokenClient({
        origin: APPLE_ISSUER,
        clientId: apple.APPLE_CLIENT_ID,
        teamId: apple.APPLE_TEAM_ID,
        keyId: apple.APPLE_KEY_ID,
        privateKey: apple.APPLE_PRIVATE_KEY,
        clock: systemClock,
      }),
    },
    google: google && {
      verifyIdToken: createGoogleVerifier(
        google.GOOGLE_CLIENT_IDS,
        createRemoteJWKSet(GOOGLE_KEYS_URL),
      ),
    },
  };
}
