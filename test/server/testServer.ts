// One real server and database for the current test file. Its exports are live bindings.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { FastifyInstance } from 'fastify';

import { buildDevServer } from '../../dev/server/buildDevServer';
import { dropDatabase } from '../../dev/server/databaseAdmin';
import { createDevContext, type DevContext } from '../../dev/server/devContext';
import type { CityRecord } from '../../server/src/modules/cities/importCities';
import { FakeClock } from '../FakeClock';
import { createTestDatabase } from './testDatabase';

export let context: DevContext & { clock: FakeClock };
export let server: FastifyInstance;

export interface TestServerOptions {
  environment?: NodeJS.ProcessEnv;
  dependencies?: Partial<DevContext>;
  readCities?: () => Promise<CityRecord[]>;
}

/** Returns the server's URL. */
export async function startTestServer({
  environment,
  dependencies,
  readCities,
}: TestServerOptions = {}) {
  const devContext = await createDevContext({
    DATABASE_URL: await createTestDatabase(readCities),
    MEDIA_DIR: await mkdtemp(path.join(tmpdir(), 'sidefoot-media-')),
    LOG_LEVEL: 'error',
    RATE_LIMIT_PER_MINUTE: '100000',
    ...environment,
  });
  context = { ...devContext, ...dependencies, clock: new FakeClock() };
  server = await buildDevServer(context);
  return server.listen({ host: '127.0.0.1', port: 0 });
}

export async function stopTestServer() {
  await server.close();
  await context.database.destroy();
  await dropDatabase(context.config.DATABASE_URL);
  await rm(context.config.MEDIA_DIR, { recursive: true });
}
