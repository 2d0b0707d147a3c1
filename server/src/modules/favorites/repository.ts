import { MAX_NEXT_MATCHES, type NextMatch } from '@sidefoot/api-contract';
import { sql } from 'kysely';

import type { DatabaseContext } from '../../context';
import { hasNoBlockBetween } from '../blocks/blockRule';
import { isListedMatch } from '../cities/matchConditions';

export async function findFavoriteVenueIds(
  { database }: DatabaseContext,
  userId: string,
): Promise<string[]> {
  const rows = await database
    .selectFrom('favoriteVenues')
    .select('venueId')
    .where('userId', '=', userId)
    .execute();
  return rows.map(row => row.venueId);
}

/** Finds up to MAX_NEXT_MATCHES listed matches at each venue, soonest first. */
export async function findNextMatches(
  { database }: DatabaseContext,
  viewerId: string,
  venueIds: string[],
  now: Date,
): Promise<NextMatch[]> {
  const { rows } = await sql<NextMatch>`
    select id, venue_id, title, start_local, capacity, confirmed_count
    from unnest(${venueIds}::uuid[]) as favorite_id
    cross join lateral (
      select * from matches
      where venue_id = favorite_id and ${isListedMatch(now)}
        and ${hasNoBlockBetween(viewerId, sql`matches.organizer_id`)}
      order by start_utc, id limit ${sql.lit(MAX_NEXT_MATCHES)}
    ) as next_matches
    order by start_utc, id`.execute(database);
  return rows;
}

export async function insertFavorite(
  { database }: DatabaseContext,
  userId: string,
  venueId: string,
): Promise<void> {
  await database
    .insertInto('favoriteVenues')
    .values({ userId, venueId })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function deleteFavorite(
  { database }: DatabaseContext,
  userId: string,
  venueId: string,
): Promise<void> {
  await database
    .deleteFrom('favoriteVenues')
    .where('userId', '=', userId)
    .where('venueId', '=', venueId)
    .execute();
}

export async function deleteFavoritesOfUser(
  { database }: DatabaseContext,
  userId: string,
): Promise<void> {
  await database.deleteFrom('favoriteVenues').where('userId', '=', userId).execute();
}
