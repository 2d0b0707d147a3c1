// The built browser preview and the real dev server, on a database of their own with the demo data.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { build, preview } from 'vite';

import { buildDevServer } from '../../dev/server/buildDevServer';
import { dropDatabase } from '../../dev/server/databaseAdmin';
import { seedDemoData } from '../../dev/server/demo/seedDemoData';
import { createDevContext } from '../../dev/server/devContext';
import { readGeoNamesCities } from '../../server/src/modules/cities/readGeoNamesCities';
import { startWorker } from '../../server/src/worker';
import { createTestDatabase } from '../server/testDatabase';

/** Large cities and the towns around the demo data import in a tenth of the time of all cities. */
async function readPreviewCities() {
  return (await readGeoNamesCities()).filter(
    city =>
      city.population >= 500_000 ||
      ['Oregon', 'Maine'].includes(city.region) ||
      city.name.startsWith('Portl'),
  );
}

export async function startPreviewStack() {
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'sidefoot-preview-'));
  const context = await createDevContext({
    DATABASE_URL: await createTestDatabase(readPreviewCities),
    MEDIA_DIR: path.join(temporaryDirectory, 'media'),
    RATE_LIMIT_PER_MINUTE: '100000',
  });
  await seedDemoData(context);
  const worker = startWorker(context);
  const server = await buildDevServer(context);
  process.env.API_URL = await server.listen({ host: '127.0.0.1', port: 0 });

  const viteConfig = {
    configFile: 'dev/vite.config.ts',
    logLevel: 'error',
    build: { outDir: path.join(temporaryDirectory, 'preview'), minify: false },
    preview: { port: 0 },
  } as const;
  await build(viteConfig);
  const previewServer = await preview(viteConfig);

  async function stopStack() {
    await previewServer.close();
    await Promise.all([server.close(), worker.stop()]);
    await context.database.destroy();
    await dropDatabase(context.config.DATABASE_URL);
    await rm(temporaryDirectory, { recursive: true });
  }

  return { previewUrl: String(previewServer.resolvedUrls?.local[0]), context, stopStack };
}
