import { z } from 'zod';

import {
  createMultilineSchema,
  createPageSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
} from './common';
import {
  REPORT_NOTE_LENGTH,
  REPORT_REASONS,
  REPORT_RESOLUTIONS,
  REPORT_TARGET_TYPES,
  USER_STATUSES,
} from './constants';
import { authorSchema } from './conversations';
import { attachmentSchema } from './media';

const targetTypeSchema = z.enum(REPORT_TARGET_TYPES);
const reasonSchema = z.enum(REPORT_REASONS, 'Choose a reason.');
const stateSchema = z.enum(['open', 'actioned', 'dismissed']);

export const createReportBodySchema = z.object({
  targetType: targetTypeSchema,
  targetId: idSchema,
  reason: reasonSchema,
  note: createMultilineSchema(REPORT_NOTE_LENGTH).nullish(),
});
export type CreateReportBody = z.infer<typeof createReportBodySchema>;
export type ReportTarget = Pick<CreateReportBody, 'targetType' | 'targetId'>;

export const reportSchema = z.object({
  id: z.string(),
  reporterId: z.string(),
  targetType: targetTypeSchema,
  targetId: z.string(),
  reason: reasonSchema,
  note: z.string(),
  state: stateSchema,
});
export type Report = z.infer<typeof reportSchema>;

/** An entry of the staff queue: one target, with a summary of its reports. */
const reportedItemSchema = z.object({
  id: z.string(),
  targetType: targetTypeSchema,
  targetId: z.string(),
  author: authorSchema,
  /** The copy in the newest report. */
  contentText: z.string(),
  attachments: z.array(attachmentSchema),
  /** reasons and reporterCount cover only the open reports while the item is open. */
  reasons: z.array(reasonSchema),
  reporterCount: z.number(),
  state: stateSchema,
  stateChangedAt: instantSchema,
  isHidden: z.boolean(),
});
export type ReportedItem = z.infer<typeof reportedItemSchema>;

export const reportedItemPageSchema = createPageSchema(reportedItemSchema);

export const reportQueueQuerySchema = pageQuerySchema.extend({
  queue: z.enum(['open', 'resolved']).default('open'),
});
export type ReportQueueQuery = z.infer<typeof reportQueueQuerySchema>;

export const reportedItemDetailSchema = reportedItemSchema.extend({
  authorStatus: z.enum(USER_STATUSES),
  /** The name of the chat, group or venue. Null for a profile or a direct conversation. */
  contextTitle: z.string().nullable(),
  /** The messages before a message, or the post of a comment. Oldest first. */
  contextEntries: z.array(
    z.object({ author: authorSchema, body: z.string(), createdAt: instantSchema }),
  ),
  /** Newest first. */
  reports: z.array(
    z.object({
      id: z.string(),
      reporter: authorSchema,
      reason: reasonSchema,
      note: z.string(),
      contentText: z.string(),
      createdAt: instantSchema,
    }),
  ),
  /** The actions that concern the author, on any item. Newest first. */
  moderatorActions: z.array(
    z.object({
      moderator: authorSchema,
      action: z.enum([...REPORT_RESOLUTIONS, 'lift_suspension']),
      createdAt: instantSchema,
    }),
  ),
});
export type ReportedItemDetail = z.infer<typeof reportedItemDetailSchema>;

export const resolutionBodySchema = z.object({ resolution: z.enum(REPORT_RESOLUTIONS) });
