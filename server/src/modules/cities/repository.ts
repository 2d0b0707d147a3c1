import { DEFAULT_RADIUS_KM, MAX_EXACT_MATCH_COUNT, type City } from '@sidefoot/api-contract';
import { sql } from 'kysely';

import type { DatabaseContext } from '../../context';
import { listGridCells } from './geography';

export type CitySummaryRow = Omit<City, 'utcOffsetMinutes'>;

/** Returns the cities in the order of cityIds. */
export function findCities(
  { database }: DatabaseContext,
  cityIds: string[],
): Promise<CitySummaryRow[]> {
  return database
    .selectFrom('cities')
    .select(['id', 'name', 'region', 'country', 'lat', 'lon', 'timeZone'])
    .where(eb => eb('id', '=', eb.fn.any(eb.val(cityIds))))
    .orderBy(sql`array_position(${cityIds}, id)`)
    .execute();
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
    cells: listGridCells({ lat, lon }, DEFAULT_RADIUS_KM),
  }));
  const { rows } = await sql<{ id: string; matchCount: number }>`
    select area.id, (
      select count(*) from (
        select from unnest(area.cells) as cell
        join matches on matches.grid_cell = cell
        where cancelled_at is null and not hidden and start_utc > ${now}
          and distance_km(area.lat, area.lon, matches.lat, matches.lon) <= ${sql.lit(DEFAULT_RADIUS_KM)}
        limit ${sql.lit(MAX_EXACT_MATCH_COUNT + 1)}
      ) as upcoming
    ) as match_count
    from json_to_recordset(${JSON.stringify(areas)}) as area(id text, lat float8, lon float8, cells integer[])
  `.execute(database);
  return new Map(rows.map(row => [row.id, row.matchCount]));
}
