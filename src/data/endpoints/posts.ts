import type {
  Comment,
  CreateCommentBody,
  CreatePostBody,
  FeedPost,
  Page,
  Post,
} from '@sidefoot/api-contract';

import type { ApiClient } from '../api/ApiClient';

export function fetchPosts(
  api: ApiClient,
  groupId: string,
  cursor?: string,
): Promise<Page<FeedPost>> {
  return api.request('GET', `/groups/${groupId}/posts`, { query: { cursor } });
}

export function fetchPost(api: ApiClient, postId: string): Promise<Post> {
  return api.request('GET', `/posts/${postId}`);
}

export function createPost(
  api: ApiClient,
  groupId: string,
  body: CreatePostBody,
  idempotencyKey: string,
): Promise<Post> {
  return api.request('POST', `/groups/${groupId}/posts`, { body, idempotencyKey });
}

export function deletePost(api: ApiClient, postId: string): Promise<void> {
  return api.request('DELETE', `/posts/${postId}`);
}

export function setPostReaction(
  api: ApiClient,
  postId: string,
  hasReacted: boolean,
): Promise<Post> {
  return api.request('PUT', `/posts/${postId}/reaction`, { body: { hasReacted } });
}

export function fetchComments(
  api: ApiClient,
  postId: string,
  cursor?: string,
): Promise<Page<Comment>> {
  return api.request('GET', `/posts/${postId}/comments`, { query: { cursor } });
}

export function createComment(
  api: ApiClient,
  postId: string,
  body: CreateCommentBody,
  idempotencyKey: string,
): Promise<Comment> {
  return api.request('POST', `/posts/${postId}/comments`, { body, idempotencyKey });
}

export function deleteComment(api: ApiClient, commentId: string): Promise<void> {
  return api.request('DELETE', `/comments/${commentId}`);
}
