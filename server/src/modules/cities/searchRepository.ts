import type { Coordinates } from '@sidefoot/api-contract/distance';
import { sql, type RawBuilder } from 'kysely';

import type { DatabaseContext } from '../../context';

export const MAX_PRECOMPUTED_PREFIX_LENGTH = 3;
const MAX_CANDIDATES_PER_LOOKUP = 30;
const MAX_SIMILAR_CANDIDATES = 60;

/** Orders terms as scoreCandidate does: an alternate name counts as a hundredth of the population. */
export const TERM_WEIGHT = sql`(case when is_alternate then population / 100 else population end)`;

/** pg parses the qualifiers faster as JSON than as an array literal. */
const CITY_COLUMNS = sql`population, lat, lon, search_county, to_json(qualifiers) as qualifiers`;

export interface CityCandidate extends Coordinates {
  cityId: string;
  term: string;
  isAlternate: boolean;
  population: number;
  searchCounty: string;
  qualifiers: string[];
}

interface TermLookup {
  /** Every city with one of these terms is returned, since a qualifier can select the smallest. */
  wholeTerms: string[];
  /** Only the largest cities with one of these prefixes are returned. */
  prefixes: string[];
  /** Returns the largest cities of the regions and countries with this name. */
  areaTerm?: string;
}

/** A range, because LIKE uses an index only for a constant pattern. chr(1114111) is the last code point. */
function startsWith(text: RawBuilder<unknown>, prefix: RawBuilder<unknown>): RawBuilder<boolean> {
  return sql`${text} >= ${prefix} and ${text} < ${prefix} || chr(1114111)`;
}

/**
 * Normalized terms hold no comma, and joining them is faster than pg's escaping of each. The
 * subselect hides their number, so that PostgreSQL reuses one plan.
 */
function toTextArray(terms: string[]): RawBuilder<string[]> {
  return sql`(select string_to_array(${terms.join(',')}, ','))::text[]`;
}

export async function findCandidatesByTerm(
  { database }: DatabaseContext,
  { wholeTerms, prefixes, areaTerm = '' }: TermLookup,
): Promise<CityCandidate[]> {
  const shortPrefixes = prefixes.filter(({ length }) => length <= MAX_PRECOMPUTED_PREFIX_LENGTH);
  const longPrefixes = prefixes.filter(({ length }) => length > MAX_PRECOMPUTED_PREFIX_LENGTH);
  const { rows } = await sql<CityCandidate>`
    select city_id, term, is_alternate, ${CITY_COLUMNS}
    from (
      select term, city_id, is_alternate from city_terms
      where term = any(${toTextArray(wholeTerms)})
      union all
      select term, city_id, is_alternate from city_prefixes
      where prefix = any(${toTextArray(shortPrefixes)})
      union all
      select term, city_id, true as is_alternate from city_area_terms where term = ${areaTerm}
      union all (
        select term, city_id, is_alternate
        from unnest(${toTextArray(longPrefixes)}) as prefix
        cross join lateral (
          -- OFFSET 0 keeps this a range scan per prefix.
          select * from city_terms where ${startsWith(sql`term`, sql`prefix`)} offset 0
        ) as terms
        order by ${TERM_WEIGHT} desc limit ${sql.lit(MAX_CANDIDATES_PER_LOOKUP)}
      )
    ) as candidates
    join cities on cities.id = city_id`.execute(database);
  return rows;
}

/** Of the primary names with one of the prefixes or with the suffix, returns those most like `name`. */
export async function findCandidatesByAffix(
  { database }: DatabaseContext,
  { name, prefixes, suffix }: { name: string; prefixes: string[]; suffix: string },
): Promise<CityCandidate[]> {
  const { rows } = await sql<CityCandidate>`
    select id as city_id, search_name as term, false as is_alternate, ${CITY_COLUMNS}
    from cities
    where id = any(array(
      select id from (
        select id, search_name from unnest(${toTextArray(prefixes)}) as prefix
        cross join lateral (
          select id, search_name from cities where ${startsWith(sql`search_name`, sql`prefix`)} offset 0
        ) as by_prefix
        union
        select id, search_name from cities
        where ${startsWith(sql`reverse(search_name)`, sql`reverse(${suffix})`)}
      ) as names
      where abs(length(search_name) - length(${name})) <= 2
      order by similarity(search_name, ${name}) desc
      limit ${sql.lit(MAX_SIMILAR_CANDIDATES)}
    ))`.execute(database);
  return rows;
}
