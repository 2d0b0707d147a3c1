import type { Author, PlayerVisibility } from '@sidefoot/api-contract';
import { sql } from 'kysely';

import type { DatabaseContext } from '../../context';
import type { PageRequest } from '../../http/paging';
import { getPlayerVisibility } from '../blocks/playerVisibility';
import { selectAuthor } from '../users/author';

export interface GroupMemberKey {
  groupId: string;
  userId: string;
}

export function findGroupMember(
  { database }: DatabaseContext,
  member: GroupMemberKey,
): Promise<{ isRemoved: boolean } | undefined> {
  return database
    .selectFrom('groupMembers')
    .select('isRemoved')
    .where(eb => eb.and({ ...member }))
    .executeTakeFirst();
}

export function findEarliestMember(
  { database }: DatabaseContext,
  groupId: string,
): Promise<{ userId: string } | undefined> {
  return database
    .selectFrom('groupMembers')
    .select('userId')
    .where('groupId', '=', groupId)
    .where('isRemoved', '=', false)
    .orderBy('joinOrder')
    .limit(1)
    .executeTakeFirst();
}

/** In id order, which is the order in which groups are locked. */
export function findGroupIdsOfUser(
  { database }: DatabaseContext,
  userId: string,
): Promise<{ groupId: string }[]> {
  return database
    .selectFrom('groupMembers')
    .select('groupId')
    .where('userId', '=', userId)
    .orderBy('groupId')
    .execute();
}

/** Includes the members whom the viewer blocked, so that an owner can still remove them. */
export function findVisibleMembers(
  { database }: DatabaseContext,
  viewerId: string,
  groupId: string,
  { after = 0, rowLimit }: PageRequest<number>,
): Promise<{ member: Author; joinOrder: number; visibility: PlayerVisibility }[]> {
  const visibility = getPlayerVisibility(viewerId, sql.ref('userId'));
  return database
    .selectFrom('groupMembers')
    .select([
      'joinOrder',
      selectAuthor(sql.ref('userId')).as('member'),
      visibility.as('visibility'),
    ])
    .where('groupId', '=', groupId)
    .where('isRemoved', '=', false)
    .where(visibility, '<>', 'anonymous')
    .where('joinOrder', '>', after)
    .orderBy('joinOrder')
    .limit(rowLimit)
    .execute();
}

export async function insertGroupMember(
  { database }: DatabaseContext,
  member: GroupMemberKey,
): Promise<void> {
  await database.insertInto('groupMembers').values(member).execute();
}

export async function deleteGroupMember(
  { database }: DatabaseContext,
  member: GroupMemberKey,
): Promise<void> {
  await database
    .deleteFrom('groupMembers')
    .where(eb => eb.and({ ...member }))
    .execute();
}

export async function markGroupMemberRemoved(
  { database }: DatabaseContext,
  member: GroupMemberKey,
): Promise<void> {
  await database
    .updateTable('groupMembers')
    .set({ isRemoved: true })
    .where(eb => eb.and({ ...member }))
    .execute();
}
