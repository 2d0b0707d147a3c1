import type { NotificationCategory } from '@sidefoot/api-contract';
import { sql, type Insertable, type Selectable } from 'kysely';

import type { DatabaseContext } from '../../context';
import type { DeviceTokens } from '../../database/schema';
import { hasNoBlockBetween } from '../blocks/blockRule';

export interface DeviceRow extends Selectable<DeviceTokens> {
  userId: string;
}

/** Serializes the registrations of one token until the transaction ends. */
export async function lockDeviceToken({ database }: DatabaseContext, token: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${token}, 0))`.execute(database);
}

/** Takes the token from any other session. Stores nothing when the session has ended. */
export async function replaceDeviceToken(
  { database }: DatabaseContext,
  device: Insertable<DeviceTokens>,
): Promise<void> {
  const session = await database
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', device.sessionId)
    .forKeyShare()
    .executeTakeFirst();
  if (!session) {
    return;
  }
  await database
    .deleteFrom('deviceTokens')
    .where('token', '=', device.token)
    .where('sessionId', '<>', device.sessionId)
    .execute();
  await database
    .insertInto('deviceTokens')
    .values(device)
    .onConflict(conflict => conflict.column('sessionId').doUpdateSet(device))
    .execute();
}

/** Keeps a token that was registered after invalidatedAt. */
export async function deleteDeviceToken(
  { database }: DatabaseContext,
  token: string,
  invalidatedAt: Date,
): Promise<void> {
  await database
    .deleteFrom('deviceTokens')
    .where('token', '=', token)
    .where('registeredAt', '<=', invalidatedAt)
    .execute();
}

/** Finds the signed-in devices of the active users who accept the category and have no block with the actor. */
export function findRecipientDevices(
  { database }: DatabaseContext,
  userIds: string[],
  { category, actorId }: { category: NotificationCategory; actorId?: string | null },
  now: Date,
): Promise<DeviceRow[]> {
  const query = database
    .selectFrom('deviceTokens')
    .innerJoin('sessions', 'sessions.id', 'deviceTokens.sessionId')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .leftJoin('notificationPrefs', 'notificationPrefs.userId', 'users.id')
    .selectAll('deviceTokens')
    .select('sessions.userId')
    .where(sql<boolean>`sessions.user_id = any(${userIds})`)
    .where('users.status', '=', 'active')
    .where(`notificationPrefs.${category}`, 'is not', false)
    .where(
      sql<boolean>`exists (
        select from session_tokens
        where session_id = sessions.id and kind = 'refresh' and expires_at > ${now}
      )`,
    );
  return (actorId ? query.where(hasNoBlockBetween(actorId, sql.ref('users.id'))) : query).execute();
}
