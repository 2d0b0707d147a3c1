import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';

import type { DatabaseContext } from '../context';
import { StartupError } from '../startup';

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, 'migrations');

async function readMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(MIGRATIONS_DIRECTORY)) {
    const statements = await readFile(path.join(MIGRATIONS_DIRECTORY, fileName), 'utf8');
    migrations[path.basename(fileName, '.sql')] = {
      async up(database) {
        await sql.raw(statements).execute(database);
      },
    };
  }
  return migrations;
}

export function createMigrator({ database }: DatabaseContext): Migrator {
  return new Migrator({ db: database, provider: { getMigrations: readMigrations } });
}

/** Applies the pending migrations in one transaction, and returns their names. */
export async function applyMigrations(
  context: DatabaseContext,
  databaseUrl: string,
): Promise<string[]> {
  await migrateJobQueue({ connectionString: databaseUrl });
  const { error, results = [] } = await createMigrator(context).migrateToLatest();
  if (error) {
    throw new Error('Migration failed and was rolled back', { cause: error });
  }
  return results.map(result => result.migrationName);
}

export async function assertDatabaseMigrated(context: DatabaseContext): Promise<void> {
  const migrations = await createMigrator(context).getMigrations();
  const pendingMigration = migrations.find(migration => !migration.executedAt);
  if (pendingMigration) {
    throw new StartupError(
      `The database at DATABASE_URL lacks migration ${pendingMigration.name}. Run "npm run db:migrate".`,
    );
  }
}
