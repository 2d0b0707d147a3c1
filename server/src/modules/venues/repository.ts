import { idSchema, type Venue } from '@sidefoot/api-contract';
import type { Coordinates } from '@sidefoot/api-contract/distance';
import { sql, type Insertable, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';

import type { DatabaseContext } from '../../context';
import type { DB, Venues } from '../../database/schema';
import type { PageRequest } from '../../http/paging';
import { getGridCell, listGridCells } from '../cities/geography';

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

/** In a transaction, the lock keeps the coordinates valid until a match has copied them. */
export function findVenue(
  context: DatabaseContext,
  venueId: string,
): Promise<VenueRow | undefined> {
  return selectVenues(context)
    .where('venues.id', '=', venueId)
    .forKeyShare('venues')
    .executeTakeFirst();
}

/** Ordered by name. */
export function findVenues(context: DatabaseContext, venueIds: string[]): Promise<VenueRow[]> {
  return selectVenues(context)
    .where(sql<boolean>`venues.id = any(${venueIds})`)
    .orderBy('venues.searchName')
    .orderBy('venues.id')
    .execute();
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

/** Returns the new venue, or the city's venue with the same normalized name and address. */
export async function findOrInsertVenue(
  { database }: DatabaseContext,
  venue: Insertable<Venues>,
): Promise<Pick<Venue, 'id' | 'hasPin'>> {
  await database
    .insertInto('venues')
    .values(venue)
    .onConflict(conflict => conflict.doNothing())
    .execute();
  return database
    .selectFrom('venues')
    .select(['id', 'hasPin'])
    .where('cityId', '=', venue.cityId)
    .where(sql<boolean>`md5(search_name) = md5(${venue.searchName})`)
    .where(sql<boolean>`md5(search_address) = md5(${venue.searchAddress})`)
    .executeTakeFirstOrThrow();
}

/** Does nothing when the venue has a pin. A foreign key cascades the coordinates to its matches. */
export async function addVenuePin(
  { database }: DatabaseContext,
  venueId: string,
  pin: Coordinates,
): Promise<void> {
  // Lock the matches before the venue, as a match edit does, to avoid a deadlock with it.
  await database
    .selectFrom('matches')
    .select('id')
    .where('venueId', '=', venueId)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  await database
    .updateTable('venues')
    .set({ ...pin, gridCell: getGridCell(pin), hasPin: true })
    .where('id', '=', venueId)
    .where('hasPin', '=', false)
    .execute();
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
