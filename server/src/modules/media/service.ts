import { PDF_MIME_TYPE, type Attachment } from '@sidefoot/api-contract';

import { enqueueJob } from '../../database/jobQueue';
import type { TransactionContext } from '../../database/transaction';
import { createFieldError } from '../../http/ApiError';
import {
  deleteAttachmentRows,
  deleteChatAttachmentRows,
  setAttachmentParent,
  type AttachmentParent,
  type AttachmentSummaryRow,
} from './repository';

export {
  findAttachment,
  selectAttachmentsOf,
  type AttachmentRow,
  type AttachmentSummaryRow,
} from './repository';

export function toAttachment({
  id,
  mime,
  sizeBytes,
  name,
  width,
  height,
}: AttachmentSummaryRow): Attachment {
  const url = `/media/${id}`;
  return {
    id,
    url,
    thumbnailUrl: mime === PDF_MIME_TYPE ? null : `${url}/thumbnail`,
    mime,
    sizeBytes,
    name,
    width,
    height,
  };
}

export async function attachUploads(
  transaction: TransactionContext,
  ownerId: string,
  attachmentIds: string[],
  parent: AttachmentParent,
): Promise<Attachment[]> {
  if (attachmentIds.length === 0) {
    return [];
  }
  const rows = await setAttachmentParent(transaction, ownerId, attachmentIds, parent);
  if (rows.length !== attachmentIds.length) {
    throw createFieldError(
      'attachmentIds',
      'each id must be a distinct, unattached upload of the user',
      'An attachment is no longer available. Attach it again.',
    );
  }
  return rows.map(toAttachment);
}

/** A job removes the files, because a rollback could not restore them. */
export async function scheduleFileRemoval(
  transaction: TransactionContext,
  deletedRows: { id: string }[],
): Promise<void> {
  if (deletedRows.length > 0) {
    await enqueueJob(transaction, 'removeAttachmentFiles', {
      attachmentIds: deletedRows.map(row => row.id),
    });
  }
}

export async function deleteAttachments(
  transaction: TransactionContext,
  filter: AttachmentParent | { ownerId: string },
): Promise<void> {
  await scheduleFileRemoval(transaction, await deleteAttachmentRows(transaction, filter));
}

/** Call it before a conversation is erased: parentId has no foreign key to cascade through. */
export async function deleteChatAttachments(
  transaction: TransactionContext,
  conversationId: string,
): Promise<void> {
  await scheduleFileRemoval(
    transaction,
    await deleteChatAttachmentRows(transaction, conversationId),
  );
}
