import { beforeEach, expect, it } from 'vitest';

import {
  context,
  createTestBlock,
  createTestUser,
  listMailsTo,
  listTestNotifications,
  notifyTestUser,
  registerTestDevice,
  runDueJobs,
  sendRequest,
  setUpTestServer,
} from '../../../../test/server';
import { pushToUsers } from './push';

setUpTestServer();

const CHAT_PUSH = {
  category: 'chat' as const,
  collapseId: 'chat',
  title: 'Sam',
  body: ['Hi'],
  path: '/notifications',
};

let user;
beforeEach(async () => {
  user = await createTestUser();
});

async function deliverNotification(fields = {}) {
  await notifyTestUser(user.id, fields);
  await runDueJobs();
}

async function pollMessages({ headers }) {
  return (await sendRequest('POST /me/device/poll', { headers })).body.items;
}

it('sends no mail when APNs accepts an urgent notification', async () => {
  const { token } = await registerTestDevice(user.id, 'ios');

  await deliverNotification({ type: 'match_cancelled' });

  expect(context.pushSender.listMessages(token)).toHaveLength(1);
  expect(listMailsTo(user.email)).toEqual([]);
});

it.each(['match_cancelled', 'player_promoted', 'match_changed'])(
  'emails %s to an Android user',
  async type => {
    await registerTestDevice(user.id, 'android');

    await deliverNotification({ type, body: ['Urgent text'] });

    expect(listMailsTo(user.email)).toMatchObject([
      { text: expect.stringContaining('Urgent text') },
    ]);
  },
);

it('does not email a reminder', async () => {
  await deliverNotification({ type: 'match_reminder' });

  expect(listMailsTo(user.email)).toEqual([]);
});

it('stores but does not deliver a notification whose category is off', async () => {
  const { token } = await registerTestDevice(user.id, 'ios');
  const body = { matchUpdates: false, chat: true, alerts: true, groups: true };
  await sendRequest('PUT /me/notification-prefs', { user, body });

  await deliverNotification({ type: 'match_cancelled' });

  expect(await listTestNotifications(user.id)).toHaveLength(1);
  expect([...context.pushSender.listMessages(token), ...listMailsTo(user.email)]).toEqual([]);
});

it.each(
  Object.entries({
    'sign-out': ({ refreshToken }) =>
      sendRequest('POST /auth/sign-out', { body: { refreshToken } }),
    'unregistration without a session': ({ token }) =>
      sendRequest('POST /auth/unregister-device', { body: { token } }),
    'the expiry of the session': () => context.clock.advanceTime({ days: 91 }),
    'another account registers the token': async ({ token }) =>
      registerTestDevice((await createTestUser()).id, 'ios', token),
  }),
)('stops pushing to a device after %s', async (_description, endDelivery) => {
  const device = await registerTestDevice(user.id, 'ios');

  await endDelivery(device);
  await deliverNotification();

  expect(context.pushSender.listMessages(device.token)).toEqual([]);
});

it('returns a message to an Android poll once', async () => {
  const device = await registerTestDevice(user.id, 'android');

  await deliverNotification({ title: 'Queued' });

  expect(await pollMessages(device)).toMatchObject([{ title: 'Queued' }]);
  expect(await pollMessages(device)).toEqual([]);
});

it('replaces a queued push that has the same collapseId', async () => {
  const device = await registerTestDevice(user.id, 'android');

  await pushToUsers(context, [user.id], { ...CHAT_PUSH, body: ['First'] });
  await pushToUsers(context, [user.id], { ...CHAT_PUSH, body: ['Second'] });

  expect(await pollMessages(device)).toMatchObject([{ body: 'Second' }]);
});

it('withholds a push from a user who blocked its actor', async () => {
  const { token } = await registerTestDevice(user.id, 'ios');
  const actor = await createTestUser();
  await createTestBlock(user.id, actor.id);

  await pushToUsers(context, [user.id], { ...CHAT_PUSH, actorId: actor.id });

  expect(context.pushSender.listMessages(token)).toEqual([]);
});

it('truncates a body that would exceed the APNs payload limit', async () => {
  const { token } = await registerTestDevice(user.id, 'ios');

  await pushToUsers(context, [user.id], { ...CHAT_PUSH, body: ['😀'.repeat(2000)] });

  expect(context.pushSender.listMessages(token)[0].body).toBe(`${'😀'.repeat(399)}…`);
});
