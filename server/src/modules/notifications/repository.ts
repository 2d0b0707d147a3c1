import type { NotificationType } from '@sidefoot/api-contract';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';

import type { DatabaseContext } from '../../context';
import type { DB } from '../../database/schema';
import type { PageRequest } from '../../http/paging';
import { hasNoBlockBetween } from '../blocks/blockRule';
import type { BodyPart, NotificationContent } from './content';

export interface NewNotification extends NotificationContent {
  type: NotificationType;
  /** A user is notified at most once for each key, so that a job can be retried. */
  uniqueKey?: string;
}

export interface NotificationRow extends NotificationContent {
  id: string;
  sequenceNumber: number;
  userId: string;
  type: NotificationType;
  actorName: string | null;
  isRead: boolean;
  createdAt: Date;
}

export const notificationCursorSchema = z.object({ sequenceNumber: z.int() });
type NotificationCursor = z.infer<typeof notificationCursorSchema>;

/** A literal, not a parameter, so that a prepared statement can use the partial index. */
const IS_UNREAD = sql<boolean>`not is_read`;

/** For a table with an actor_id column. */
export function isActorVisibleTo(userId: string): RawBuilder<boolean> {
  return sql<boolean>`(actor_id is null or ${hasNoBlockBetween(userId, sql.ref('actorId'))})`;
}

/** Skips inactive users, users who have a block with the actor, and those who already have the uniqueKey. */
export async function insertNotifications(
  { database }: DatabaseContext,
  userIds: string[],
  { type, title, body, path, actorId, uniqueKey }: NewNotification,
  createdAt: Date,
): Promise<{ id: string; userId: string }[]> {
  const hasNoBlock = actorId ? hasNoBlockBetween(actorId, sql.ref('users.id')) : sql`true`;
  const { rows } = await sql<{ id: string; userId: string }>`
    insert into notifications (user_id, type, title, body, path, actor_id, unique_key, created_at)
    select id, ${type}, ${title}, ${JSON.stringify(body)}, ${path},
      ${actorId ?? null}, ${uniqueKey ?? null}, ${createdAt}
    from users where id = any(${userIds}) and status = 'active' and ${hasNoBlock}
    order by id
    on conflict do nothing
    returning id, user_id`.execute(database);
  return rows;
}

function selectNotifications({
  database,
}: DatabaseContext): SelectQueryBuilder<DB, 'notifications', NotificationRow> {
  return database
    .selectFrom('notifications')
    .select(['id', 'sequenceNumber', 'userId', 'title', 'path', 'actorId', 'isRead', 'createdAt'])
    .select([
      sql<NotificationType>`type`.as('type'),
      sql<BodyPart[]>`body`.as('body'),
      sql<string | null>`(select display_name from users where users.id = actor_id)`.as(
        'actorName',
      ),
    ]);
}

export function findNotification(
  context: DatabaseContext,
  notificationId: string,
): Promise<NotificationRow | undefined> {
  return selectNotifications(context).where('id', '=', notificationId).executeTakeFirst();
}

/** Newest first. */
export function findNotificationsOfUser(
  context: DatabaseContext,
  userId: string,
  { after, rowLimit }: PageRequest<NotificationCursor>,
): Promise<NotificationRow[]> {
  return selectNotifications(context)
    .where('userId', '=', userId)
    .where('sequenceNumber', '<', after?.sequenceNumber ?? Number.MAX_SAFE_INTEGER)
    .where(isActorVisibleTo(userId))
    .orderBy('sequenceNumber', 'desc')
    .limit(rowLimit)
    .execute();
}

export async function countUnreadNotifications(
  { database }: DatabaseContext,
  userId: string,
  maxCount: number,
): Promise<number> {
  const rows = await database
    .selectFrom('notifications')
    .select('sequenceNumber')
    .where('userId', '=', userId)
    .where(IS_UNREAD)
    .where(isActorVisibleTo(userId))
    .limit(maxCount)
    .execute();
  return rows.length;
}

export async function markNotificationsRead(
  { database }: DatabaseContext,
  userId: string,
  newestNotificationId: string,
): Promise<void> {
  const newestSequenceNumber = database
    .selectFrom('notifications')
    .select('sequenceNumber')
    .where('id', '=', newestNotificationId)
    .where('userId', '=', userId);
  await database
    .updateTable('notifications')
    .set({ isRead: true })
    .where('userId', '=', userId)
    .where(IS_UNREAD)
    .where('sequenceNumber', '<=', newestSequenceNumber)
    .execute();
}

export async function deleteNotificationsOfUser(
  { database }: DatabaseContext,
  userId: string,
): Promise<void> {
  await database.deleteFrom('notifications').where('userId', '=', userId).execute();
}

export async function deleteNotificationsCreatedBefore(
  { database }: DatabaseContext,
  time: Date,
): Promise<void> {
  await database.deleteFrom('notifications').where('createdAt', '<', time).execute();
}
