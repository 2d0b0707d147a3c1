import { randomUUID } from 'node:crypto';

import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createTemporaryDatabase, dropDatabase } from '../../../dev/server/databaseAdmin';
import { CITY_IDS } from '../../../test/cityIds';
import { TEST_CITIES } from '../../../test/server/testCities';
import { createLogger } from '../logger';
import { importCities } from '../modules/cities/importCities';
import { findCandidatesByTerm } from '../modules/cities/searchRepository';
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

describe('0014_city_areas', () => {
  /** Runs the steps of db:migrate on a database that has London, with a user, a venue and a match. */
  async function createUpgradedDatabase() {
    const { database, upgradeDatabase } = await createOutdatedDatabase('0013_unpushed_messages');
    const cityId = sql.lit(CITY_IDS.london);
    await sql`
      insert into cities (id, name, region, country, lat, lon, grid_cell, area_cells, lat_span, lon_span,
                          time_zone, population, feature_code, search_name, qualifiers)
      values (${cityId}, 'London', 'England', 'United Kingdom', 0, 0, 0, '{}', 0, 0,
              'Europe/London', 8900000, 'PPLC', 'london', '{}');
      insert into city_terms values ('london', ${cityId}, false, 8900000);
      insert into city_prefixes values ('lon', 'london', ${cityId}, false);
      insert into users (email, birth_date, city_id, created_at)
      values ('player@sidefoot.example', '1990-06-15', ${cityId}, now());
      insert into venues (name, address, search_name, search_address, lat, lon, grid_cell, has_pin, city_id, time_zone)
      values ('Hackney Marshes', '', '', '', 0, 0, 0, false, ${cityId}, 'Europe/London');
      insert into matches (organizer_id, venue_id, title, start_utc, start_local, utc_offset_minutes,
                           duration_min, capacity, skill_level, auto_confirm, lat, lon, grid_cell, created_at)
      select users.id, venues.id, 'Sunday match', now(), '', 0, 60, 10, 3, true, 0, 0, 0, now()
      from users, venues
    `.execute(database);
    await upgradeDatabase();
    await importCities(
      { database },
      async () => TEST_CITIES,
      () => {},
    );
    return database;
  }

  it('keeps the users, venues and matches of an existing city', async () => {
    const database = await createUpgradedDatabase();

    const { rows } = await sql`
      select title, users.city_id as user_city_id, venues.city_id as venue_city_id
      from matches join users on users.id = organizer_id join venues on venues.id = venue_id
    `.execute(database);
    expect(rows).toEqual([
      { title: 'Sunday match', userCityId: CITY_IDS.london, venueCityId: CITY_IDS.london },
    ]);
  });

  it('replaces the search data of an existing city', async () => {
    const database = await createUpgradedDatabase();

    const lookup = { wholeTerms: ['london'], prefixes: [], areaTerm: 'england' };
    expect(await findCandidatesByTerm({ database }, lookup)).toMatchObject([
      { cityId: CITY_IDS.london, term: 'london', searchCounty: 'greater london' },
      { cityId: CITY_IDS.london, term: 'england' },
    ]);
  });
});
