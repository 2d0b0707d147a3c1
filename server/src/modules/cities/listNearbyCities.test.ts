import { beforeEach, expect, it } from 'vitest';

import {
  CITY_IDS,
  context,
  createTestMatch,
  createTestVenue,
  deleteAllMatches,
  sendRequest,
  setUpTestServer,
} from '../../../../test/server';

setUpTestServer();
beforeEach(deleteAllMatches);

async function createMatchIn(cityId: string) {
  return createTestMatch({ venueId: (await createTestVenue({ cityId })).id });
}

async function listNamesNearSalem() {
  const { body } = await sendRequest(`GET /cities/${CITY_IDS.salem}/nearby`);
  return body.items.map(city => city.name);
}

it('lists the nearest city with matches first', async () => {
  await createMatchIn(CITY_IDS.portlandOregon);
  await createMatchIn(CITY_IDS.beaverton);

  expect(await listNamesNearSalem()).toEqual(['Beaverton', 'Portland']);
});

it.each(['salem', 'newYork'])('omits %s, which is not another nearby city', async cityName => {
  await createMatchIn(CITY_IDS[cityName]);

  expect(await listNamesNearSalem()).toEqual([]);
});

it('omits a city whose matches have started', async () => {
  context.clock.setTime((await createMatchIn(CITY_IDS.beaverton)).startUtc);

  expect(await listNamesNearSalem()).toEqual([]);
});
