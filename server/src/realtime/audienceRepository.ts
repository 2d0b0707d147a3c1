import { sql } from 'kysely';

import type { DatabaseContext } from '../context';
import { hasNoBlockBetween } from '../modules/blocks/blockRule';

export async function findOrganizerIds(
  { database }: DatabaseContext,
  matchId: string,
): Promise<string[]> {
  const rows = await database
    .selectFrom('matches')
    .select('organizerId')
    .where('id', '=', matchId)
    .execute();
  return rows.map(row => row.organizerId);
}

/** Returns those of userIds that have no block with actorId. */
export async function filterUnblockedUserIds(
  { database }: DatabaseContext,
  actorId: string,
  userIds: string[],
): Promise<string[]> {
  const { rows } = await sql<{ userId: string }>`
    select user_id from unnest(${userIds}::uuid[]) as user_id
    where ${hasNoBlockBetween(actorId, sql.ref('userId'))}`.execute(database);
  return rows.map(row => row.userId);
}

export async function filterExistingSessionIds(
  { database }: DatabaseContext,
  sessionIds: string[],
): Promise<Set<string>> {
  const rows = await database
    .selectFrom('sessions')
    .select('id')
    .where(sql<boolean>`id = any(${sessionIds})`)
    .execute();
  return new Set(rows.map(row => row.id));
}

/** Returns the members who have no block with authorId. */
export async function findConversationAudience(
  { database }: DatabaseContext,
  conversationId: string,
  authorId: string,
): Promise<string[]> {
  const rows = await database
    .selectFrom('conversationMembers')
    .select('userId')
    .where('conversationId', '=', conversationId)
    .where(hasNoBlockBetween(authorId, sql.ref('userId')))
    .execute();
  return rows.map(row => row.userId);
}
