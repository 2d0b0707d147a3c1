import type { FeedPost, Page, PageQuery } from '@sidefoot/api-contract';

import type { ServiceContext } from '../../context';
import { createPage, numberCursorSchema, parsePageRequest } from '../../http/paging';
import { findFirstComments } from './commentRepository';
import { toComment } from './comments';
import { findFeedPage } from './postRepository';
import { toPost } from './posts';

const COMMENTS_PER_POST = 3;

export async function listPosts(
  context: ServiceContext,
  viewerId: string,
  groupId: string,
  query: PageQuery,
): Promise<Page<FeedPost>> {
  const pageRequest = parsePageRequest(numberCursorSchema, query);
  const rows = await findFeedPage(context, viewerId, groupId, pageRequest);
  const postIds = rows.map(row => row.id);
  const comments = await findFirstComments(context, viewerId, postIds, COMMENTS_PER_POST);
  return createPage(rows, pageRequest, {
    toItem: row => ({
      ...toPost(row),
      firstComments: comments.filter(comment => comment.postId === row.id).map(toComment),
    }),
    toCursor: row => row.sequenceNumber,
  });
}
