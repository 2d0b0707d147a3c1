import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';

/** Bounds the memory that each connection spends on plans. Later statements run unnamed. */
const MAX_PREPARED_STATEMENTS = 1000;
/** A migration changed the result columns of a prepared statement, so the connection must be replaced. */
const STALE_PLAN_ERROR_CODE = '0A000';

/**
 * Uses pg's callback form. With its promise form, a closure in V8's old generation refers to each
 * result, so that only major garbage collections free the rows.
 */
function sendQuery(client: pg.PoolClient, config: pg.QueryConfig): Promise<pg.QueryResult> {
  return new Promise((resolve, reject) => {
    client.query(config, (error: Error | null, result) =>
      error ? reject(error) : resolve(result),
    );
  });
}

/**
 * Kysely sends unnamed statements, which PostgreSQL plans on every call. This pool names each
 * statement that has parameters, so that a connection plans it once. Pass a list as one array
 * parameter (`= any(...)`) to keep the statement's text constant.
 */
export function withPreparedStatements(pool: pg.Pool): PostgresPool {
  const namesByText = new Map<string, string>();
  // Kysely treats each new wrapper as a new connection, and allocates its state again.
  const wrappersByClient = new WeakMap<pg.PoolClient, PostgresPoolClient>();

  function getStatementName(text: string): string | undefined {
    if (!namesByText.has(text) && namesByText.size < MAX_PREPARED_STATEMENTS) {
      namesByText.set(text, `statement_${namesByText.size}`);
    }
    return namesByText.get(text);
  }

  function wrapClient(client: pg.PoolClient): PostgresPoolClient {
    let hasStalePlan = false;

    async function runQuery(text: string, values: unknown[]): Promise<pg.QueryResult> {
      try {
        return await sendQuery(client, {
          text,
          values,
          name: values.length > 0 ? getStatementName(text) : undefined,
        });
      } catch (error) {
        hasStalePlan ||= (error as pg.DatabaseError).code === STALE_PLAN_ERROR_CODE;
        throw error;
      }
    }

    return {
      // The cast drops the cursor overload, which Kysely uses only for streaming.
      query: runQuery as unknown as PostgresPoolClient['query'],
      release: shouldDestroy => client.release(shouldDestroy || hasStalePlan),
    };
  }

  return {
    async connect() {
      const client = await pool.connect();
      const wrapper = wrappersByClient.get(client) ?? wrapClient(client);
      wrappersByClient.set(client, wrapper);
      return wrapper;
    },
    end: () => pool.end(),
  };
}
