import { sql } from 'kysely';
import { expect, it } from 'vitest';

import {
  CITY_IDS,
  context,
  createTestUser,
  sendRequest,
  setUpTestServer,
} from '../../../../test/server';
import { TEST_CITIES } from '../../../../test/server/testCities';
import { createLogger } from '../../logger';

const [portland] = TEST_CITIES;
const district = {
  ...portland,
  id: '1',
  name: 'Pearl District',
  lat: 45.53,
  lon: -122.69,
  population: 9000,
  featureCode: 'PPLX',
};
const DEVICE_POSITION = { lat: 45.6171717, lon: -122.5939393 };
const DEVICE_POSITION_DIGITS = /6171717|5939393/;

let logOutput = '';
setUpTestServer({
  readCities: async () => [...TEST_CITIES, district],
  dependencies: { logger: createLogger('trace', { write: line => (logOutput += line) }) },
});

async function requestNearestCity(body) {
  return sendRequest('POST /cities/nearest', { user: await createTestUser(), body });
}

it('returns the enclosing city for a position in one of its districts', async () => {
  expect((await requestNearestCity({ lat: 45.53, lon: -122.69 })).body.id).toBe(
    CITY_IDS.portlandOregon,
  );
});

it('returns a suburb that the larger city does not cover', async () => {
  expect((await requestNearestCity({ lat: 45.49, lon: -122.8 })).body.id).toBe(CITY_IDS.beaverton);
});

it('returns the nearest city for a remote position', async () => {
  expect((await requestNearestCity({ lat: 42, lon: -123 })).body.id).toBe(CITY_IDS.salem);
});

it('returns 404 at the South Pole', async () => {
  expect((await requestNearestCity({ lat: -90, lon: 180 })).status).toBe(404);
});

it('writes the position to no table', async () => {
  await requestNearestCity(DEVICE_POSITION);

  const { rows } = await sql`
    select query_to_xml(format('table %I.%I', schemaname, tablename), false, false, '')::text
    from pg_tables where schemaname not in ('pg_catalog', 'information_schema')
  `.execute(context.database);
  expect(JSON.stringify(rows)).toContain('Pearl District');
  expect(JSON.stringify(rows)).not.toMatch(DEVICE_POSITION_DIGITS);
});

it('writes the position of an accepted or a rejected request to no log', async () => {
  await requestNearestCity(DEVICE_POSITION);
  await requestNearestCity({ ...DEVICE_POSITION, lon: 200.5939393 });

  expect(logOutput).toContain('/cities/nearest');
  expect(logOutput).not.toMatch(DEVICE_POSITION_DIGITS);
});
