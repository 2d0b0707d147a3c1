import { waitFor } from '@testing-library/react-native';
import fc from 'fast-check';

import { createTestDevice } from '../../../test/app/testDevice';
import { FakeSocketServer } from '../../../test/FakeSocketServer';
import { NetworkError } from '../api/errors';
import { createAppServices } from '../appServices';
import { getReconnectDelayMs } from './RealtimeClient';

const TOPIC = { type: 'match', id: 'match-1' } as const;
const waitUntil = (assertion: () => void) => waitFor(assertion, { timeout: 15_000 });

let socketServer: FakeSocketServer;
let disconnect = () => {};

beforeEach(() => {
  socketServer = new FakeSocketServer();
});

afterEach(async () => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  disconnect();
  await socketServer.stopServer();
});

async function connectClient(accessToken = 'valid-token') {
  const { realtime, sessionStore } = createAppServices({
    ...createTestDevice(),
    apiUrl: await socketServer.getUrl(),
  });
  await sessionStore.saveSession({ userId: 'user-1', accessToken, refreshToken: 'refresh-token' });
  const onConnected = jest.fn();
  disconnect = realtime.connect({ onConnected, onEvent: () => {} });
  await waitUntil(() => realtime.sendRequest('session.ping', {}));
  return { realtime, onConnected };
}

it('reconnects after the connection drops', async () => {
  const { onConnected } = await connectClient();

  socketServer.dropConnections();

  await waitUntil(() => expect(onConnected).toHaveBeenCalledTimes(2));
});

it('repeats its subscriptions on a new connection', async () => {
  const { realtime } = await connectClient();
  realtime.subscribeToTopic(TOPIC);
  await realtime.sendRequest('session.ping', {});

  socketServer.dropConnections();

  await waitUntil(() =>
    expect(socketServer.listPayloads('topic.subscribe')).toEqual([TOPIC, TOPIC]),
  );
});

it('stays subscribed while a topic has another subscriber', async () => {
  const { realtime } = await connectClient();
  realtime.subscribeToTopic(TOPIC);
  const unsubscribe = realtime.subscribeToTopic(TOPIC);

  unsubscribe();
  await realtime.sendRequest('session.ping', {});

  expect(socketServer.listPayloads('topic.unsubscribe')).toEqual([]);
});

it('refreshes an expired access token and authenticates again', async () => {
  jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue(Response.json({ accessToken: 'valid-token', refreshToken: 'next' }));

  await connectClient('expired-token');

  expect(socketServer.listPayloads('session.authenticate')).toEqual([
    { accessToken: 'expired-token' },
    { accessToken: 'valid-token' },
  ]);
});

it('rejects a request that gets no response in 10 seconds', async () => {
  const { realtime } = await connectClient();
  socketServer.isAnswering = false;
  jest.useFakeTimers();

  const response = realtime.sendRequest('session.ping', {});
  jest.advanceTimersByTime(10_000);

  await expect(response).rejects.toThrow(NetworkError);
});

it('closes the socket and rejects requests after disconnecting', async () => {
  const { realtime } = await connectClient();

  disconnect();

  await expect(realtime.sendRequest('session.ping', {})).rejects.toThrow(NetworkError);
  await waitUntil(() => expect(socketServer.connectionCount).toBe(0));
});

it('waits between half of and the whole doubled delay, up to 15 seconds', () => {
  fc.assert(
    fc.property(fc.nat(2000), failureCount => {
      const ratio = getReconnectDelayMs(failureCount) / Math.min(15_000, 500 * 2 ** failureCount);

      expect(ratio).toBeGreaterThanOrEqual(0.5);
      expect(ratio).toBeLessThanOrEqual(1);
    }),
  );
});
