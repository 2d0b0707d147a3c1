import { expect, it } from 'vitest';

import {
  addTestFavorite,
  context,
  createPaidTestUser,
  createTestBlock,
  createTestMatch,
  sendRequest,
  sendStoreEvent,
  setUpTestServer,
} from '../../../../test/server';

setUpTestServer();

async function createFavoriteWithMatch(fields = {}) {
  const user = await createPaidTestUser();
  const match = await createTestMatch({ organizerId: (await createPaidTestUser()).id, ...fields });
  await addTestFavorite(user.id, match.venueId);
  return { user, match };
}

async function listFavorites(user) {
  return (await sendRequest('GET /favorite-venues', { user })).body.items;
}

it('lists the next 3 matches that have not started', async () => {
  const { user, match } = await createFavoriteWithMatch({
    startLocal: '2027-01-08T18:30',
    repeatWeeks: 5,
  });
  context.clock.setTime(match.startUtc);

  const [{ nextMatches }] = await listFavorites(user);

  expect(nextMatches.map(({ startLocal }) => startLocal)).toEqual([
    '2027-01-15T18:30',
    '2027-01-22T18:30',
    '2027-01-29T18:30',
  ]);
});

it('omits the matches of an organizer who blocked the user', async () => {
  const { user, match } = await createFavoriteWithMatch();

  await createTestBlock(match.organizerId, user.id);

  expect(await listFavorites(user)).toMatchObject([{ nextMatches: [] }]);
});

it('omits the matches after expiry', async () => {
  const { user } = await createFavoriteWithMatch();

  await sendStoreEvent(user.id, 'expiry');

  expect(await listFavorites(user)).toMatchObject([{ nextMatches: [] }]);
});

it('stores a repeated favorite once', async () => {
  const { user, match } = await createFavoriteWithMatch();

  await addTestFavorite(user.id, match.venueId);

  expect(await listFavorites(user)).toHaveLength(1);
});

it('returns 404 for an unknown venue', async () => {
  const user = await createPaidTestUser();

  expect((await sendRequest(`PUT /favorite-venues/${user.id}`, { user })).status).toBe(404);
});
