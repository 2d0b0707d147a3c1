import { z } from 'zod';

import {
  createMultilineSchema,
  createPageSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
} from './common';
import { CONVERSATION_TYPES, MESSAGE_BODY_LENGTH } from './constants';
import { attachmentIdsSchema, attachmentSchema } from './media';

const conversationTypeSchema = z.enum(CONVERSATION_TYPES);

export const authorSchema = z.object({
  userId: z.string(),
  displayName: z.string(),
  photoUrl: z.string().nullable(),
});
export type Author = z.infer<typeof authorSchema>;

export const authorPageSchema = createPageSchema(authorSchema);

/** The short form of a message, for a quote or the inbox. */
const messagePreviewSchema = z.object({
  author: authorSchema,
  /** The start of the body. */
  body: z.string(),
  /** The type of the first attachment. */
  attachmentMime: z.string().nullable(),
  createdAt: instantSchema,
});
export type MessagePreview = z.infer<typeof messagePreviewSchema>;

const messageSchema = z.object({
  id: z.string(),
  conversationId: z.string(),
  sequenceNumber: z.number(),
  clientMessageId: z.string(),
  authorId: z.string(),
  author: authorSchema,
  body: z.string(),
  replyToId: z.string().nullable(),
  /** Null also when the quoted message is not visible to the viewer. */
  replyTo: messagePreviewSchema.nullable(),
  attachments: z.array(attachmentSchema),
  ballReactions: z.array(z.string()),
  createdAt: instantSchema,
  hidden: z.boolean(),
});
export type Message = z.infer<typeof messageSchema>;

/** lastSequenceNumber can exceed the newest item's, because blocks and deletions leave gaps. */
export const messagePageSchema = createPageSchema(messageSchema).extend({
  lastSequenceNumber: z.number(),
});
export type MessagePage = z.infer<typeof messagePageSchema>;

const conversationSchema = z.object({
  id: z.string(),
  type: conversationTypeSchema,
  matchId: z.string().nullable(),
  groupId: z.string().nullable(),
  title: z.string(),
  memberCount: z.number(),
  /** The other member of a direct conversation. */
  peer: authorSchema.nullable(),
  match: z
    .object({
      startLocal: z.string(),
      utcOffsetMinutes: z.number(),
      venueName: z.string(),
      isUpcoming: z.boolean(),
    })
    .nullable(),
  lastMessage: messagePreviewSchema.nullable(),
  /** Stops at MAX_UNREAD_COUNT. */
  unreadCount: z.number(),
  isMuted: z.boolean(),
  isReadOnly: z.boolean(),
});
export type Conversation = z.infer<typeof conversationSchema>;

/** Stops at MAX_MEMBER_IDS, and omits the members who blocked the requesting user. */
export const memberIdsSchema = z.array(z.string());

export const conversationDetailSchema = conversationSchema.extend({ memberIds: memberIdsSchema });
export type ConversationDetail = z.infer<typeof conversationDetailSchema>;

export const conversationPageSchema = createPageSchema(conversationSchema);

export const inboxQuerySchema = pageQuerySchema.extend({ type: conversationTypeSchema.optional() });
export type InboxQuery = z.infer<typeof inboxQuerySchema>;

export const unreadCountsSchema = z.record(conversationTypeSchema, z.number());
export type UnreadCounts = z.infer<typeof unreadCountsSchema>;

export const directConversationBodySchema = z.object({ userId: idSchema });
export const muteBodySchema = z.object({ isMuted: z.boolean() });

export const sendMessageSchema = z
  .object({
    conversationId: idSchema,
    clientMessageId: idSchema,
    body: createMultilineSchema(MESSAGE_BODY_LENGTH),
    replyToId: idSchema.nullish(),
    attachmentIds: attachmentIdsSchema.optional(),
  })
  .refine(({ body, attachmentIds = [] }) => body !== '' || attachmentIds.length > 0, {
    path: ['body'],
    message: 'Write a message or attach a file.',
  });
export type SendMessagePayload = z.infer<typeof sendMessageSchema>;
