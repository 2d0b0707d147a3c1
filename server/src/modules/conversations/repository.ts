import { MAX_MEMBER_IDS } from '@sidefoot/api-contract';
import { sql, type Insertable } from 'kysely';

import type { DatabaseContext } from '../../context';
import type { Conversations } from '../../database/schema';
import { getPlayerVisibility } from '../blocks/playerVisibility';

export interface MemberKey {
  conversationId: string;
  userId: string;
}

/** Returns the id of the pair's conversation, new or existing. */
export async function upsertDirectConversation(
  { database }: DatabaseContext,
  userIds: string[],
  now: Date,
): Promise<string> {
  const directKey = userIds.toSorted().join();
  const { id } = await database
    .insertInto('conversations')
    .values({ type: 'direct', directKey, createdAt: now })
    .onConflict(conflict => conflict.column('directKey').doUpdateSet({ type: 'direct' }))
    .returning('id')
    .executeTakeFirstOrThrow();
  await database
    .insertInto('conversationMembers')
    .values(
      userIds.map(userId => ({
        conversationId: id,
        userId,
        conversationType: 'direct',
        lastReadSequenceNumber: 0,
      })),
    )
    .onConflict(conflict => conflict.doNothing())
    .execute();
  return id;
}

/** Creates the conversation if it is missing. Earlier messages do not count as unread for the new member. */
export async function insertMember(
  { database }: DatabaseContext,
  conversation: Insertable<Conversations> & { id: string },
  userId: string,
): Promise<void> {
  await database
    .with('newConversation', query =>
      query
        .insertInto('conversations')
        .values(conversation)
        .onConflict(conflict => conflict.doNothing()),
    )
    .insertInto('conversationMembers')
    .values({
      conversationId: conversation.id,
      conversationType: conversation.type,
      userId,
      lastReadSequenceNumber: sql`coalesce((select last_sequence_number from conversations where id = ${conversation.id}), 0)`,
    })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function findVisibleMemberIds(
  { database }: DatabaseContext,
  viewerId: string,
  conversationId: string,
): Promise<string[]> {
  const rows = await database
    .selectFrom('conversationMembers')
    .select('userId')
    .where('conversationId', '=', conversationId)
    .where(getPlayerVisibility(viewerId, sql.ref('userId')), '<>', 'anonymous')
    .orderBy('userId')
    .limit(sql.lit(MAX_MEMBER_IDS))
    .execute();
  return rows.map(row => row.userId);
}

export async function deleteMember(
  { database }: DatabaseContext,
  member: MemberKey,
): Promise<void> {
  await database
    .deleteFrom('conversationMembers')
    .where(eb => eb.and({ ...member }))
    .execute();
}

export async function updateMemberMute(
  { database }: DatabaseContext,
  member: MemberKey,
  isMuted: boolean,
): Promise<void> {
  await database
    .updateTable('conversationMembers')
    .set({ isMuted })
    .where(eb => eb.and({ ...member }))
    .execute();
}

/** The position never moves back or past the last message. Returns whether it moved. */
export async function advanceReadPosition(
  { database }: DatabaseContext,
  member: MemberKey,
  sequenceNumber: number,
): Promise<boolean> {
  const position = sql<number>`(select least(last_sequence_number, ${sequenceNumber}) from conversations where id = conversation_id)`;
  const { numUpdatedRows } = await database
    .updateTable('conversationMembers')
    .set({ lastReadSequenceNumber: position })
    .where(eb => eb.and({ ...member }))
    .where('lastReadSequenceNumber', '<', position)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

export async function updateChatTitle(
  { database }: DatabaseContext,
  conversationId: string,
  title: string,
): Promise<void> {
  await database
    .updateTable('conversations')
    .set({ title })
    .where('id', '=', conversationId)
    .execute();
}

export async function deleteMatchChatMemberships(
  { database }: DatabaseContext,
  userId: string,
): Promise<void> {
  await database
    .deleteFrom('conversationMembers')
    .using('conversations')
    .whereRef('conversations.id', '=', 'conversationId')
    .where('type', '=', 'match')
    .where('userId', '=', userId)
    .execute();
}
