import { PDF_MIME_TYPE } from '@sidefoot/api-contract';

import { copyMediaFile } from '../../adapters/mediaStorage';
import type { TransactionContext } from '../../database/transaction';
import { insertAttachment, lockUncopiedAttachments, type AttachmentParent } from './repository';

/**
 * Copies the attachments of sourceParentId that `parent` has no copy of yet. A copy keeps its
 * ownerId, so it is deleted with the owner's account.
 */
export async function copyAttachments(
  transaction: TransactionContext,
  sourceParentId: string,
  parent: AttachmentParent,
): Promise<void> {
  const sources = await lockUncopiedAttachments(transaction, sourceParentId, parent.parentId);
  for (const { id: sourceId, ...fields } of sources) {
    const copy = await insertAttachment(transaction, { ...fields, ...parent, sourceId });
    await copyMediaFile(transaction.config, sourceId, copy.id, 'full');
    if (copy.mime !== PDF_MIME_TYPE) {
      await copyMediaFile(transaction.config, sourceId, copy.id, 'thumbnail');
    }
  }
}
