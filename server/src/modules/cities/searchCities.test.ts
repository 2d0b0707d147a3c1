import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createTestMatch, sendRequest, setUpTestServer } from '../../../../test/server';
import { readGeoNamesCities } from './readGeoNamesCities';

setUpTestServer({ readCities: readGeoNamesCities });

const searchCities = (q: string) => sendRequest('GET /cities', { query: { q } });

it.each([
  ['portl', 'Portland', 'Oregon'],
  ['sao paulo', 'São Paulo', 'São Paulo'],
  ['München', 'Munich', 'Bavaria'],
  ['東京', 'Tokyo', 'Tokyo'],
  ['nyc', 'New York City', 'New York'],
  ['portland me', 'Portland', 'Maine'],
  ['london uk', 'London', 'England'],
  ['Paris, Texas', 'Paris', 'Texas'],
  ['barcelnoa', 'Barcelona', 'Catalonia'],
  ['LODZ', 'Łódź', 'Łódź Voivodeship'],
  ['Москва', 'Moscow', 'Moscow'],
  ['la', 'Los Angeles', 'California'],
  ['N.Y.C.', 'New York City', 'New York'],
  ['st. louis', 'St. Louis', 'Missouri'],
  ['saint louis', 'St. Louis', 'Missouri'],
  ['ft worth', 'Fort Worth', 'Texas'],
  ['london on', 'London', 'Ontario'],
  ['paris usa', 'Paris', 'Texas'],
  ['san fran ca', 'San Francisco', 'California'],
  ['portlnd maine', 'Portland', 'Maine'],
  ['portland miane', 'Portland', 'Maine'],
  ['amstred', 'Amsterdam', 'North Holland'],
  ['filadelphia', 'Philadelphia', 'Pennsylvania'],
  ['johanesbrug', 'Johannesburg', 'Gauteng'],
  ['hanoi', 'Hanoi', 'Hanoi'],
  ['maine portland', 'Portland', 'Maine'],
  ['south london', 'London', 'England'],
  ['downtown toronto', 'Toronto', 'Ontario'],
  ['dallas fort worth', 'Dallas', 'Texas'],
  ['nwe london', 'New London', 'Connecticut'],
  ['Springfield, IL 62701', 'Springfield', 'Illinois'],
  ['75011 Paris', 'Paris', 'Île-de-France'],
  ['birmingham america', 'Birmingham', 'Alabama'],
])('ranks first for %j: %s, %s', async (query, name, region) => {
  expect((await searchCities(query)).body.items[0]).toMatchObject({ name, region });
});

it('counts upcoming matches separately for cities of the same name', async () => {
  await createTestMatch();

  expect((await searchCities('portland')).body.items.slice(0, 2)).toMatchObject([
    { region: 'Oregon', upcomingMatchCount: 1 },
    { region: 'Maine', upcomingMatchCount: 0 },
  ]);
});

it.each(['', '   ', '⚽️', '%_\0'])('returns an empty list for %j', async query => {
  expect((await searchCities(query)).body).toEqual({ items: [] });
});

it('returns 400 for a query of 101 characters', async () => {
  expect((await searchCities('a'.repeat(101))).status).toBe(400);
});

it('answers 200 for any text', async () => {
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'binary', maxLength: 50 }), async query => {
      expect((await searchCities(query)).status).toBe(200);
    }),
  );
});
