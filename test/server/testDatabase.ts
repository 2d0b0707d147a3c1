import { createTemporaryDatabase } from '../../dev/server/databaseAdmin';
import { connectDatabase } from '../../server/src/database/connection';
import { applyMigrations } from '../../server/src/database/migrator';
import { createLogger } from '../../server/src/logger';
import { importCities } from '../../server/src/modules/cities/importCities';
import { TEST_CITIES } from './testCities';

/** Creates a migrated database with cities, and returns its URL. */
export async function createTestDatabase(readCities = async () => TEST_CITIES) {
  const databaseUrl = await createTemporaryDatabase('test');
  const database = await connectDatabase(databaseUrl, createLogger('silent'));
  await applyMigrations({ database }, databaseUrl);
  await importCities({ database }, readCities, () => {});
  await database.destroy();
  return databaseUrl;
}
