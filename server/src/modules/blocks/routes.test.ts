import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import {
  createTestBlock,
  createTestUser,
  createTestUsers,
  sendRequest,
  setUpTestServer,
} from '../../../../test/server';
import { connectUser } from '../../../../test/server/TestSocket';

setUpTestServer();

it('lists a player once after a repeated block', async () => {
  const [user, other] = await createTestUsers(2);

  await sendRequest(`PUT /blocks/${other.id}`, { user });
  await sendRequest(`PUT /blocks/${other.id}`, { user });

  expect((await sendRequest('GET /blocks', { user })).body.items).toMatchObject([
    { userId: other.id },
  ]);
});

it('pages blocks that have the same createdAt', async () => {
  const [user, ...others] = await createTestUsers(3);
  await Promise.all(others.map(other => createTestBlock(user.id, other.id)));

  const { body: firstPage } = await sendRequest('GET /blocks?limit=1', { user });
  const { body: secondPage } = await sendRequest(`GET /blocks?cursor=${firstPage.nextCursor}`, {
    user,
  });

  expect([...firstPage.items, ...secondPage.items].map(item => item.userId).sort()).toEqual(
    others.map(other => other.id).sort(),
  );
});

it('allows a direct conversation again after an unblock', async () => {
  const [user, other] = await createTestUsers(2);
  await createTestBlock(user.id, other.id);

  await sendRequest(`DELETE /blocks/${other.id}`, { user });

  expect(
    (await sendRequest('POST /conversations/direct', { user, body: { userId: other.id } })).status,
  ).toBe(200);
});

it('does not let the blocked user remove the block', async () => {
  const [blocker, blocked] = await createTestUsers(2);
  await createTestBlock(blocker.id, blocked.id);

  await sendRequest(`DELETE /blocks/${blocker.id}`, { user: blocked });

  expect((await sendRequest('GET /blocks', { user: blocker })).body.items).toHaveLength(1);
});

it('sends block.changed to the blocker only', async () => {
  const [blocker, blocked] = await createTestUsers(2);
  const blockerSocket = await connectUser(blocker);
  const blockedSocket = await connectUser(blocked);

  await createTestBlock(blocker.id, blocked.id);

  await blockerSocket.waitForPayload('block.changed');
  await blockedSocket.sendRequest('session.ping');
  expect(blockedSocket.listPayloads('block.changed')).toEqual([]);
});

it('returns 400 for a block of the requesting user', async () => {
  const user = await createTestUser();

  expect((await sendRequest(`PUT /blocks/${user.id}`, { user })).status).toBe(400);
});

it('returns 404 for an unknown userId', async () => {
  expect(
    (await sendRequest(`PUT /blocks/${randomUUID()}`, { user: await createTestUser() })).status,
  ).toBe(404);
});
