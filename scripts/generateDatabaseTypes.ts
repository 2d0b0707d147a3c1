// Writes server/src/database/schema.ts from the migrations.
import { writeFile } from 'node:fs/promises';

import { generate, PostgresDialect } from 'kysely-codegen';
import { format, resolveConfig } from 'prettier';

import { createTemporaryDatabase, dropDatabase } from '../dev/server/databaseAdmin';
import { connectDatabase } from '../server/src/database/connection';
import { applyMigrations } from '../server/src/database/migrator';
import { createLogger } from '../server/src/logger';

const OUTPUT_PATH = 'server/src/database/schema.ts';

const databaseUrl = await createTemporaryDatabase('codegen');
const dialect = new PostgresDialect({ dateParser: 'string' });
const database = await connectDatabase(databaseUrl, createLogger('warn'));
try {
  await applyMigrations({ database }, databaseUrl);
  const source = await generate({
    db: database.withoutPlugins(),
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
