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
  ['hanoi', 'Hanoi', 'Hanoi'],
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
