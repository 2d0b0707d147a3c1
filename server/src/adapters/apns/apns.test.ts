// The delivery jobs and the real adapter, against a local HTTP/2 server.
import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type Http2Session } from 'node:http2';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

import { jwtVerify } from 'jose';
import { afterAll, beforeEach, expect, it } from 'vitest';

import {
  context,
  createTestUser,
  listMailsTo,
  notifyTestUser,
  registerTestDevice,
  runDueJobs,
  setUpTestServer,
} from '../../../../test/server';
import { createLogger } from '../../logger';
import { ApnsPushSender } from './ApnsPushSender';

setUpTestServer({ environment: { LOG_LEVEL: 'silent' } });

const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const sessions: Http2Session[] = [];
let requests = [];
/** Consumed one for each request. When it is empty, the server answers 200. */
let responses = [];
let user, device;

const apnsServer = createServer(async (request, response) => {
  const { session } = request.stream;
  requests.push({ headers: request.headers, payload: await json(request), session });
  const { status, dropsConnection, ...body } = responses.shift() ?? { status: 200 };
  if (dropsConnection) {
    session.destroy();
  } else {
    response.writeHead(status).end(status === 200 ? '' : JSON.stringify(body));
  }
}).on('session', session => sessions.push(session));
await once(apnsServer.listen(0, '127.0.0.1'), 'listening');
const { port } = apnsServer.address() as AddressInfo;
const origin = `http://127.0.0.1:${port}`;

async function stopApnsServer() {
  sessions.forEach(session => session.destroy());
  await once(apnsServer.close(), 'close');
}

afterAll(stopApnsServer);

beforeEach(async () => {
  const pushSender = new ApnsPushSender({
    teamId: 'TEAM',
    keyId: 'KEY',
    privateKey,
    topic: 'app.sidefoot',
    origins: { production: origin, sandbox: origin },
    timeoutMs: 5000,
    clock: context.clock,
    logger: createLogger('silent'),
  });
  Object.assign(context, { pushSender });
  await context.database.deleteFrom('deviceTokens').execute();
  requests = [];
  responses = [];
  user = await createTestUser();
  device = await registerTestDevice(user.id, 'ios');
});

async function deliverNotification() {
  await notifyTestUser(user.id, { type: 'player_promoted', title: 'Title', body: ['Body'] });
  await runDueJobs();
}

async function countRequestsAfter(seconds: number) {
  context.clock.advanceTime({ seconds });
  await runDueJobs();
  return requests.length;
}

it('sends the documented request', async () => {
  await deliverNotification();

  expect(requests[0].headers).toMatchObject({
    ':method': 'POST',
    ':path': `/3/device/${device.token}`,
    'apns-topic': 'app.sidefoot',
    'apns-push-type': 'alert',
    'apns-priority': '10',
  });
  expect(requests[0].payload).toMatchObject({
    aps: { alert: { title: 'Title', body: 'Body' } },
    path: '/notifications',
  });
});

it('signs the provider token with ES256', async () => {
  await deliverNotification();

  const jwt = requests[0].headers.authorization.replace('bearer ', '');
  expect(await jwtVerify(jwt, publicKey)).toMatchObject({
    protectedHeader: { alg: 'ES256', kid: 'KEY' },
    payload: { iss: 'TEAM', iat: context.clock.now().getTime() / 1000 },
  });
});

it.each([
  [19, 1],
  [59, 2],
])('after %i minutes has used %i provider tokens', async (minutes, expectedCount) => {
  await deliverNotification();
  context.clock.advanceTime({ minutes });
  await deliverNotification();

  expect(new Set(requests.map(request => request.headers.authorization)).size).toBe(expectedCount);
});

it('retries once with a new provider token after 403 ExpiredProviderToken', async () => {
  responses = Array(3).fill({ status: 403, reason: 'ExpiredProviderToken' });

  await deliverNotification();

  expect(await countRequestsAfter(3600)).toBe(2);
  expect(requests[1].headers.authorization).not.toBe(requests[0].headers.authorization);
});

it('reuses one connection until GOAWAY', async () => {
  await deliverNotification();
  await deliverNotification();
  await new Promise(resolve => requests[0].session.close(resolve));
  await deliverNotification();

  expect(requests.map(({ session }) => session === requests[0].session)).toEqual([
    true,
    true,
    false,
  ]);
});

it.each([
  [410, 'Unregistered'],
  [410, 'ExpiredToken'],
  [400, 'BadDeviceToken'],
  [400, 'DeviceTokenNotForTopic'],
])('stops using the token after %i %s', async (status, reason) => {
  responses = [{ status, reason }];

  await deliverNotification();
  await deliverNotification();

  expect(await countRequestsAfter(3600)).toBe(1);
});

it('keeps a token that was registered after the timestamp of a 410', async () => {
  responses = [
    { status: 410, reason: 'Unregistered', timestamp: context.clock.now().getTime() - 1 },
  ];

  await deliverNotification();
  await deliverNotification();

  expect(requests).toHaveLength(2);
});

it.each([
  [403, 'InvalidProviderToken'],
  [404, 'BadPath'],
  [405, 'MethodNotAllowed'],
  [413, 'PayloadTooLarge'],
])('does not retry after %i %s', async (status, reason) => {
  responses = [{ status, reason }];

  await deliverNotification();

  expect(await countRequestsAfter(3600)).toBe(1);
});

it('doubles the delay after each 429', async () => {
  responses = Array(2).fill({ status: 429, reason: 'TooManyRequests' });

  await deliverNotification();

  expect(await countRequestsAfter(10)).toBe(2);
  expect(await countRequestsAfter(19)).toBe(2);
  expect(await countRequestsAfter(1)).toBe(3);
});

it.each([500, 503])('retries 15 minutes after %i', async status => {
  responses = [{ status }];

  await deliverNotification();

  expect(await countRequestsAfter(899)).toBe(1);
  expect(await countRequestsAfter(1)).toBe(2);
});

it('retries after a dropped connection', async () => {
  responses = [{ dropsConnection: true }];

  await deliverNotification();

  expect(await countRequestsAfter(10)).toBe(2);
});

it('delivers a push once when APNs returns after refusing connections', async () => {
  await stopApnsServer();
  await deliverNotification();
  expect(await countRequestsAfter(10)).toBe(0);

  await once(apnsServer.listen(port, '127.0.0.1'), 'listening');

  expect(await countRequestsAfter(20)).toBe(1);
  expect(await countRequestsAfter(3600)).toBe(1);
});

it('emails an urgent notification that APNs did not accept', async () => {
  responses = [{ status: 503 }];

  await deliverNotification();

  expect(listMailsTo(user.email)).toHaveLength(1);
});
