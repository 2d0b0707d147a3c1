import { beforeEach, expect, it } from 'vitest';

import {
  context,
  createTestBlock,
  createTestUser,
  listTestNotifications,
  notifyTestUser,
  sendRequest,
  setUpTestServer,
} from '../../../../test/server';
import { connectUser } from '../../../../test/server/TestSocket';
import { updateUser } from '../users/repository';
import { deleteExpiredNotifications } from './jobs';

setUpTestServer();

let user;
beforeEach(async () => {
  user = await createTestUser();
});

async function getUnreadCount() {
  return (await sendRequest('GET /notifications/badge', { user })).body.unreadCount;
}

it('pages from the newest notification to the oldest', async () => {
  await notifyTestUser(user.id, { title: 'Older' });
  await notifyTestUser(user.id, { title: 'Newer' });

  const { body: first } = await sendRequest('GET /notifications?limit=1', { user });
  const { body: second } = await sendRequest(`GET /notifications?cursor=${first.nextCursor}`, {
    user,
  });

  expect([...first.items, ...second.items]).toMatchObject([{ title: 'Newer' }, { title: 'Older' }]);
});

it('keeps a notification unread that is newer than newestNotificationId', async () => {
  await notifyTestUser(user.id);
  await notifyTestUser(user.id);
  const [{ id }] = await listTestNotifications(user.id);
  await notifyTestUser(user.id);

  await sendRequest('POST /notifications/read', { user, body: { newestNotificationId: id } });

  expect(await getUnreadCount()).toBe(1);
});

it('omits a stored notification from the list and the badge after a block with its actor', async () => {
  const actor = await createTestUser();
  await notifyTestUser(user.id, { actorId: actor.id });
  await notifyTestUser(user.id, { title: 'Without an actor' });

  await createTestBlock(actor.id, user.id);

  expect(await listTestNotifications(user.id)).toMatchObject([{ title: 'Without an actor' }]);
  expect(await getUnreadCount()).toBe(1);
});

it('stops naming an actor whose displayName was erased', async () => {
  const actor = await createTestUser();
  await notifyTestUser(user.id, { actorId: actor.id, body: [{ type: 'actorName' }] });

  await updateUser(context, actor.id, { displayName: null, status: 'deleted' });

  expect(await listTestNotifications(user.id)).toMatchObject([{ body: 'Deleted player' }]);
});

it('formats a time for a 24-hour clock', async () => {
  await notifyTestUser(user.id, { body: [{ type: 'localTime', value: '2027-01-08T18:30' }] });

  const { body } = await sendRequest('GET /notifications?uses24HourClock=true', { user });

  expect(body.items).toMatchObject([{ body: 'Fri, Jan 8 at 18:30' }]);
});

it('sends notification.new to the recipient', async () => {
  const socket = await connectUser(user);

  await notifyTestUser(user.id);

  const [{ id }] = await listTestNotifications(user.id);
  expect(await socket.waitForPayload('notification.new')).toEqual({ notificationId: id });
});

it('deletes only the notifications that are older than 90 days', async () => {
  await notifyTestUser(user.id, { title: '91 days old' });
  context.clock.advanceTime({ days: 2 });
  await notifyTestUser(user.id, { title: '89 days old' });
  context.clock.advanceTime({ days: 89 });

  await deleteExpiredNotifications(context);

  expect(await listTestNotifications(user.id)).toMatchObject([{ title: '89 days old' }]);
});
