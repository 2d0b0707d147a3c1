import { DEFAULT_RADIUS_KM, MAX_EXACT_MATCH_COUNT, type City } from '@sidefoot/api-contract';
import { sql } from 'kysely';

import type { DatabaseContext } from '../../context';
import { isListedMatch, isMatchInCircle } from './matchConditions';

const SAMPLED_MATCHES_PER_CELL = 10;

export type CitySummaryRow = Omit<City, 'timeZoneLabel' | 'utcOffsetMinutes'>;
type CityResultRow = CitySummaryRow & { upcomingMatchCount: number };

export function findCity(
  { database }: DatabaseContext,
  cityId: string,
): Promise<CitySummaryRow | undefined> {
  return database
    .selectFrom('cities')
    .select(['id', 'name', 'region', 'country', 'lat', 'lon', 'timeZone'])
    .where('id', '=', cityId)
    .executeTakeFirst();
}

export interface CityLocationRow extends Pick<City, 'id' | 'region' | 'country' | 'lat' | 'lon'> {
  population: number;
  featureCode: string;
}

export function findCitiesInCells(
  { database }: DatabaseContext,
  cells: number[],
): Promise<CityLocationRow[]> {
  return database
    .selectFrom('cities')
    .select(['id', 'region', 'country', 'lat', 'lon', 'population', 'featureCode'])
    .where(eb => eb('gridCell', '=', eb.fn.any(eb.val(cells))))
    .execute();
}

/** Reads only the next few matches of each cell, so the cost does not grow with their number. */
export async function findCitiesWithMatches(
  { database }: DatabaseContext,
  cells: number[],
  now: Date,
): Promise<Pick<City, 'id' | 'lat' | 'lon'>[]> {
  const { rows } = await sql<Pick<City, 'id' | 'lat' | 'lon'>>`
    select distinct cities.id, cities.lat, cities.lon
    from unnest(${cells}::integer[]) as cell
    cross join lateral (
      select venue_id from matches
      where grid_cell = cell and ${isListedMatch(now)}
      order by start_utc limit ${sql.lit(SAMPLED_MATCHES_PER_CELL)}
    ) as upcoming
    join venues on venues.id = venue_id
    join cities on cities.id = city_id`.execute(database);
  return rows;
}

const IS_MATCH_IN_CITY_AREA = isMatchInCircle({
  lat: sql`cities.lat`,
  lon: sql`cities.lon`,
  latSpan: sql`lat_span`,
  lonSpan: sql`lon_span`,
  radiusKm: sql.lit(DEFAULT_RADIUS_KM),
});

/** Returns the cities in the order of cityIds. The subselect of the ids lets PostgreSQL reuse one plan. */
export async function findCitiesWithMatchCounts(
  { database }: DatabaseContext,
  cityIds: string[],
  now: Date,
): Promise<CityResultRow[]> {
  const { rows } = await sql<CityResultRow>`
    select id, name, region, country, lat, lon, time_zone, (
      select count(*) from (
        select from unnest(area_cells) as cell
        join matches on matches.grid_cell = cell
        where ${isListedMatch(now)} and ${IS_MATCH_IN_CITY_AREA}
        limit ${sql.lit(MAX_EXACT_MATCH_COUNT + 1)}
      ) as upcoming
    ) as upcoming_match_count
    from cities where id = any((select ${cityIds}::text[])::text[])
    order by array_position(${cityIds}, id)`.execute(database);
  return rows;
}
