import { idSchema, type Venue } from '@sidefoot/api-contract';
import type { Coordinates } from '@sidefoot/api-contract/distance';
import { sql, type Insertable, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';

import type { DatabaseContext } from '../../context';
import type { DB, Venues } from '../../database/schema';
import type { PageRequest } from '../../http/paging';
import { listGridCells } from '../cities/geography';

export type VenueRow = Omit<Venue, 'timeZoneLabel'> & { matchCount: number };

export const venueCursorSchema = z.object({ matchCount: z.int32(), id: idSchema });

function selectVenues({
  database,
}: DatabaseContext): SelectQueryBuilder<DB, 'venues' | 'cities', VenueRow> {
  return database
    .selectFrom('venues')
    .innerJoin('cities', 'cities.id', 'venues.cityId')
    .select([
      'venues.id',
      'venues.name',
      'address',
      'venues.lat',
      'venues.lon',
      'hasPin',
      'cityId',
      'cities.name as cityName',
      'venues.timeZone',
      'matchCount',
    ]);
}

export function findVenue(
  context: DatabaseContext,
  venueId: string,
): Promise<VenueRow | undefined> {
  return selectVenues(context).where('venues.id', '=', venueId).executeTakeFirst();
}

interface VenueSearch {
  center: Coordinates;
  radiusKm: number;
  /** Normalized words, which hold no LIKE wildcard. Each must occur in the name or the address. */
  words: string[];
}

export function findVenuesNear(
  context: DatabaseContext,
  { center, radiusKm, words }: VenueSearch,
  { after, rowLimit }: PageRequest<z.infer<typeof venueCursorSchema>>,
): Promise<VenueRow[]> {
  let query = selectVenues(context)
    .where(sql<boolean>`venues.grid_cell = any(${listGridCells(center, radiusKm)})`)
    .where(
      sql<number>`distance_km(${center.lat}, ${center.lon}, venues.lat, venues.lon)`,
      '<=',
      radiusKm,
    )
    .where(
      sql<boolean>`venues.search_name || ' ' || search_address like all(${words.map(word => `%${word}%`)})`,
    );
  if (after) {
    query = query.where(
      sql<boolean>`(match_count, venues.id) < (${after.matchCount}, ${after.id})`,
    );
  }
  return query.orderBy('matchCount', 'desc').orderBy('venues.id', 'desc').limit(rowLimit).execute();
}

/** Returns the id of the new venue, or of the city's venue with the same normalized name and address. */
export async function upsertVenue(
  { database }: DatabaseContext,
  venue: Insertable<Venues>,
): Promise<string> {
  const { id } = await database
    .insertInto('venues')
    .values(venue)
    // DO NOTHING would return no row.
    .onConflict(conflict =>
      conflict
        .expression(sql`city_id, md5(search_name), md5(search_address)`)
        .doUpdateSet({ timeZone: venue.timeZone }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function incrementVenueMatchCount(
  { database }: DatabaseContext,
  venueId: string,
): Promise<void> {
  await database
    .updateTable('venues')
    .set(eb => ({ matchCount: eb('matchCount', '+', 1) }))
    .where('id', '=', venueId)
    .execute();
}
