import { DEFAULT_RADIUS_KM, MAX_EXACT_MATCH_COUNT, type City } from '@sidefoot/api-contract';
import { sql } from 'kysely';

import type { DatabaseContext } from '../../context';
import { getDegreeSpans, listGridCells } from './geography';
import { isListedMatch, isMatchInCircle } from './matchConditions';

const SAMPLED_MATCHES_PER_CELL = 10;

export type CitySummaryRow = Omit<City, 'timeZoneLabel' | 'utcOffsetMinutes'>;

/** Returns the cities in the order of cityIds. The subselect lets PostgreSQL reuse one plan. */
export function findCities(
  { database }: DatabaseContext,
  cityIds: string[],
): Promise<CitySummaryRow[]> {
  return database
    .selectFrom('cities')
    .select(['id', 'name', 'region', 'country', 'lat', 'lon', 'timeZone'])
    .where(sql<boolean>`id = any((select ${cityIds}::text[])::text[])`)
    .orderBy(sql`array_position(${cityIds}, id)`)
    .execute();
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

/** Counts the listed matches within the default radius of each city, up to MAX_EXACT_MATCH_COUNT + 1. */
export async function countUpcomingMatches(
  { database }: DatabaseContext,
  cities: CitySummaryRow[],
  now: Date,
): Promise<Map<string, number>> {
  const areas = cities.map(({ id, lat, lon }) => ({
    id,
    lat,
    lon,
    ...getDegreeSpans({ lat, lon }, DEFAULT_RADIUS_KM),
    cells: listGridCells({ lat, lon }, DEFAULT_RADIUS_KM),
  }));
  const isInArea = isMatchInCircle({
    lat: sql`area.lat`,
    lon: sql`area.lon`,
    latSpan: sql`area."latSpan"`,
    lonSpan: sql`area."lonSpan"`,
    radiusKm: sql.lit(DEFAULT_RADIUS_KM),
  });
  const { rows } = await sql<{ id: string; matchCount: number }>`
    select area.id, (
      select count(*) from (
        select from unnest(area.cells) as cell
        join matches on matches.grid_cell = cell
        where ${isListedMatch(now)} and ${isInArea}
        limit ${sql.lit(MAX_EXACT_MATCH_COUNT + 1)}
      ) as upcoming
    ) as match_count
    from json_to_recordset(${JSON.stringify(areas)})
      as area(id text, lat float8, lon float8, "latSpan" float8, "lonSpan" float8, cells integer[])
  `.execute(database);
  return new Map(rows.map(row => [row.id, row.matchCount]));
}
