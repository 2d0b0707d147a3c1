import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createTestMatch, sendRequest, setUpTestServer } from '../../../../test/server';
import { readGeoNamesCities } from './readGeoNamesCities';

setUpTestServer({ readCities: readGeoNamesCities });

const searchCities = (q: string) => sendRequest('GET /cities', { query: { q } });
const getFirstResult = async (q: string) => (await searchCities(q)).body.items[0];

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
  expect(await getFirstResult(query)).toMatchObject({ name, region });
});

describe('a district or suburb with its parent city', () => {
  it('ranks the district first', async () => {
    expect(await getFirstResult('hackney london')).toMatchObject({ name: 'Hackney' });
  });

  it('accepts the parent before the district', async () => {
    expect(await getFirstResult('london croydon')).toMatchObject({
      name: 'Croydon',
      region: 'England',
    });
  });

  it('accepts any term of the parent', async () => {
    expect(await getFirstResult('woodside nyc')).toMatchObject({
      name: 'Woodside',
      region: 'New York',
    });
  });

  it('accepts a qualifier after the parent', async () => {
    expect(await getFirstResult('Lincoln Park, Chicago, IL')).toMatchObject({
      name: 'Lincoln Park',
      region: 'Illinois',
    });
  });

  it('prefers a region to a parent of the same name', async () => {
    expect(await getFirstResult('newark new york')).toMatchObject({
      name: 'Newark',
      region: 'New York',
    });
  });

  it('does not treat a nearby city of similar population as a district', async () => {
    expect(await getFirstResult('minneapolis st paul')).toMatchObject({ name: 'Minneapolis' });
  });
});

describe('a town with its county', () => {
  it('ranks the town above larger cities of the same name', async () => {
    expect(await getFirstResult('richmond north yorkshire')).toMatchObject({
      name: 'Richmond',
      region: 'England',
    });
  });

  it('accepts part of the county name', async () => {
    expect(await getFirstResult('richmond yorks')).toMatchObject({
      name: 'Richmond',
      region: 'England',
    });
  });

  it('ignores a designator such as "Co."', async () => {
    expect(await getFirstResult('Cobh, Co. Cork')).toMatchObject({ name: 'Cobh' });
  });
});

describe('a region or country alone', () => {
  it('returns the largest cities of a region', async () => {
    expect((await searchCities('texas')).body.items.slice(0, 3)).toMatchObject([
      { name: 'Houston' },
      { name: 'San Antonio' },
      { name: 'Dallas' },
    ]);
  });

  it('ranks the largest city of a country first', async () => {
    expect(await getFirstResult('portugal')).toMatchObject({ name: 'Lisbon' });
  });

  it('accepts an alphabetic region code', async () => {
    expect(await getFirstResult('dc')).toMatchObject({
      name: 'Washington',
      region: 'District of Columbia',
    });
  });
});

describe('a compass direction before a name', () => {
  it('ranks the named city above a typo correction (East London)', async () => {
    expect(await getFirstResult('west london')).toMatchObject({
      name: 'London',
      region: 'England',
    });
  });

  it('prefers a city whose name includes the direction', async () => {
    expect(await getFirstResult('north sydney')).toMatchObject({ name: 'North Sydney' });
  });
});

it('corrects three edits in a text of 11 characters', async () => {
  expect(await getFirstResult('edinborough')).toMatchObject({
    name: 'Edinburgh',
    region: 'Scotland',
  });
});

it('finds an abbreviated name typed without spaces', async () => {
  expect(await getFirstResult('stjeandeluz')).toMatchObject({ name: 'Saint-Jean-de-Luz' });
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
