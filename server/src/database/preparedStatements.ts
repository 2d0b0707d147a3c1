import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';

/** Bounds the memory that each connection spends on plans. Later statements run unnamed. */
const MAX_PREPARED_STATEMENTS = 1000;
/** A migration changed the result columns of a prepared statement, so the connection must be replaced. */
const STALE_PLAN_ERROR_CODE = '0A000';

/**
 * Kysely sends unnamed statements, which PostgreSQL plans on every call. This pool names each
 * statement that has parameters, so that a connection plans it once. Pass a list as one array
 * parameter (`= any(...)`) to keep the statement's text constant.
 */
export function withPreparedStatements(pool: pg.Pool): PostgresPool {
  const namesByText = new Map<string, string>();

  function getStatementName(text: string): string | undefined {
    if (!namesByText.has(text) && namesByText.size < MAX_PREPARED_STATEMENTS) {
      namesByText.set(text, `statement_${namesByText.size}`);
    }
    return namesByText.get(text);
  }

  return {
    async connect() {
      const client = await pool.connect();
      let hasStalePlan = false;

      async function runQuery(text: string, values: unknown[]): Promise<pg.QueryResult> {
        try {
          return await client.query({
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
    },
    end: () => pool.end(),
  };
}
