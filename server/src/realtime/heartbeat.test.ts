import { once } from 'node:events';

import { expect, it, vi } from 'vitest';

import { context, createTestSession, createTestUser, setUpTestServer } from '../../../test/server';
import { connectUser, openSocket, type TestSocket } from '../../../test/server/TestSocket';

const HEARTBEAT_INTERVAL_MS = 30_000;

// Before the server starts, because that starts the heartbeat's timer.
vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
setUpTestServer();

async function advanceToNextPing(client: TestSocket) {
  const ping = once(client.socket, 'ping');
  vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
  await ping;
  // Frames arrive in order, so the server has read any pong before it answers this.
  await client.sendRequest('session.ping');
}

it('keeps a socket open that answers its pings', async () => {
  const client = await connectUser(await createTestUser());

  await advanceToNextPing(client);
  await advanceToNextPing(client);

  expect(client.socket.readyState).toBe(client.socket.OPEN);
});

it('terminates a socket that misses a ping', async () => {
  const client = await openSocket(undefined, { autoPong: false });
  await client.sendRequest(
    'session.authenticate',
    await createTestSession((await createTestUser()).id),
  );
  await advanceToNextPing(client);

  vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);

  expect(await client.closeCode).toBe(1006);
});

it('closes a socket whose session ended without an event', async () => {
  const user = await createTestUser();
  const client = await connectUser(user);
  await context.database.deleteFrom('sessions').where('userId', '=', user.id).execute();

  vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);

  expect(await client.closeCode).toBe(4401);
});
