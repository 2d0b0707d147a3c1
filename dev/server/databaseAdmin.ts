import { randomBytes } from 'node:crypto';

import { sql, type RawBuilder } from 'kysely';
import pg from 'pg';

import { parseDatabaseUrl } from '../../server/src/config';
import { connectDatabase } from '../../server/src/database/connection';
import { createLogger } from '../../server/src/logger';
import { getDevEnvironment } from './environment';

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Runs the statement in the "postgres" database of the same server. */
async function runAdminStatement(
  databaseUrl: string,
  statement: RawBuilder<unknown>,
): Promise<unknown[]> {
  const database = await connectDatabase(
    replaceDatabaseName(databaseUrl, 'postgres'),
    createLogger('silent'),
  );
  try {
    return (await statement.execute(database)).rows;
  } finally {
    await database.destroy();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const rows = await runAdminStatement(
    databaseUrl,
    sql`select 1 from pg_database where datname = ${name}`,
  );
  if (rows.length === 0) {
    await runAdminStatement(
      databaseUrl,
      sql`create database ${sql.raw(pg.escapeIdentifier(name))} template template0 encoding 'UTF8'`,
    );
  }
}

/** Creates an empty database with a unique name beside DATABASE_URL, and returns its URL. */
export async function createTemporaryDatabase(purpose: string): Promise<string> {
  const name = `sidefoot_${purpose}_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(parseDatabaseUrl(getDevEnvironment()), name);
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runAdminStatement(
    databaseUrl,
    sql`drop database ${sql.raw(pg.escapeIdentifier(getDatabaseName(databaseUrl)))} with (force)`,
  );
}
