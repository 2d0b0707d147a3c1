// Writes server/src/database/schema.ts from the migrations.
import { writeFile } from 'node:fs/promises';

import { generate, PostgresDialect } from 'kysely-codegen';
import { format, resolveConfig } from 'prettier';

import { createTemporaryDatabase, dropDatabase } from '../dev/server/databaseAdmin';
import { applyMigrations } from '../server/src/database/migrator';

const OUTPUT_PATH = 'server/src/database/schema.ts';

const databaseUrl = await createTemporaryDatabase('codegen');
const dialect = new PostgresDialect({ dateParser: 'string' });
const database = await dialect.introspector.connect({ connectionString: databaseUrl, dialect });
try {
  await applyMigrations({ database }, databaseUrl);
  const source = await generate({
    db: database,
    dialect,
    camelCase: true,
    includePattern: 'public.*',
    outFile: null,
    // These match the type parsers in connection.ts. smallint is used for skill levels only.
    typeMapping: { int8: 'number', int2: 'SkillLevel' },
    customImports: { SkillLevel: '@sidefoot/api-contract' },
  });
  await writeFile(
    OUTPUT_PATH,
    await format(source, { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH }),
  );
} finally {
  await database.destroy();
  await dropDatabase(databaseUrl);
}
