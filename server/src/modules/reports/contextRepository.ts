// The context is read at review time, so that a report stores no content of a third person.
import type { Author } from '@sidefoot/api-contract';
import { sql, type RawBuilder } from 'kysely';

import type { DatabaseContext } from '../../context';
import { selectAuthor } from '../users/author';
import type { ReportedItemRow } from './repository';

const PRECEDING_MESSAGE_COUNT = 3;

interface ContextEntryRow {
  author: Author;
  body: string;
  createdAt: Date;
}

function selectContextTitle({ targetType, contextId }: ReportedItemRow): RawBuilder<string | null> {
  switch (targetType) {
    case 'user':
      return sql`null`;
    case 'message':
      return sql`(
        select coalesce(matches.title, conversations.title)
        from conversations left join matches on matches.id = match_id
        where conversations.id = ${contextId}
      )`;
    case 'post':
      return sql`(select name from groups where id = ${contextId})`;
    case 'comment':
      return sql`(select name from posts join groups on groups.id = group_id where posts.id = ${contextId})`;
    case 'match':
      return sql`(select name || ', ' || address from venues where id = ${contextId})`;
  }
}

export async function findContextTitle(
  { database }: DatabaseContext,
  item: ReportedItemRow,
): Promise<string | null> {
  const { title } = await database
    .selectNoFrom(selectContextTitle(item).as('title'))
    .executeTakeFirstOrThrow();
  return title;
}

async function findPrecedingMessages(
  { database }: DatabaseContext,
  { targetId, contextId }: ReportedItemRow,
): Promise<ContextEntryRow[]> {
  const targetSequenceNumber = database
    .selectFrom('messages')
    .select('sequenceNumber')
    .where('id', '=', targetId);
  const rows = await database
    .selectFrom('messages')
    .select(['body', 'createdAt', selectAuthor(sql.ref('messages.authorId')).as('author')])
    .where('conversationId', '=', contextId)
    .where('sequenceNumber', '<', targetSequenceNumber)
    .where('isDeleted', '=', false)
    .orderBy('sequenceNumber', 'desc')
    .limit(PRECEDING_MESSAGE_COUNT)
    .execute();
  return rows.reverse();
}

/** The messages before a message, or the post of a comment. */
export async function findContextEntries(
  context: DatabaseContext,
  item: ReportedItemRow,
): Promise<ContextEntryRow[]> {
  switch (item.targetType) {
    case 'message':
      return findPrecedingMessages(context, item);
    case 'comment':
      return context.database
        .selectFrom('posts')
        .select(['body', 'createdAt', selectAuthor(sql.ref('posts.authorId')).as('author')])
        .where('id', '=', item.contextId)
        .execute();
    default:
      return [];
  }
}
