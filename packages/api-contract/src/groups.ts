import { z } from 'zod';

import {
  cityIdSchema,
  createMultilineSchema,
  createPageSchema,
  createSingleLineSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  searchQuerySchema,
} from './common';
import {
  COMMENT_BODY_LENGTH,
  GROUP_DESCRIPTION_LENGTH,
  GROUP_NAME_LENGTH,
  POST_BODY_LENGTH,
} from './constants';
import { authorSchema, memberIdsSchema } from './conversations';
import { attachmentIdsSchema, attachmentSchema } from './media';

const groupSchema = z.object({
  id: z.string(),
  name: z.string(),
  cityId: z.string(),
  cityName: z.string(),
  description: z.string(),
  /** Null while the group has no members. */
  ownerId: z.string().nullable(),
  memberCount: z.number(),
  /** Null when the requesting user can join. */
  viewerRole: z.enum(['owner', 'member', 'removed']).nullable(),
});
export type Group = z.infer<typeof groupSchema>;

export const groupDetailSchema = groupSchema.extend({ memberIds: memberIdsSchema });
export type GroupDetail = z.infer<typeof groupDetailSchema>;

export const groupPageSchema = createPageSchema(groupSchema);

/** isBlocked is true when the requesting user has blocked the member. */
const groupMemberSchema = authorSchema.extend({ isBlocked: z.boolean() });
export type GroupMember = z.infer<typeof groupMemberSchema>;

export const groupMemberPageSchema = createPageSchema(groupMemberSchema);
export const groupMemberParamsSchema = z.object({ id: idSchema, userId: idSchema });

export const groupSearchQuerySchema = pageQuerySchema.extend({
  cityId: cityIdSchema.optional(),
  q: searchQuerySchema,
});
export type GroupSearchQuery = z.infer<typeof groupSearchQuerySchema>;

export const editGroupBodySchema = z.object({
  name: createSingleLineSchema(GROUP_NAME_LENGTH),
  description: createMultilineSchema(GROUP_DESCRIPTION_LENGTH),
});
export type EditGroupBody = z.infer<typeof editGroupBodySchema>;

export const createGroupBodySchema = editGroupBodySchema.extend({ cityId: cityIdSchema });
export type CreateGroupBody = z.infer<typeof createGroupBodySchema>;

export const commentSchema = z.object({
  id: z.string(),
  postId: z.string(),
  authorId: z.string(),
  author: authorSchema,
  parentCommentId: z.string().nullable(),
  body: z.string(),
  createdAt: instantSchema,
});
export type Comment = z.infer<typeof commentSchema>;

export const commentPageSchema = createPageSchema(commentSchema);

export const createCommentBodySchema = z.object({
  body: createMultilineSchema(COMMENT_BODY_LENGTH),
  /** A reply to a reply joins the thread of that reply's parent. */
  parentCommentId: idSchema.nullish(),
});
export type CreateCommentBody = z.infer<typeof createCommentBodySchema>;

export const postSchema = z.object({
  id: z.string(),
  groupId: z.string(),
  authorId: z.string(),
  author: authorSchema,
  body: z.string(),
  attachments: z.array(attachmentSchema),
  ballReactions: z.array(z.string()),
  commentCount: z.number(),
  createdAt: instantSchema,
  hidden: z.boolean(),
});
export type Post = z.infer<typeof postSchema>;

/** firstComments is the start of the post's comment list. */
const feedPostSchema = postSchema.extend({ firstComments: z.array(commentSchema) });
export type FeedPost = z.infer<typeof feedPostSchema>;

export const feedPageSchema = createPageSchema(feedPostSchema);

export const createPostBodySchema = z
  .object({
    body: createMultilineSchema(POST_BODY_LENGTH),
    attachmentIds: attachmentIdsSchema.optional(),
  })
  .refine(({ body, attachmentIds = [] }) => body !== '' || attachmentIds.length > 0, {
    path: ['body'],
    message: 'Write something or attach a file.',
  });
export type CreatePostBody = z.infer<typeof createPostBodySchema>;

export const reactionBodySchema = z.object({ hasReacted: z.boolean() });
