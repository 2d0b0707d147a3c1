import type { Author } from '@sidefoot/api-contract';
import {
  sql,
  type Insertable,
  type RawBuilder,
  type Selectable,
  type SelectQueryBuilder,
} from 'kysely';
import { z } from 'zod';

import type { DatabaseContext } from '../../context';
import type { Comments, DB } from '../../database/schema';
import type { PageRequest } from '../../http/paging';
import { hasNoBlockBetween } from '../blocks/blockRule';
import { selectAuthor } from '../users/author';

export type CommentRow = Selectable<Comments> & { author: Author };

export const commentCursorSchema = z.object({ threadNumber: z.int(), sequenceNumber: z.int() });

/** The rule for which comments a user sees. A reply is visible only together with its parent. */
export function isVisibleComment(viewerId: string): RawBuilder<boolean> {
  return sql`(not comments.hidden and ${hasNoBlockBetween(viewerId, sql.ref('comments.authorId'))}
    and not exists (
      select from comments as parent
      where parent.id = comments.parent_comment_id
        and (parent.hidden or not ${hasNoBlockBetween(viewerId, sql.ref('parent.authorId'))})
    ))`;
}

function selectVisibleComments(
  { database }: DatabaseContext,
  viewerId: string,
): SelectQueryBuilder<DB, 'comments', CommentRow> {
  return database
    .selectFrom('comments')
    .selectAll()
    .select(selectAuthor(sql.ref('comments.authorId')).as('author'))
    .where(isVisibleComment(viewerId));
}

/** Does not check that the comment's post is visible. */
export function findVisibleComment(
  context: DatabaseContext,
  viewerId: string,
  commentId: string,
): Promise<CommentRow | undefined> {
  return selectVisibleComments(context, viewerId).where('id', '=', commentId).executeTakeFirst();
}

export function findVisibleComments(
  context: DatabaseContext,
  viewerId: string,
  postId: string,
  { after, rowLimit }: PageRequest<z.infer<typeof commentCursorSchema>>,
): Promise<CommentRow[]> {
  return selectVisibleComments(context, viewerId)
    .where('postId', '=', postId)
    .where(
      sql<boolean>`(thread_number, sequence_number) > (${after?.threadNumber ?? 0}, ${after?.sequenceNumber ?? 0})`,
    )
    .orderBy('threadNumber')
    .orderBy('sequenceNumber')
    .limit(rowLimit)
    .execute();
}

export async function findFirstComments(
  context: DatabaseContext,
  viewerId: string,
  postIds: string[],
  countPerPost: number,
): Promise<CommentRow[]> {
  const firstComments = selectVisibleComments(context, viewerId)
    .where('postId', '=', sql.ref<string>('post.id'))
    .orderBy('threadNumber')
    .orderBy('sequenceNumber')
    .limit(sql.lit(countPerPost));
  const { rows } = await sql<CommentRow>`
    select comment.* from unnest(${postIds}::uuid[]) as post (id), lateral ${firstComments} as comment
    order by thread_number, sequence_number`.execute(context.database);
  return rows;
}

export function insertComment(
  { database }: DatabaseContext,
  comment: Insertable<Comments>,
): Promise<{ id: string }> {
  return database.insertInto('comments').values(comment).returning('id').executeTakeFirstOrThrow();
}

export function updateCommentHidden(
  { database }: DatabaseContext,
  commentId: string,
  hidden: boolean,
): Promise<{ groupId: string } | undefined> {
  return database
    .updateTable('comments')
    .from('posts')
    .set({ hidden })
    .whereRef('posts.id', '=', 'comments.postId')
    .where('comments.id', '=', commentId)
    .returning('posts.groupId')
    .executeTakeFirst();
}

export async function deleteCommentRow(
  { database }: DatabaseContext,
  commentId: string,
): Promise<void> {
  await database.deleteFrom('comments').where('id', '=', commentId).execute();
}

export async function deleteCommentsOfAuthor(
  { database }: DatabaseContext,
  authorId: string,
): Promise<void> {
  await database.deleteFrom('comments').where('authorId', '=', authorId).execute();
}
