import { generateKeyPairSync } from 'node:crypto';

import { fastify } from 'fastify';
import { createRemoteJWKSet, jwtVerify, UnsecuredJWT } from 'jose';

import { DEV_CLIENT_ID, DevIdentityProvider } from '../../dev/server/DevIdentityProvider';
import { createAppleTokenClient } from '../../server/src/adapters/identity/appleTokenClient';
import {
  createAppleVerifier,
  createGoogleVerifier,
} from '../../server/src/adapters/identity/idTokens';
import { systemClock } from '../../server/src/time/clock';

/** Serves a key set and Apple's token endpoints on a local port, and returns the real adapters for them. */
export async function startIdentityServer() {
  const devIdentityProvider = new DevIdentityProvider();
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const unavailablePaths = new Set<string>();
  const server = fastify();

  server.addHook('onRequest', async (request, reply) =>
    unavailablePaths.has(request.url) ? reply.status(503).send('Unavailable') : undefined,
  );
  server.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    async (_request, body) => {
      const form = Object.fromEntries(new URLSearchParams(body));
      await jwtVerify(form.client_secret, publicKey, {
        issuer: 'TEAM',
        subject: form.client_id,
        audience: 'https://appleid.apple.com',
      });
      return form;
    },
  );
  server.get('/auth/keys', () => devIdentityProvider.getKeySet());
  server.post('/auth/token', ({ body }, reply) => {
    const grant =
      body.grant_type === 'authorization_code' && devIdentityProvider.exchangeCode(body.code);
    return grant
      ? {
          refresh_token: grant.refreshToken,
          id_token: new UnsecuredJWT({ sub: grant.subject }).encode(),
        }
      : reply.status(400).send({ error: 'invalid_grant' });
  });
  server.post('/auth/revoke', ({ body }) => {
    devIdentityProvider.revokedTokens.push(body.token);
    return '';
  });

  const origin = await server.listen({ host: '127.0.0.1', port: 0 });
  const getKey = createRemoteJWKSet(new URL('/auth/keys', origin), { cacheMaxAge: 0 });
  const identityProviders = {
    apple: {
      verifyIdToken: createAppleVerifier(DEV_CLIENT_ID, getKey),
      ...createAppleTokenClient({
        origin,
        clientId: DEV_CLIENT_ID,
        teamId: 'TEAM',
        keyId: 'KEY',
        privateKey,
        clock: systemClock,
      }),
    },
    google: { verifyIdToken: createGoogleVerifier([DEV_CLIENT_ID], getKey) },
  };
  return {
    dependencies: { devIdentityProvider, identityProviders },
    unavailablePaths,
    close: () => server.close(),
  };
}
