import { z } from 'zod';

import { idSchema } from './common';
import { MAX_ATTACHMENTS } from './constants';

export const attachmentSchema = z.object({
  id: z.string(),
  /** A path on the API, which needs the access token like any other. */
  url: z.string(),
  /** thumbnailUrl, width and height are null for a PDF. */
  thumbnailUrl: z.string().nullable(),
  width: z.number().nullable(),
  height: z.number().nullable(),
  mime: z.string(),
  sizeBytes: z.number(),
  name: z.string(),
});
export type Attachment = z.infer<typeof attachmentSchema>;

export const attachmentIdsSchema = z
  .array(idSchema)
  .max(MAX_ATTACHMENTS, `Attach at most ${MAX_ATTACHMENTS} files.`);

export const profilePhotoBodySchema = z.object({ attachmentId: idSchema.nullable() });

/** A path on the API that serves an attachment without a token, for a short time. */
export const signedLinkSchema = z.object({ url: z.string() });
export type SignedLink = z.infer<typeof signedLinkSchema>;

export const signedLinkQuerySchema = z.object({ signature: z.string().max(500) });
