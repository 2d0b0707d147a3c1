import type { Weekday } from '@sidefoot/api-contract';
import type { Insertable, Selectable } from 'kysely';

import type { DatabaseContext } from '../../context';
import type { SavedSearches } from '../../database/schema';

export type SavedSearchRow = Selectable<SavedSearches> & { weekdays: Weekday[] };

/** Newest first. */
export function findSavedSearches(
  { database }: DatabaseContext,
  userId: string,
): Promise<SavedSearchRow[]> {
  return database
    .selectFrom('savedSearches')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('sequenceNumber', 'desc')
    .$narrowType<{ weekdays: Weekday[] }>()
    .execute();
}

/** An equal search of the same user takes the new alertOn. Returns the id. */
export async function upsertSavedSearch(
  { database }: DatabaseContext,
  search: Insertable<SavedSearches>,
): Promise<string> {
  const { id } = await database
    .insertInto('savedSearches')
    .values(search)
    .onConflict(conflict =>
      conflict.constraint('saved_searches_identity').doUpdateSet({ alertOn: search.alertOn }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function updateAlertOn(
  { database }: DatabaseContext,
  searchId: string,
  alertOn: boolean,
): Promise<void> {
  await database.updateTable('savedSearches').set({ alertOn }).where('id', '=', searchId).execute();
}

export async function deleteSavedSearch(
  { database }: DatabaseContext,
  userId: string,
  searchId: string,
): Promise<void> {
  await database
    .deleteFrom('savedSearches')
    .where('userId', '=', userId)
    .where('id', '=', searchId)
    .execute();
}

export async function deleteSavedSearchesOfUser(
  { database }: DatabaseContext,
  userId: string,
): Promise<void> {
  await database.deleteFrom('savedSearches').where('userId', '=', userId).execute();
}
