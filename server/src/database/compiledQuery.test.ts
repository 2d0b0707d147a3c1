import { sql } from 'kysely';
import { expect, it, vi } from 'vitest';

import { context, setUpTestServer } from '../../../test/server';
import { createCompiledQuery } from './compiledQuery';
import { runTransaction } from './transaction';

setUpTestServer();

it('binds the values of each call, beside the constant parameters', async () => {
  const queryText = createCompiledQuery<{ suffix: string }, { text: string }>(
    (_context, createPlaceholder) =>
      sql`select ${'prefix-'} || ${createPlaceholder('suffix')} as text`,
  );
  await queryText(context, { suffix: 'first' });

  expect(await queryText(context, { suffix: 'second' })).toEqual([{ text: 'prefix-second' }]);
});

it('builds the query once', async () => {
  const buildQuery = vi.fn(() => sql`select 1`);
  const queryConstant = createCompiledQuery(buildQuery);

  await queryConstant(context, {});
  await queryConstant(context, {});

  expect(buildQuery).toHaveBeenCalledOnce();
});

it('runs in the transaction of the call', async () => {
  const queryTimeZone = createCompiledQuery(() => sql`select current_setting('timezone') as name`);
  await queryTimeZone(context, {});

  const rows = await runTransaction(context, async transaction => {
    await sql`set local timezone = 'Asia/Tokyo'`.execute(transaction.database);
    return queryTimeZone(transaction, {});
  });

  expect(rows).toEqual([{ name: 'Asia/Tokyo' }]);
});
