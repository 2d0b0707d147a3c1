import { sql, type Expression, type Insertable, type RawBuilder, type Selectable } from 'kysely';

import type { DatabaseContext } from '../../context';
import type { AttachmentParentType, Attachments } from '../../database/schema';
import type { IdempotencyKey } from '../../http/idempotency';

export type AttachmentRow = Selectable<Attachments>;
export type AttachmentSummaryRow = Pick<
  AttachmentRow,
  'id' | 'mime' | 'sizeBytes' | 'name' | 'width' | 'height'
>;

export interface AttachmentParent {
  parentType: AttachmentParentType;
  parentId: string;
}

/** A column with a parent's attachments, in order. Map its items with toAttachment. */
export function selectAttachmentsOf(
  parentId: Expression<string>,
): RawBuilder<AttachmentSummaryRow[]> {
  return sql`(
    select coalesce(json_agg(attachment), '[]') from (
      select id, mime, size_bytes, name, width, height from attachments
      where parent_id = ${parentId} order by sort_order
    ) as attachment
  )`;
}

export function findAttachment(
  { database }: DatabaseContext,
  attachmentId: string,
): Promise<AttachmentRow | undefined> {
  return database
    .selectFrom('attachments')
    .selectAll()
    .where('id', '=', attachmentId)
    .executeTakeFirst();
}

export async function findAttachmentIdByKey(
  { database }: DatabaseContext,
  idempotencyKey: IdempotencyKey,
): Promise<string | undefined> {
  const row = await database
    .selectFrom('idempotencyKeys')
    .select('resourceId')
    .where(eb => eb.and({ ...idempotencyKey }))
    .executeTakeFirst();
  return row?.resourceId ?? undefined;
}

export async function countUnattachedUploads(
  { database }: DatabaseContext,
  ownerId: string,
): Promise<number> {
  const { uploadCount } = await database
    .selectFrom('attachments')
    .select(eb => eb.fn.countAll<number>().as('uploadCount'))
    .where('ownerId', '=', ownerId)
    .where('parentId', 'is', null)
    .executeTakeFirstOrThrow();
  return uploadCount;
}

export function insertAttachment(
  { database }: DatabaseContext,
  attachment: Insertable<Attachments>,
): Promise<AttachmentRow> {
  return database
    .insertInto('attachments')
    .values(attachment)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Changes only the owner's unattached uploads, and returns those. */
export function setAttachmentParent(
  { database }: DatabaseContext,
  ownerId: string,
  attachmentIds: string[],
  parent: AttachmentParent,
): Promise<AttachmentRow[]> {
  return database
    .updateTable('attachments')
    .set({ ...parent, sortOrder: sql`array_position(${attachmentIds}, id)` })
    .where(sql<boolean>`id = any(${attachmentIds})`)
    .where('ownerId', '=', ownerId)
    .where('parentId', 'is', null)
    .returningAll()
    .execute();
}

export function deleteAttachmentRows(
  { database }: DatabaseContext,
  filter: AttachmentParent | { ownerId: string },
): Promise<{ id: string }[]> {
  return database
    .deleteFrom('attachments')
    .where(eb => eb.and({ ...filter }))
    .returning('id')
    .execute();
}

export function deleteChatAttachmentRows(
  { database }: DatabaseContext,
  conversationId: string,
): Promise<{ id: string }[]> {
  return database
    .deleteFrom('attachments')
    .using('messages')
    .whereRef('messages.id', '=', 'attachments.parentId')
    .where('conversationId', '=', conversationId)
    .returning('attachments.id')
    .execute();
}

export function deleteUnattachedRows(
  { database }: DatabaseContext,
  createdBefore: Date,
): Promise<{ id: string }[]> {
  return database
    .deleteFrom('attachments')
    .where('parentId', 'is', null)
    .where('createdAt', '<', createdBefore)
    .returning('id')
    .execute();
}

/** Finds the attachments of sourceParentId that have no copy under copyParentId. Their deletion waits for the transaction. */
export function lockUncopiedAttachments(
  { database }: DatabaseContext,
  sourceParentId: string,
  copyParentId: string,
): Promise<AttachmentRow[]> {
  const copiedIds = database
    .selectFrom('attachments')
    .select('sourceId')
    .where('parentId', '=', copyParentId);
  return database
    .selectFrom('attachments')
    .selectAll()
    .where('parentId', '=', sourceParentId)
    .where('id', 'not in', copiedIds)
    .forKeyShare()
    .execute();
}
