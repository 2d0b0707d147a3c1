import { sql, type Expression, type RawBuilder } from 'kysely';

import type { DatabaseContext } from '../context';
import { createCompiledQuery } from '../database/compiledQuery';
import { hasNoBlockBetween } from '../modules/blocks/blockRule';
import {
  selectMessageViews,
  type MessageViewRow,
} from '../modules/conversations/messageViewRepository';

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

/** A column with the ids of the members who have no block with authorId. */
function selectAudienceIds(
  conversationId: string | Expression<string>,
  authorId: string | Expression<string>,
): RawBuilder<string[]> {
  return sql`array(
    select user_id from conversation_members
    where conversation_id = ${conversationId} and ${hasNoBlockBetween(authorId, sql.ref('userId'))}
  )`;
}

export async function findConversationAudience(
  { database }: DatabaseContext,
  conversationId: string,
  authorId: string,
): Promise<string[]> {
  const { audienceIds } = await database
    .selectNoFrom(selectAudienceIds(conversationId, authorId).as('audienceIds'))
    .executeTakeFirstOrThrow();
  return audienceIds;
}

/** Finds the author's view of a message, with its audience. Every server process runs this for every message. */
export const queryMessageWithAudience = createCompiledQuery<
  { messageId: string; authorId: string },
  MessageViewRow & { audienceIds: string[] }
>((context, createPlaceholder) => {
  const authorId = createPlaceholder('authorId');
  return selectMessageViews(context, authorId)
    .select(selectAudienceIds(sql.ref('messages.conversationId'), authorId).as('audienceIds'))
    .where('id', '=', createPlaceholder('messageId'));
});
