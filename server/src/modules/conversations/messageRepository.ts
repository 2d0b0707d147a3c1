import { sql, type Selectable, type Updateable } from 'kysely';

import type { DatabaseContext } from '../../context';
import type { MessageReactions, Messages } from '../../database/schema';
import { isVisibleMessage } from './messageViewRepository';

export type MessageRow = Selectable<Messages>;

type NewMessage = Pick<
  MessageRow,
  'conversationId' | 'authorId' | 'clientMessageId' | 'body' | 'replyToId' | 'createdAt'
>;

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

/**
 * Stores the message under the next sequence number, as read by its author and due for a push at
 * pushAt. The conversation's row lock makes its messages commit in the order of their numbers.
 * Returns the message's id, or undefined when the conversation does not exist.
 */
export async function insertMessage(
  { database }: DatabaseContext,
  { conversationId, authorId, clientMessageId, body, replyToId, createdAt }: NewMessage,
  pushAt: Date,
): Promise<string | undefined> {
  const { rows } = await sql<{ messageId: string }>`
    with conversation as (
      update conversations set last_sequence_number = last_sequence_number + 1
      where id = ${conversationId}
      returning id, last_sequence_number
    ), message as (
      insert into messages
        (conversation_id, sequence_number, author_id, client_message_id, body, reply_to_id, created_at)
      select id, last_sequence_number, ${authorId}, ${clientMessageId}, ${body}, ${replyToId}, ${createdAt}
      from conversation
      returning id, sequence_number
    ), author as (
      update conversation_members set last_read_sequence_number = message.sequence_number
      from message where conversation_id = ${conversationId} and user_id = ${authorId}
    )
    insert into unpushed_messages (message_id, push_at)
    select id, ${pushAt} from message
    returning message_id`.execute(database);
  return rows[0]?.messageId;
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
