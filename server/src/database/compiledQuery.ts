import { sql, type CompiledQuery, type Expression, type Kysely } from 'kysely';

import type { DatabaseContext } from '../context';
import type { DB } from './schema';

class Placeholder {
  constructor(readonly name: string) {}
}

type QueryFactory<Values, Row> = (
  context: DatabaseContext,
  createPlaceholder: <Name extends keyof Values & string>(name: Name) => Expression<Values[Name]>,
) => { compile: (database: Kysely<DB>) => CompiledQuery<Row> };

/**
 * Kysely takes longer to build a large query than PostgreSQL takes to run it. The returned function
 * builds the query at its first call, and afterwards only binds `values` to the placeholders.
 */
export function createCompiledQuery<Values extends object, Row>(
  buildQuery: QueryFactory<Values, Row>,
): (context: DatabaseContext, values: Values) => Promise<Row[]> {
  let query: CompiledQuery<Row> | undefined;

  return async ({ database }, values) => {
    query ??= buildQuery({ database }, name => sql`${new Placeholder(name)}`).compile(database);
    const parameters = query.parameters.map(parameter =>
      parameter instanceof Placeholder ? values[parameter.name as keyof Values] : parameter,
    );
    const { rows } = await database.executeQuery<Row>({ ...query, parameters });
    return rows;
  };
}
