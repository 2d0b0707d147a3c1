import { sql } from 'kysely';

import type { DatabaseContext } from '../../context';

export const MAX_PRECOMPUTED_PREFIX_LENGTH = 3;
const MAX_CANDIDATES_PER_LOOKUP = 40;

/** Orders terms as rankCandidates does: an alternate name counts as a hundredth of the population. */
export const TERM_WEIGHT = sql`(case when is_alternate then population / 100 else population end)`;

export interface CityCandidate {
  cityId: string;
  term: string;
  isAlternate: boolean;
  population: number;
  qualifiers: string[];
}

export interface TermLookup {
  /** Every city with one of these terms is returned, since a qualifier can select the smallest. */
  wholeTerms: string[];
  /** Only the largest cities are returned for each of these two. */
  prefix: string;
  editedPrefixes: string[];
}

export async function findCandidatesByTerm(
  { database }: DatabaseContext,
  lookup: TermLookup,
): Promise<CityCandidate[]> {
  const selectByPrefixes = (prefixes: string[]): unknown => sql`
    select term, city_id, is_alternate
    from unnest(${prefixes}::text[]) as prefix
    cross join lateral (
      -- OFFSET 0 keeps this a range scan per prefix.
      select * from city_terms where term >= prefix and term < prefix || chr(1114111) offset 0
    ) as terms
    order by ${TERM_WEIGHT} desc limit ${sql.lit(MAX_CANDIDATES_PER_LOOKUP)}`;

  const prefixMatches =
    lookup.prefix.length <= MAX_PRECOMPUTED_PREFIX_LENGTH
      ? sql`select term, city_id, is_alternate from city_prefixes where prefix = ${lookup.prefix}`
      : selectByPrefixes([lookup.prefix]);

  const { rows } = await sql<CityCandidate>`
    select city_id, term, is_alternate, population, qualifiers
    from (
      (select term, city_id, is_alternate from city_terms where term = any(${lookup.wholeTerms}))
      union all (${prefixMatches})
      union all (${selectByPrefixes(lookup.editedPrefixes)})
    ) as candidates
    join cities on cities.id = city_id`.execute(database);
  return rows;
}

export function findCandidatesByTrigram(
  { database }: DatabaseContext,
  query: string,
): Promise<CityCandidate[]> {
  return database
    .selectFrom('cities')
    .select([
      'id as cityId',
      'searchName as term',
      sql.lit(false).as('isAlternate'),
      'population',
      'qualifiers',
    ])
    .where(sql<boolean>`search_name % ${query}`)
    .orderBy(sql`similarity(search_name, ${query})`, 'desc')
    .limit(MAX_CANDIDATES_PER_LOOKUP)
    .execute();
}
