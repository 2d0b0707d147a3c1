import { MAX_CITY_RESULTS, type CityResult } from '@sidefoot/api-contract';

import type { ServiceContext } from '../../context';
import { normalizeSearchText } from './normalizeSearchText';
import { listOneEditVariants, listQuerySplits } from './queryVariants';
import { rankCandidates, type RankedCity } from './rankCandidates';
import { findCandidatesByTerm, findCandidatesByTrigram } from './searchRepository';
import { getCityResults } from './service';

const EDITED_QUERY_LENGTH = { min: 4, max: 30 };
const MIN_EDITED_PREFIX_LENGTH = 6;
const MIN_TRIGRAM_QUERY_LENGTH = 8;
/** The score of a prefix of the name of a town of 1,000 people. */
const GOOD_SCORE = 3;

async function rankCities(context: ServiceContext, query: string): Promise<RankedCity[]> {
  const allowsEdits =
    query.length >= EDITED_QUERY_LENGTH.min && query.length <= EDITED_QUERY_LENGTH.max;
  const variants = allowsEdits ? listOneEditVariants(query) : [];
  const candidates = await findCandidatesByTerm(context, {
    wholeTerms: [...listQuerySplits(query).map(split => split.name), ...variants],
    prefix: query,
    editedPrefixes: query.length >= MIN_EDITED_PREFIX_LENGTH ? variants : [],
  });
  const rankedCities = rankCandidates(query, candidates);
  if (
    query.length < MIN_TRIGRAM_QUERY_LENGTH ||
    rankedCities.some(city => city.score >= GOOD_SCORE)
  ) {
    return rankedCities;
  }
  return rankCandidates(query, [...candidates, ...(await findCandidatesByTrigram(context, query))]);
}

export async function searchCities(
  context: ServiceContext,
  typedQuery: string,
): Promise<CityResult[]> {
  const query = normalizeSearchText(typedQuery);
  if (query === '') {
    return [];
  }
  const rankedCities = await rankCities(context, query);
  return getCityResults(
    context,
    rankedCities.slice(0, MAX_CITY_RESULTS).map(city => city.cityId),
  );
}
