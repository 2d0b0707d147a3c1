import { expect, it } from 'vitest';

import { CITY_IDS, createTestUser, sendRequest, setUpTestServer } from '../../../../test/server';

setUpTestServer();

async function putProfile(fields: object) {
  const body = {
    displayName: 'Ana',
    position: 'GK',
    skillLevel: 4,
    cityId: CITY_IDS.london,
    ...fields,
  };
  return sendRequest('PUT /me/profile', { user: await createTestUser(), body });
}

it('returns the user with the new profile and city', async () => {
  expect((await putProfile({})).body).toMatchObject({
    displayName: 'Ana',
    position: 'GK',
    skillLevel: 4,
    city: { name: 'London', country: 'United Kingdom' },
  });
});

it('ignores birthDate and planExpiresAt in the body', async () => {
  const response = await putProfile({
    birthDate: '2000-01-01',
    planExpiresAt: '2099-01-01T00:00:00Z',
  });

  expect(response.body).toMatchObject({ birthDate: '1990-06-15', plan: 'free' });
});

it.each([
  ['displayName', 'A'],
  ['displayName', 'x'.repeat(41)],
  ['position', 'STRIKER'],
  ['skillLevel', 6],
  ['cityId', '1'],
])('returns a field error when %s is %j', async (field, value) => {
  const response = await putProfile({ [field]: value });

  expect(Object.keys(response.body.error.fieldErrors)).toEqual([field]);
});
