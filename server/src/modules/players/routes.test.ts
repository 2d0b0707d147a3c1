import { expect, it } from 'vitest';

import {
  createTestBlock,
  createTestUsers,
  sendRequest,
  setUpTestServer,
} from '../../../../test/server';

setUpTestServer();

it('returns only the public fields', async () => {
  const [user, player] = await createTestUsers(2);

  const { body } = await sendRequest(`GET /players/${player.id}`, { user });

  expect(Object.keys(body).join(' ')).toBe(
    'id displayName photoUrl position skillLevel city isBlocked',
  );
});

it('returns 404 to a user whom the player blocked', async () => {
  const [user, player] = await createTestUsers(2);
  await createTestBlock(player.id, user.id);

  expect((await sendRequest(`GET /players/${player.id}`, { user })).status).toBe(404);
});

it('sets isBlocked for the user who blocked the player', async () => {
  const [user, player] = await createTestUsers(2);
  await createTestBlock(user.id, player.id);

  expect((await sendRequest(`GET /players/${player.id}`, { user })).body.isBlocked).toBe(true);
});
