import type { Insertable, Selectable, Updateable } from 'kysely';

import type { DatabaseContext } from '../../context';
import type { MessageReactions, Messages } from '../../database/schema';
import { isVisibleMessage } from './messageViewRepository';

export type MessageRow = Selectable<Messages>;

/** Finds a message that is visible to the viewer, in a conversation of which they are a member. */
export function findVisibleMessage(
  { database }: DatabaseContext,
  viewerId: string,
  messageId: string,
): Promise<MessageRow | undefined> {
  return database
    .selectFrom('messages')
    .innerJoin('conversationMembers as member', 'member.conversationId', 'messages.conversationId')
    .selectAll('messages')
    .where('messages.id', '=', messageId)
    .where('member.userId', '=', viewerId)
    .where(isVisibleMessage('messages', viewerId))
    .executeTakeFirst();
}

export function findMessageByClientId(
  { database }: DatabaseContext,
  authorId: string,
  clientMessageId: string,
): Promise<{ id: string } | undefined> {
  return database
    .selectFrom('messages')
    .select('id')
    .where('authorId', '=', authorId)
    .where('clientMessageId', '=', clientMessageId)
    .executeTakeFirst();
}

export function insertMessage(
  { database }: DatabaseContext,
  message: Insertable<Messages>,
): Promise<{ id: string }> {
  return database.insertInto('messages').values(message).returning('id').executeTakeFirstOrThrow();
}

export function updateMessage(
  { database }: DatabaseContext,
  messageId: string,
  changes: Updateable<Messages>,
): Promise<MessageRow | undefined> {
  return database
    .updateTable('messages')
    .set(changes)
    .where('id', '=', messageId)
    .returningAll()
    .executeTakeFirst();
}

/** Returns whether the reaction exists afterwards. */
export async function toggleReactionRow(
  { database }: DatabaseContext,
  reaction: Selectable<MessageReactions>,
): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('messageReactions')
    .where(eb => eb.and(reaction))
    .executeTakeFirst();
  if (numDeletedRows > 0) {
    return false;
  }
  await database.insertInto('messageReactions').values(reaction).execute();
  return true;
}

export async function isMessageInConversation(
  { database }: DatabaseContext,
  messageId: string,
  conversationId: string,
): Promise<boolean> {
  const message = await database
    .selectFrom('messages')
    .select('conversationId')
    .where('id', '=', messageId)
    .executeTakeFirst();
  return message?.conversationId === conversationId;
}

export async function markMessagesOfAuthorDeleted(
  { database }: DatabaseContext,
  filter: { authorId: string; body?: string },
): Promise<void> {
  await database
    .updateTable('messages')
    .set({ isDeleted: true, body: '' })
    .where(eb => eb.and(filter))
    .execute();
}
