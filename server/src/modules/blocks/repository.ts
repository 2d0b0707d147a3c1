import type { Author } from '@sidefoot/api-contract';
import { sql } from 'kysely';

import type { DatabaseContext } from '../../context';
import type { PageRequest, TimeCursor } from '../../http/paging';
import { selectAuthor } from '../users/author';

export interface BlockKey {
  blockerId: string;
  blockedId: string;
}

/** Returns false when the block already exists. */
export async function insertBlock(
  { database }: DatabaseContext,
  block: BlockKey,
  createdAt: Date,
): Promise<boolean> {
  const insertedRow = await database
    .insertInto('blocks')
    .values({ ...block, createdAt })
    .onConflict(conflict => conflict.doNothing())
    .returning('blockerId')
    .executeTakeFirst();
  return insertedRow !== undefined;
}

/** Returns false when there was no block. */
export async function deleteBlock(
  { database }: DatabaseContext,
  block: BlockKey,
): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('blocks')
    .where(eb => eb.and({ ...block }))
    .executeTakeFirst();
  return numDeletedRows > 0;
}

/** Newest first, without deleted accounts. */
export function findBlockedPlayers(
  { database }: DatabaseContext,
  blockerId: string,
  { after, rowLimit }: PageRequest<TimeCursor>,
): Promise<{ player: Author; createdAt: Date }[]> {
  const query = database
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocks.blockedId')
    .select(['blocks.createdAt', selectAuthor(sql.ref('blocks.blockedId')).as('player')])
    .where('blockerId', '=', blockerId)
    .where('users.status', '<>', 'deleted')
    .orderBy('blocks.createdAt', 'desc')
    .orderBy('blockedId', 'desc')
    .limit(rowLimit);
  return (
    after
      ? query.where(sql<boolean>`(blocks.created_at, blocked_id) < (${after.time}, ${after.id})`)
      : query
  ).execute();
}
