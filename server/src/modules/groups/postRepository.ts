import type { Post } from '@sidefoot/api-contract';
import { sql, type Insertable, type Selectable, type SelectQueryBuilder } from 'kysely';

import type { DatabaseContext } from '../../context';
import type { DB, PostReactions, Posts } from '../../database/schema';
import type { PageRequest } from '../../http/paging';
import { hasNoBlockBetween } from '../blocks/blockRule';
import { selectAttachmentsOf, type AttachmentSummaryRow } from '../media/service';
import { selectAuthor } from '../users/author';
import { isVisibleComment } from './commentRepository';

export interface PostRow
  extends Selectable<Posts>, Pick<Post, 'author' | 'ballReactions' | 'commentCount'> {
  attachments: AttachmentSummaryRow[];
}

function selectVisiblePosts(
  { database }: DatabaseContext,
  viewerId: string,
): SelectQueryBuilder<DB, 'posts', PostRow> {
  return database
    .selectFrom('posts')
    .selectAll()
    .select([
      selectAuthor(sql.ref('posts.authorId')).as('author'),
      selectAttachmentsOf(sql.ref('posts.id')).as('attachments'),
      sql<string[]>`array(
        select user_id from post_reactions
        where post_id = posts.id and ${hasNoBlockBetween(viewerId, sql.ref('userId'))}
      )`.as('ballReactions'),
      sql<number>`(select count(*) from comments where post_id = posts.id and ${isVisibleComment(viewerId)})`.as(
        'commentCount',
      ),
    ])
    .where(sql<boolean>`not posts.hidden`)
    .where(hasNoBlockBetween(viewerId, sql.ref('posts.authorId')));
}

export function findVisiblePost(
  context: DatabaseContext,
  viewerId: string,
  postId: string,
): Promise<PostRow | undefined> {
  return selectVisiblePosts(context, viewerId).where('id', '=', postId).executeTakeFirst();
}

export function findFeedPage(
  context: DatabaseContext,
  viewerId: string,
  groupId: string,
  { after = Number.MAX_SAFE_INTEGER, rowLimit }: PageRequest<number>,
): Promise<PostRow[]> {
  return selectVisiblePosts(context, viewerId)
    .where('groupId', '=', groupId)
    .where('sequenceNumber', '<', after)
    .orderBy('sequenceNumber', 'desc')
    .limit(sql.lit(rowLimit))
    .execute();
}

export async function lockPostRow({ database }: DatabaseContext, postId: string): Promise<void> {
  await database
    .selectFrom('posts')
    .select('id')
    .where('id', '=', postId)
    .forNoKeyUpdate()
    .execute();
}

export function insertPost(
  { database }: DatabaseContext,
  post: Insertable<Posts>,
): Promise<{ id: string }> {
  return database.insertInto('posts').values(post).returning('id').executeTakeFirstOrThrow();
}

export function updatePostHidden(
  { database }: DatabaseContext,
  postId: string,
  hidden: boolean,
): Promise<{ groupId: string } | undefined> {
  return database
    .updateTable('posts')
    .set({ hidden })
    .where('id', '=', postId)
    .returning('groupId')
    .executeTakeFirst();
}

export async function deletePostRow({ database }: DatabaseContext, postId: string): Promise<void> {
  await database.deleteFrom('posts').where('id', '=', postId).execute();
}

export async function setReactionRow(
  { database }: DatabaseContext,
  reaction: Selectable<PostReactions>,
  hasReacted: boolean,
): Promise<void> {
  if (hasReacted) {
    await database
      .insertInto('postReactions')
      .values(reaction)
      .onConflict(conflict => conflict.doNothing())
      .execute();
  } else {
    await database
      .deleteFrom('postReactions')
      .where(eb => eb.and(reaction))
      .execute();
  }
}

export async function deletePostsOfAuthor(
  { database }: DatabaseContext,
  filter: { authorId: string; body?: string },
): Promise<void> {
  await database
    .deleteFrom('posts')
    .where(eb => eb.and(filter))
    .execute();
}
