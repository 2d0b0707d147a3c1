import path from 'node:path';

import type { Attachment } from '@sidefoot/api-contract';
import createConcurrencyLimit from 'p-limit';

import { removeMediaFiles, writeMediaFile } from '../../adapters/mediaStorage';
import type { DatabaseContext, ServiceContext } from '../../context';
import { runTransaction } from '../../database/transaction';
import { ApiError } from '../../http/ApiError';
import { createResourceOnce, type IdempotencyKey } from '../../http/idempotency';
import { lockActiveUser } from '../users/service';
import { processUpload, type ProcessedUpload } from './processUpload';
import {
  countUnattachedUploads,
  findAttachment,
  findAttachmentIdByKey,
  insertAttachment,
} from './repository';
import { toAttachment } from './service';

const MAX_BASE_NAME_LENGTH = 100;
const MAX_UNATTACHED_UPLOADS = 100;

/** An upload takes up to 10 MB of memory once it is read, and 200 MB once it is decoded. */
const runWithUploadLimit = createConcurrencyLimit(2);

interface Upload {
  fileName: string;
  /** Called when the upload leaves the queue, so that a waiting upload holds no memory. */
  readContent: () => Buffer | Promise<Buffer>;
}

/** Drops directories and control characters, and gives the name the extension of the real type. */
function createAttachmentName(fileName: string, extension: string): string {
  const characters = [...path.parse(fileName).name.replace(/\p{C}/gu, '').trim()];
  return `${characters.slice(0, MAX_BASE_NAME_LENGTH).join('') || 'file'}.${extension}`;
}

async function writeFiles(
  { config, logger }: ServiceContext,
  attachmentId: string,
  { content, thumbnail }: ProcessedUpload,
): Promise<void> {
  try {
    await writeMediaFile(config, attachmentId, 'full', content);
    if (thumbnail) {
      await writeMediaFile(config, attachmentId, 'thumbnail', thumbnail);
    }
  } catch (err) {
    logger.error({ err }, 'Writing to MEDIA_DIR failed');
    // The removal of a partial file can fail for the same reason as the write.
    await Promise.allSettled([removeMediaFiles(config, attachmentId)]);
    throw new ApiError('service_unavailable', { dependency: 'MEDIA_DIR' });
  }
}

async function assertUploadQuota(context: DatabaseContext, ownerId: string): Promise<void> {
  if ((await countUnattachedUploads(context, ownerId)) >= MAX_UNATTACHED_UPLOADS) {
    throw new ApiError(
      'rate_limited',
      { maxUnattachedUploads: MAX_UNATTACHED_UPLOADS },
      { userMessage: 'You’ve uploaded too many files without sending them. Try again tomorrow.' },
    );
  }
}

/** Returns the attachment's id. */
async function createAttachment(
  context: ServiceContext,
  ownerId: string,
  upload: Upload,
  idempotencyKey: IdempotencyKey | undefined,
): Promise<string> {
  // This check only saves the processing. The one under the user's lock enforces the quota.
  await assertUploadQuota(context, ownerId);
  const processed = await processUpload(await upload.readContent(), context.logger);

  return runTransaction(context, transaction =>
    createResourceOnce(transaction, idempotencyKey, async () => {
      await lockActiveUser(transaction, ownerId);
      await assertUploadQuota(transaction, ownerId);
      const { id } = await insertAttachment(transaction, {
        ownerId,
        mime: processed.mime,
        sizeBytes: processed.content.length,
        name: createAttachmentName(upload.fileName, processed.extension),
        width: processed.width ?? null,
        height: processed.height ?? null,
        createdAt: context.clock.now(),
      });
      await writeFiles(context, id, processed);
      return id;
    }),
  );
}

export async function storeUpload(
  context: ServiceContext,
  ownerId: string,
  upload: Upload,
  idempotencyKey?: IdempotencyKey,
): Promise<Attachment> {
  const storedId = idempotencyKey && (await findAttachmentIdByKey(context, idempotencyKey));
  const attachmentId =
    storedId ??
    (await runWithUploadLimit(() => createAttachment(context, ownerId, upload, idempotencyKey)));

  const attachment = await findAttachment(context, attachmentId);
  if (!attachment) {
    throw new ApiError('not_found', { attachmentId });
  }
  return toAttachment(attachment);
}
