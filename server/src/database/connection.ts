import { CamelCasePlugin, Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';

import { StartupError } from '../startup';
import { withPreparedStatements } from './preparedStatements';
import type { DB } from './schema';

const MAX_CONNECTIONS = 10;
const CONNECTION_TIMEOUT_MS = 10_000;

function createTypeOverrides(): pg.TypeOverrides {
  const types = new pg.TypeOverrides();
  // A calendar date has no time zone; pg would parse it as local midnight.
  types.setTypeParser(pg.types.builtins.DATE, String);
  types.setTypeParser(pg.types.builtins.INT8, Number);
  return types;
}

function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTIONS,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Prepared statements live in the connection, so idle connections stay open.
    idleTimeoutMillis: 0,
    // JIT compilation costs more than any of these short queries.
    options: '-c jit=off',
    types: createTypeOverrides(),
  });
  // An 'error' event without a listener would end the process. The pool replaces lost connections.
  pool.on('error', err => logger.debug({ err }, 'Removed an idle connection from the pool'));
  pool.on('connect', client =>
    client.on('error', err => logger.warn({ err }, 'Database connection lost')),
  );
  return pool;
}

function describeConnectionFailure(databaseUrl: string, error: NodeJS.ErrnoException): string {
  const { host, username } = new URL(databaseUrl);
  const remedy =
    error instanceof pg.DatabaseError
      ? 'Correct the user, password and database name in DATABASE_URL'
      : 'Start PostgreSQL, or set DATABASE_URL to a running server';
  return (
    `Cannot connect to PostgreSQL at ${host} as "${username}": ${error.message || error.code}.\n` +
    `${remedy} (postgres://user:password@host:5432/database).`
  );
}

/** Opens a connection pool, and throws a StartupError when the database does not answer. */
export async function connectDatabase(databaseUrl: string, logger: Logger): Promise<Kysely<DB>> {
  const database = new Kysely<DB>({
    dialect: new PostgresDialect({ pool: withPreparedStatements(createPool(databaseUrl, logger)) }),
    plugins: [new CamelCasePlugin()],
  });
  try {
    await sql`select 1`.execute(database);
  } catch (error) {
    await database.destroy();
    throw new StartupError(describeConnectionFailure(databaseUrl, error as Error));
  }
  return database;
}
