import type { PushMessage } from '@sidefoot/api-contract';
import { sql } from 'kysely';

import type { DatabaseContext } from '../../context';
import { isActorVisibleTo } from './repository';

interface QueuedPush extends PushMessage {
  sessionId: string;
  actorId: string | null;
  createdAt: Date;
}

/** Replaces a queued message with the same id. Stores nothing when the device was unregistered. */
export async function upsertQueuedPush(
  { database }: DatabaseContext,
  { sessionId, id, title, body, path, actorId, createdAt }: QueuedPush,
): Promise<void> {
  await sql`
    insert into queued_pushes (session_id, message_id, title, body, path, actor_id, created_at)
    select session_id, ${id}, ${title}, ${body}, ${path}, ${actorId}, ${createdAt}
    from device_tokens where session_id = ${sessionId} for key share
    on conflict (session_id, message_id) do update
    set title = excluded.title, body = excluded.body, path = excluded.path,
      actor_id = excluded.actor_id, created_at = excluded.created_at`.execute(database);
}

/** Empties the device's queue, and returns its newest messages, oldest first. */
export async function dequeuePushes(
  { database }: DatabaseContext,
  { userId, sessionId }: { userId: string; sessionId: string },
  maxCount: number,
): Promise<PushMessage[]> {
  const { rows } = await sql<PushMessage>`
    with dequeued as (delete from queued_pushes where session_id = ${sessionId} returning *)
    select message_id as id, title, body, path from dequeued
    where ${isActorVisibleTo(userId)}
    order by created_at desc limit ${maxCount}`.execute(database);
  return rows.reverse();
}

export async function deletePushesQueuedBefore(
  { database }: DatabaseContext,
  time: Date,
): Promise<void> {
  await database.deleteFrom('queuedPushes').where('createdAt', '<', time).execute();
}

export async function deleteQueuedPushes(
  { database }: DatabaseContext,
  sessionId: string,
): Promise<void> {
  await database.deleteFrom('queuedPushes').where('sessionId', '=', sessionId).execute();
}

export async function deletePushesOfActor(
  { database }: DatabaseContext,
  filter: { actorId: string; messageId?: string },
): Promise<void> {
  await database
    .deleteFrom('queuedPushes')
    .where(eb => eb.and(filter))
    .execute();
}
