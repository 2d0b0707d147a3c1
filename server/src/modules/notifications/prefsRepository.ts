import { NOTIFICATION_CATEGORIES, type NotificationPrefs } from '@sidefoot/api-contract';

import type { DatabaseContext } from '../../context';

const DEFAULT_PREFS: NotificationPrefs = {
  matchUpdates: true,
  chat: true,
  alerts: true,
  groups: true,
};

export async function getNotificationPrefs(
  { database }: DatabaseContext,
  userId: string,
): Promise<NotificationPrefs> {
  const prefs = await database
    .selectFrom('notificationPrefs')
    .select(NOTIFICATION_CATEGORIES)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return prefs ?? DEFAULT_PREFS;
}

export function saveNotificationPrefs(
  { database }: DatabaseContext,
  userId: string,
  prefs: NotificationPrefs,
): Promise<NotificationPrefs> {
  return database
    .insertInto('notificationPrefs')
    .values({ userId, ...prefs })
    .onConflict(conflict => conflict.column('userId').doUpdateSet(prefs))
    .returning(NOTIFICATION_CATEGORIES)
    .executeTakeFirstOrThrow();
}

export async function deleteNotificationPrefs(
  { database }: DatabaseContext,
  userId: string,
): Promise<void> {
  await database.deleteFrom('notificationPrefs').where('userId', '=', userId).execute();
}
