import { sql } from 'kysely';

import type { DatabaseContext } from '../../context';
import { isVisibleMessage } from './messageViewRepository';

interface PushRange {
  /** Null for a direct conversation. */
  title: string | null;
  lastPushedSequenceNumber: number;
  lastSequenceNumber: number;
}

export function findPushRange(
  { database }: DatabaseContext,
  conversationId: string,
): Promise<PushRange | undefined> {
  return database
    .selectFrom('conversations')
    .leftJoin('matches', 'matches.id', 'conversations.matchId')
    .select(eb => [
      eb.fn.coalesce('matches.title', 'conversations.title').as('title'),
      'lastPushedSequenceNumber',
      'lastSequenceNumber',
    ])
    .where('conversations.id', '=', conversationId)
    .executeTakeFirst();
}

/** Groups the unmuted members who have a device by the newest message in the range that they may see and have not read. */
export async function findPushRecipients(
  { database }: DatabaseContext,
  conversationId: string,
  range: PushRange,
): Promise<{ messageId: string; authorId: string; userIds: string[] }[]> {
  const { rows } = await sql<{ messageId: string; authorId: string; userIds: string[] }>`
    select unread.id as message_id, unread.author_id, array_agg(member.user_id) as user_ids
    from conversation_members as member
    cross join lateral (
      select id, author_id from messages
      where conversation_id = member.conversation_id
        and sequence_number > greatest(member.last_read_sequence_number, ${range.lastPushedSequenceNumber})
        and sequence_number <= ${range.lastSequenceNumber}
        and ${isVisibleMessage('messages', sql.ref('member.userId'))}
      order by sequence_number desc limit 1
    ) as unread
    where member.conversation_id = ${conversationId} and not member.is_muted
      and exists (
        select from sessions join device_tokens on session_id = sessions.id where user_id = member.user_id
      )
    group by unread.id, unread.author_id`.execute(database);
  return rows;
}

/** Returns true when newer messages have arrived in the meantime. */
export async function markMessagesPushed(
  { database }: DatabaseContext,
  conversationId: string,
  sequenceNumber: number,
): Promise<boolean> {
  const row = await database
    .updateTable('conversations')
    .set({ lastPushedSequenceNumber: sequenceNumber })
    .where('id', '=', conversationId)
    .returning('lastSequenceNumber')
    .executeTakeFirst();
  return row !== undefined && row.lastSequenceNumber > sequenceNumber;
}
