import { sql } from 'kysely';
import { expect, it, onTestFinished, vi } from 'vitest';

import { dropDatabase } from '../../../../dev/server/databaseAdmin';
import { createTestDatabase } from '../../../../test/server/testDatabase';
import { connectDatabase } from '../../database/connection';
import { createLogger } from '../../logger';
import { importCities } from './importCities';
import { findCandidatesByTerm } from './searchRepository';

async function createContextWithCities() {
  const databaseUrl = await createTestDatabase();
  const database = await connectDatabase(databaseUrl, createLogger('silent'));
  onTestFinished(async () => {
    await database.destroy();
    await dropDatabase(databaseUrl);
  });
  return { database };
}

it('does not call readCities when the database has CITY_IMPORT_VERSION', async () => {
  const context = await createContextWithCities();
  const readCities = vi.fn();

  await importCities(context, readCities, () => {});

  expect(readCities).not.toHaveBeenCalled();
});

it('keeps the previous terms when an import fails at its last statement', async () => {
  const context = await createContextWithCities();
  await sql`delete from city_imports; alter table city_imports add check (false)`.execute(
    context.database,
  );

  await expect(
    importCities(
      context,
      async () => [],
      () => {},
    ),
  ).rejects.toThrow('city_imports');

  expect(await findCandidatesByTerm(context, { wholeTerms: ['salem'], prefixes: [] })).toHaveLength(
    1,
  );
});
