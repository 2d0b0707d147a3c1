import { describe, expect, it } from 'vitest';

import {
  addTestFavorite,
  context,
  createMatchBody,
  createPaidTestUser,
  createSavedSearchBody,
  createTemplateBody,
  createTestMatch,
  createTestSavedSearch,
  createTestTemplate,
  createTestUser,
  createTestVenue,
  sendRequest,
  sendStoreEvent,
  setUpTestServer,
} from '../../../../test/server';

setUpTestServer();

const TOOL_REQUESTS = {
  'saving a search': user =>
    sendRequest('POST /saved-searches', { user, body: createSavedSearchBody() }),
  'adding a favorite': async user =>
    sendRequest(`PUT /favorite-venues/${(await createTestVenue()).id}`, { user }),
  'saving a template': async user =>
    sendRequest('POST /templates', { user, body: await createTemplateBody() }),
  'creating a series': async user =>
    sendRequest('POST /matches', { user, body: await createMatchBody({ repeatWeeks: 2 }) }),
  'taking attendance': async user => {
    const match = await createTestMatch({ organizerId: user.id });
    context.clock.setTime(match.startUtc);
    const changes = [{ userId: user.id, attendance: 'present' }];
    return sendRequest(`PATCH /matches/${match.id}/attendance`, { user, body: { changes } });
  },
  'reading insights': user => sendRequest('GET /insights', { user }),
};

describe.each(Object.entries(TOOL_REQUESTS))('%s', (_name, sendToolRequest) => {
  const rejection = { status: 402, body: { error: { code: 'paid_plan_required' } } };

  it('succeeds for a paid user', async () => {
    expect((await sendToolRequest(await createPaidTestUser())).status).toBeLessThan(300);
  });

  it('returns 402 paid_plan_required for a free user', async () => {
    expect(await sendToolRequest(await createTestUser())).toMatchObject(rejection);
  });

  it('returns 402 paid_plan_required for an expired user', async () => {
    const user = await createPaidTestUser();
    await sendStoreEvent(user.id, 'expiry');

    expect(await sendToolRequest(user)).toMatchObject(rejection);
  });
});

async function createTestFavorite(userId) {
  const venue = await createTestVenue();
  await addTestFavorite(userId, venue.id);
  return venue;
}

describe.each([
  {
    path: '/saved-searches',
    limit: 20,
    createItem: (userId, index = 0) => createTestSavedSearch(userId, { radiusKm: index + 1 }),
  },
  { path: '/templates', limit: 50, createItem: userId => createTestTemplate(userId) },
  { path: '/favorite-venues', limit: 100, createItem: createTestFavorite },
])('$path', ({ path, limit, createItem }) => {
  async function countItems(user) {
    return (await sendRequest(`GET ${path}`, { user })).body.items.length;
  }

  it('lists an item after expiry', async () => {
    const user = await createPaidTestUser();
    await createItem(user.id);

    await sendStoreEvent(user.id, 'expiry');

    expect(await countItems(user)).toBe(1);
  });

  it('deletes an item after expiry', async () => {
    const user = await createPaidTestUser();
    const item = await createItem(user.id);
    await sendStoreEvent(user.id, 'expiry');

    await sendRequest(`DELETE ${path}/${item.id}`, { user });

    expect(await countItems(user)).toBe(0);
  });

  it('neither lists nor deletes the item of another user', async () => {
    const [owner, otherUser] = [await createPaidTestUser(), await createPaidTestUser()];
    const item = await createItem(owner.id);

    await sendRequest(`DELETE ${path}/${item.id}`, { user: otherUser });

    expect([await countItems(owner), await countItems(otherUser)]).toEqual([1, 0]);
  });

  it(`stops at ${limit} items under parallel requests`, async () => {
    const user = await createPaidTestUser();
    for (let index = 0; index < limit - 1; index++) {
      await createItem(user.id, index);
    }

    await Promise.allSettled([0, 1, 2].map(index => createItem(user.id, limit + index)));

    expect(await countItems(user)).toBe(limit);
  });
});
