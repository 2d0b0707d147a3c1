import type { FastifyInstance } from 'fastify';

import { buildServer } from '../../server/src/server';
import type { DevContext } from './devContext';
import { registerDevSignInRoutes } from './signInRoutes';
import { registerDevStoreRoutes } from './store/storeRoutes';

/** The real server, plus the /dev routes that the dev controls call. */
export async function buildDevServer(context: DevContext): Promise<FastifyInstance> {
  const server = await buildServer(context);
  registerDevSignInRoutes(server, context);
  registerDevStoreRoutes(server, context);
  return server;
}
