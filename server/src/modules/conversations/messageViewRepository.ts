import type { Message, MessagePreview } from '@sidefoot/api-contract';
import { sql, type Expression, type RawBuilder, type SelectQueryBuilder } from 'kysely';

import type { DatabaseContext } from '../../context';
import { createCompiledQuery } from '../../database/compiledQuery';
import type { DB } from '../../database/schema';
import { hasNoBlockBetween } from '../blocks/blockRule';
import { selectAttachmentsOf, type AttachmentSummaryRow } from '../media/service';
import { selectAuthor } from '../users/author';

const PREVIEW_BODY_LENGTH = 200;

export interface MessageViewRow extends Omit<Message, 'attachments' | 'createdAt'> {
  attachments: AttachmentSummaryRow[];
  createdAt: Date;
}

/** The rule for which messages a member sees, on the messages table named `alias`. */
export function isVisibleMessage(
  alias: string,
  viewerId: string | Expression<string>,
): RawBuilder<boolean> {
  const message = sql.table(alias);
  return sql`(not ${message}.hidden and not ${message}.is_deleted
    and ${hasNoBlockBetween(viewerId, sql`${message}.author_id`)})`;
}

/** A column with the preview of the newest visible message for which `condition` holds on the alias `previewed`. */
export function selectMessagePreview(
  viewerId: string | Expression<string>,
  condition: Expression<boolean>,
): RawBuilder<MessagePreview | null> {
  return sql`(
    select json_build_object(
      'author', ${selectAuthor(sql.ref('previewed.authorId'))},
      'body', left(previewed.body, ${sql.lit(PREVIEW_BODY_LENGTH)}),
      'attachmentMime', (select mime from attachments where parent_id = previewed.id and sort_order = 1),
      'createdAt', to_char(previewed.created_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
    )
    from messages as previewed
    where ${condition} and ${isVisibleMessage('previewed', viewerId)}
    order by previewed.sequence_number desc limit 1
  )`;
}

export function selectMessageViews(
  { database }: DatabaseContext,
  viewerId: string | Expression<string>,
): SelectQueryBuilder<DB, 'messages', MessageViewRow> {
  return database.selectFrom('messages').select(eb => [
    'id',
    'conversationId',
    'sequenceNumber',
    'clientMessageId',
    'authorId',
    'body',
    'replyToId',
    'createdAt',
    'hidden',
    selectAuthor(eb.ref('messages.authorId')).as('author'),
    selectMessagePreview(viewerId, sql`previewed.id = messages.reply_to_id`).as('replyTo'),
    selectAttachmentsOf(eb.ref('messages.id')).as('attachments'),
    sql<string[]>`array(
      select user_id from message_reactions
      where message_id = messages.id and ${hasNoBlockBetween(viewerId, sql.ref('userId'))}
    )`.as('ballReactions'),
  ]);
}

const queryMessageView = createCompiledQuery<
  { viewerId: string; messageId: string },
  MessageViewRow
>((context, createPlaceholder) =>
  selectMessageViews(context, createPlaceholder('viewerId')).where(
    'id',
    '=',
    createPlaceholder('messageId'),
  ),
);

/** Does not check that the viewer may see the message itself. */
export async function findMessageView(
  context: DatabaseContext,
  viewerId: string,
  messageId: string,
): Promise<MessageViewRow | undefined> {
  const [row] = await queryMessageView(context, { viewerId, messageId });
  return row;
}

interface HistoryRange {
  conversationId: string;
  maxSequenceNumber: number;
  rowLimit: number;
}

export function findMessageHistory(
  context: DatabaseContext,
  viewerId: string,
  { conversationId, maxSequenceNumber, rowLimit }: HistoryRange,
): Promise<MessageViewRow[]> {
  return selectMessageViews(context, viewerId)
    .where('conversationId', '=', conversationId)
    .where('sequenceNumber', '<=', maxSequenceNumber)
    .where(isVisibleMessage('messages', viewerId))
    .orderBy('sequenceNumber', 'desc')
    .limit(sql.lit(rowLimit))
    .execute();
}
