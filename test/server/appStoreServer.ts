import { generateKeyPairSync } from 'node:crypto';

import { APIError, AppStoreServerAPIClient, Environment } from '@apple/app-store-server-library';
import { APP_BUNDLE_ID } from '@sidefoot/api-contract';
import { fastify } from 'fastify';

import { context } from './testServer';

/** Serves the dev store's subscriptions on a local port, and returns Apple's client for it. */
export async function startAppStoreServer() {
  const unavailableIds = new Set<string>();
  const server = fastify();

  server.get('/inApps/v1/subscriptions/:id', async ({ params }, reply) => {
    if (unavailableIds.has(params.id)) {
      return reply.status(500).send({ errorCode: APIError.GENERAL_INTERNAL });
    }
    const state = await context.devStore.signLatestState(params.id, context.clock.now());
    return state
      ? { data: [{ lastTransactions: [state] }] }
      : reply.status(404).send({ errorCode: APIError.TRANSACTION_ID_NOT_FOUND });
  });
  const origin = await server.listen({ host: '127.0.0.1', port: 0 });

  class LocalClient extends AppStoreServerAPIClient {
    makeFetchRequest(path, _query, method, body, headers) {
      return fetch(origin + path, { method, body, headers });
    }
  }
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const signingKey = privateKey.export({ type: 'pkcs8', format: 'pem' });
  return {
    client: new LocalClient(signingKey, 'KEY', 'ISSUER', APP_BUNDLE_ID, Environment.LOCAL_TESTING),
    unavailableIds,
    close: () => server.close(),
  };
}
