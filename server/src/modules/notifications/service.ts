import {
  MAX_EXACT_NOTIFICATION_COUNT,
  type Notification,
  type NotificationBadge,
  type NotificationsQuery,
  type Page,
} from '@sidefoot/api-contract';

import type { ServiceContext } from '../../context';
import { enqueueJobs } from '../../database/jobQueue';
import type { TransactionContext } from '../../database/transaction';
import { createPage, parsePageRequest } from '../../http/paging';
import { renderBody } from './content';
import {
  countUnreadNotifications,
  findNotificationsOfUser,
  insertNotifications,
  notificationCursorSchema,
  type NewNotification,
} from './repository';

export type { BodyPart } from './content';
export { getNotificationPrefs, saveNotificationPrefs } from './prefsRepository';
export { pushToUsers, withdrawPushes } from './push';
export { markNotificationsRead, type NewNotification } from './repository';

/** Stores a notification for each user and enqueues its delivery. A rollback discards both. */
export async function notifyUsers(
  transaction: TransactionContext,
  userIds: string[],
  notification: NewNotification,
): Promise<void> {
  const now = transaction.clock.now();
  const rows = await insertNotifications(transaction, userIds, notification, now);
  await enqueueJobs(
    transaction,
    'deliverNotification',
    rows.map(row => ({ notificationId: row.id })),
  );
  for (const { id, userId } of rows) {
    transaction.publishEvent({ type: 'notification.new', userId, notificationId: id });
  }
}

export async function listNotifications(
  context: ServiceContext,
  userId: string,
  { uses24HourClock, ...pageQuery }: NotificationsQuery,
): Promise<Page<Notification>> {
  const pageRequest = parsePageRequest(notificationCursorSchema, pageQuery);
  return createPage(await findNotificationsOfUser(context, userId, pageRequest), pageRequest, {
    toItem: ({ id, type, title, body, path, actorName, isRead, createdAt }) => ({
      id,
      type,
      title,
      body: renderBody(body, { actorName, uses24HourClock }),
      path,
      isRead,
      createdAt: createdAt.toISOString(),
    }),
    toCursor: ({ sequenceNumber }) => ({ sequenceNumber }),
  });
}

export async function getNotificationBadge(
  context: ServiceContext,
  userId: string,
): Promise<NotificationBadge> {
  const maxCount = MAX_EXACT_NOTIFICATION_COUNT + 1;
  return { unreadCount: await countUnreadNotifications(context, userId, maxCount) };
}
