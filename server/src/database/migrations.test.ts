import { randomUUID } from 'node:crypto';

import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createTemporaryDatabase, dropDatabase } from '../../../dev/server/databaseAdmin';
import { createLogger } from '../logger';
import { connectDatabase } from './connection';
import { applyMigrations, createMigrator } from './migrator';

/** Creates a database whose last applied migration is migrationName. */
async function createOutdatedDatabase(migrationName: string) {
  const databaseUrl = await createTemporaryDatabase('test');
  const database = await connectDatabase(databaseUrl, createLogger('silent'));
  onTestFinished(async () => {
    await database.destroy();
    await dropDatabase(databaseUrl);
  });
  await migrateJobQueue({ connectionString: databaseUrl });
  await createMigrator({ database }).migrateTo(migrationName);
  return { database, upgradeDatabase: () => applyMigrations({ database }, databaseUrl) };
}

describe('0013_unpushed_messages', () => {
  it('keeps the messages after last_pushed_sequence_number due for a push', async () => {
    const { database, upgradeDatabase } = await createOutdatedDatabase('0012_identities');
    const [userId, conversationId] = [sql.lit(randomUUID()), sql.lit(randomUUID())];
    await sql`
      insert into users (id, email, birth_date, created_at)
      values (${userId}, 'player@sidefoot.example', '1990-06-15', now());
      insert into conversations (id, type, last_sequence_number, last_pushed_sequence_number, created_at)
      values (${conversationId}, 'group', 3, 2, now());
      insert into messages (conversation_id, sequence_number, author_id, client_message_id, body, created_at)
      select ${conversationId}, generate_series(1, 3), ${userId}, gen_random_uuid(), 'Hello', now()
    `.execute(database);

    await upgradeDatabase();

    const { rows } = await sql`
      select sequence_number from unpushed_messages join messages on id = message_id
    `.execute(database);
    expect(rows).toEqual([{ sequenceNumber: 3 }]);
  });

  it('removes only the pushUnreadMessages jobs', async () => {
    const { database, upgradeDatabase } = await createOutdatedDatabase('0012_identities');
    await sql`
      select graphile_worker.add_job('pushUnreadMessages'), graphile_worker.add_job('sendMatchReminder')
    `.execute(database);

    await upgradeDatabase();

    const { rows } = await sql`select task_identifier from graphile_worker.jobs`.execute(database);
    expect(rows).toEqual([{ taskIdentifier: 'sendMatchReminder' }]);
  });
});
