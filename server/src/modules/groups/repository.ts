import { DEFAULT_RADIUS_KM, idSchema, type Group } from '@sidefoot/api-contract';
import type { Coordinates } from '@sidefoot/api-contract/distance';
import {
  sql,
  type Insertable,
  type Selectable,
  type SelectQueryBuilder,
  type Updateable,
} from 'kysely';
import { z } from 'zod';

import type { DatabaseContext } from '../../context';
import type { DB, Groups } from '../../database/schema';
import type { PageRequest } from '../../http/paging';
import { listGridCells } from '../cities/geography';

export type GroupRow = Selectable<Groups>;

export const groupCursorSchema = z.object({ memberCount: z.int32(), id: idSchema });

function selectGroups(
  { database }: DatabaseContext,
  viewerId: string,
): SelectQueryBuilder<DB, 'groups' | 'cities', Group> {
  return database
    .selectFrom('groups')
    .innerJoin('cities', 'cities.id', 'groups.cityId')
    .select([
      'groups.id',
      'groups.name',
      'cityId',
      'cities.name as cityName',
      'description',
      'ownerId',
      'memberCount',
      sql<Group['viewerRole']>`(
        select case when is_removed then 'removed' when user_id = owner_id then 'owner' else 'member' end
        from group_members where group_id = groups.id and user_id = ${viewerId}
      )`.as('viewerRole'),
    ]);
}

export function findGroup(
  context: DatabaseContext,
  viewerId: string,
  groupId: string,
): Promise<Group | undefined> {
  return selectGroups(context, viewerId).where('groups.id', '=', groupId).executeTakeFirst();
}

interface GroupSearch {
  viewerId: string;
  center: Coordinates | undefined;
  /** Normalized, so it holds no LIKE wildcard. Its words must occur in the name, in order. */
  searchText: string;
}

/** Largest first. A group without members is not listed. */
export function findGroups(
  context: DatabaseContext,
  { viewerId, center, searchText }: GroupSearch,
  { after, rowLimit }: PageRequest<z.infer<typeof groupCursorSchema>>,
): Promise<Group[]> {
  let query = selectGroups(context, viewerId).where('ownerId', 'is not', null);
  if (center) {
    query = query
      .where(sql<boolean>`cities.grid_cell = any(${listGridCells(center, DEFAULT_RADIUS_KM)})`)
      .where(
        sql<number>`distance_km(${center.lat}, ${center.lon}, lat, lon)`,
        '<=',
        DEFAULT_RADIUS_KM,
      );
  }
  if (searchText !== '') {
    query = query.where('groups.searchName', 'like', `%${searchText.replaceAll(' ', '%')}%`);
  }
  if (after) {
    query = query.where(
      sql<boolean>`(member_count, groups.id) < (${after.memberCount}, ${after.id})`,
    );
  }
  return query
    .orderBy('memberCount', 'desc')
    .orderBy('groups.id', 'desc')
    .limit(rowLimit)
    .execute();
}

export function insertGroup(
  { database }: DatabaseContext,
  group: Insertable<Groups>,
): Promise<GroupRow> {
  return database.insertInto('groups').values(group).returningAll().executeTakeFirstOrThrow();
}

export function lockGroupRow(
  { database }: DatabaseContext,
  groupId: string,
): Promise<GroupRow | undefined> {
  return database
    .selectFrom('groups')
    .selectAll()
    .where('id', '=', groupId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export async function updateGroup(
  { database }: DatabaseContext,
  groupId: string,
  changes: Updateable<Groups>,
): Promise<void> {
  await database.updateTable('groups').set(changes).where('id', '=', groupId).execute();
}
