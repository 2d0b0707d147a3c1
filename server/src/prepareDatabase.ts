import { connectDatabase } from './database/connection';
import { applyMigrations } from './database/migrator';
import { createLogger } from './logger';
import { importCities } from './modules/cities/importCities';
import { readGeoNamesCities } from './modules/cities/readGeoNamesCities';

/** Applies pending migrations, and imports the cities unless they are present. */
export async function prepareDatabase(
  databaseUrl: string,
  reportProgress: (message: string) => void,
): Promise<void> {
  const database = await connectDatabase(databaseUrl, createLogger('warn'));
  try {
    for (const migrationName of await applyMigrations({ database }, databaseUrl)) {
      reportProgress(`Applied migration ${migrationName}`);
    }
    await importCities({ database }, readGeoNamesCities, reportProgress);
  } finally {
    await database.destroy();
  }
}
