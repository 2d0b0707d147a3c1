import { MAX_CITY_RESULTS } from '@sidefoot/api-contract';
import { sql, type Selectable } from 'kysely';

import type { DatabaseContext } from '../../context';
import type { Cities, CityAreaTerms, CityTerms } from '../../database/schema';
import { MAX_PRECOMPUTED_PREFIX_LENGTH, TERM_WEIGHT } from './searchRepository';

export type CityRow = Selectable<Cities>;
export type CityTermRow = Selectable<CityTerms>;
export type CityAreaTermRow = Selectable<CityAreaTerms>;

/** Makes a concurrent import wait. Reads are not blocked. */
export async function lockCityImport({ database }: DatabaseContext): Promise<void> {
  await sql`lock table cities in share row exclusive mode`.execute(database);
}

export async function hasCityImport(
  { database }: DatabaseContext,
  version: number,
): Promise<boolean> {
  const row = await database
    .selectFrom('cityImports')
    .select('version')
    .where('version', '=', version)
    .executeTakeFirst();
  return row !== undefined;
}

export async function insertCityImport(
  { database }: DatabaseContext,
  version: number,
): Promise<void> {
  await database.insertInto('cityImports').values({ version }).execute();
}

/** TRUNCATE would block searches until the import commits. */
export async function deleteCitySearchTerms({ database }: DatabaseContext): Promise<void> {
  await database.deleteFrom('cityTerms').execute();
  await database.deleteFrom('cityPrefixes').execute();
  await database.deleteFrom('cityAreaTerms').execute();
}

/** Of an existing city, only the search columns change: venues and matches copy its position and time zone. */
export async function upsertCities({ database }: DatabaseContext, rows: CityRow[]): Promise<void> {
  await sql`
    insert into cities (id, name, region, country, lat, lon, grid_cell, area_cells, lat_span, lon_span,
                        time_zone, population, feature_code, search_name, search_county, qualifiers)
    select * from json_to_recordset(${JSON.stringify(rows)}) as city(
      id text, name text, region text, country text, lat float8, lon float8, "gridCell" integer,
      "areaCells" integer[], "latSpan" float8, "lonSpan" float8,
      "timeZone" text, population integer, "featureCode" text, "searchName" text,
      "searchCounty" text, qualifiers text[]
    )
    on conflict (id) do update set
      search_name = excluded.search_name,
      search_county = excluded.search_county,
      qualifiers = excluded.qualifiers`.execute(database);
}

export async function insertCityTerms(
  { database }: DatabaseContext,
  rows: CityTermRow[],
): Promise<void> {
  await sql`
    insert into city_terms (term, city_id, is_alternate, population)
    select * from json_to_recordset(${JSON.stringify(rows)})
      as city_term(term text, "cityId" text, "isAlternate" boolean, population integer)
  `.execute(database);
}

export async function insertCityAreaTerms(
  { database }: DatabaseContext,
  rows: CityAreaTermRow[],
): Promise<void> {
  await sql`
    insert into city_area_terms (term, city_id)
    select * from json_to_recordset(${JSON.stringify(rows)}) as area_term(term text, "cityId" text)
  `.execute(database);
}

export async function insertCityPrefixes({ database }: DatabaseContext): Promise<void> {
  await sql`
    with best_term_per_city as (
      select distinct on (prefix, city_id)
        left(term, prefix_length) as prefix, term, city_id, is_alternate, ${TERM_WEIGHT} as weight
      from city_terms, generate_series(1, ${MAX_PRECOMPUTED_PREFIX_LENGTH}) as prefix_length
      order by prefix, city_id, is_alternate
    ), ranked as (
      select *, row_number() over (partition by prefix order by weight desc) as rank
      from best_term_per_city
    )
    insert into city_prefixes (prefix, term, city_id, is_alternate)
    select prefix, term, city_id, is_alternate from ranked where rank <= ${MAX_CITY_RESULTS}
  `.execute(database);
}

/** Index-only scans need the visibility map that VACUUM builds. */
export async function analyzeCityTables({ database }: DatabaseContext): Promise<void> {
  await sql`vacuum analyze cities, city_terms, city_prefixes, city_area_terms`.execute(database);
}
