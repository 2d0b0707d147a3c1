import { sql } from 'kysely';

import type { DatabaseContext } from '../../context';
import { isVisibleMessage } from './messageViewRepository';

export interface MessagePush {
  messageId: string;
  authorId: string;
  /** Null for a direct conversation. */
  conversationTitle: string | null;
  recipientIds: string[];
}

/** Returns the ids of messages that are due, and postpones them to retryAt so that no other process takes them. */
export async function claimDueMessages(
  { database }: DatabaseContext,
  { now, retryAt, maxCount }: { now: Date; retryAt: Date; maxCount: number },
): Promise<string[]> {
  const { rows } = await sql<{ messageId: string }>`
    update unpushed_messages set push_at = ${retryAt}
    where message_id = any(array(
      select message_id from unpushed_messages where push_at <= ${now}
      order by push_at limit ${maxCount} for update skip locked
    ))
    returning message_id`.execute(database);
  return rows.map(row => row.messageId);
}

/**
 * Each unmuted member who has a device receives one of a conversation's due messages: the newest
 * that they may see and have not read.
 */
export async function findMessagePushes(
  { database }: DatabaseContext,
  dueMessageIds: string[],
): Promise<MessagePush[]> {
  const { rows } = await sql<MessagePush>`
    select unread.id as message_id, unread.author_id, array_agg(member.user_id) as recipient_ids,
      (
        select coalesce(matches.title, conversations.title)
        from conversations left join matches on matches.id = conversations.match_id
        where conversations.id = due.conversation_id
      ) as conversation_title
    from (
      select conversation_id, min(sequence_number) as first_number, max(sequence_number) as last_number
      from messages where id = any(${dueMessageIds}) group by conversation_id
    ) as due
    join conversation_members as member on member.conversation_id = due.conversation_id
    cross join lateral (
      select id, author_id from messages
      where conversation_id = due.conversation_id
        and sequence_number between due.first_number and due.last_number
        and sequence_number > member.last_read_sequence_number
        and ${isVisibleMessage('messages', sql.ref('member.userId'))}
      order by sequence_number desc limit 1
    ) as unread
    where not member.is_muted
      and exists (
        select from sessions join device_tokens on session_id = sessions.id where user_id = member.user_id
      )
    group by due.conversation_id, unread.id, unread.author_id`.execute(database);
  return rows;
}

export async function markMessagesPushed(
  { database }: DatabaseContext,
  messageIds: string[],
): Promise<void> {
  await database
    .deleteFrom('unpushedMessages')
    .where(sql<boolean>`message_id = any(${messageIds})`)
    .execute();
}
