import {
  commentPageSchema,
  commentSchema,
  createCommentBodySchema,
  createPostBodySchema,
  feedPageSchema,
  idParamsSchema,
  pageQuerySchema,
  postSchema,
  reactionBodySchema,
} from '@sidefoot/api-contract';

import type { ServiceContext } from '../../context';
import type { ApiServer } from '../../http/ApiServer';
import { getIdempotencyKey } from '../../http/idempotency';
import { createComment, deleteComment, listComments } from './comments';
import { listPosts } from './feed';
import { createPost, deletePost, getPost, setPostReaction } from './posts';

export function registerFeedRoutes(server: ApiServer, context: ServiceContext): void {
  const params = idParamsSchema;

  server.get(
    '/groups/:id/posts',
    { schema: { params, querystring: pageQuerySchema, response: { 200: feedPageSchema } } },
    request => listPosts(context, request.userId, request.params.id, request.query),
  );

  server.post(
    '/groups/:id/posts',
    { schema: { params, body: createPostBodySchema, response: { 200: postSchema } } },
    request =>
      createPost(
        context,
        { groupId: request.params.id, userId: request.userId },
        request.body,
        getIdempotencyKey(request),
      ),
  );

  server.get('/posts/:id', { schema: { params, response: { 200: postSchema } } }, request =>
    getPost(context, request.userId, request.params.id),
  );

  server.delete('/posts/:id', { schema: { params } }, async (request, reply) => {
    await deletePost(context, request.userId, request.params.id);
    return reply.status(204).send();
  });

  server.put(
    '/posts/:id/reaction',
    { schema: { params, body: reactionBodySchema, response: { 200: postSchema } } },
    request => setPostReaction(context, request.userId, request.params.id, request.body.hasReacted),
  );

  server.get(
    '/posts/:id/comments',
    { schema: { params, querystring: pageQuerySchema, response: { 200: commentPageSchema } } },
    request => listComments(context, request.userId, request.params.id, request.query),
  );

  server.post(
    '/posts/:id/comments',
    { schema: { params, body: createCommentBodySchema, response: { 200: commentSchema } } },
    request =>
      createComment(
        context,
        request.userId,
        { ...request.body, postId: request.params.id },
        getIdempotencyKey(request),
      ),
  );

  server.delete('/comments/:id', { schema: { params } }, async (request, reply) => {
    await deleteComment(context, request.userId, request.params.id);
    return reply.status(204).send();
  });
}
