import { MAX_CITY_RESULTS, type CityResult } from '@sidefoot/api-contract';

import type { DatabaseContext, ServiceContext } from '../../context';
import { removeSpaces } from './normalizeSearchText';
import {
  listOneEditVariants,
  parseCityQuery,
  type CityQuery,
  type QuerySplit,
} from './queryVariants';
import {
  MIN_ONE_EDIT_LENGTH,
  MIN_TWO_EDIT_LENGTH,
  rankCandidates,
  scoreCandidate,
  scoreDistricts,
  type RankedCity,
} from './rankCandidates';
import {
  findCandidatesByAffix,
  findCandidatesByTerm,
  type CityCandidate,
} from './searchRepository';
import { getCityResults } from './service';

const MAX_EDITED_NAME_LENGTH = 30;
const MIN_EDITED_PREFIX_LENGTH = 5;
const HEAD_SHARE = 0.6;
/** Cities that score this far below the best one are noise. */
const MAX_SCORE_GAP = 6;

type CandidateLookup = (context: DatabaseContext, query: CityQuery) => Promise<CityCandidate[]>;

function listNames(splits: QuerySplit[]): string[] {
  return splits.map(split => split.name);
}

function listTypoVariants(text: string, minLength: number): string[] {
  return text.length >= minLength && text.length <= MAX_EDITED_NAME_LENGTH
    ? listOneEditVariants(text)
    : [];
}

const findAsTyped: CandidateLookup = (context, { text, nameFirstSplits, leadingWordsSplits }) => {
  const names = listNames(nameFirstSplits);
  return findCandidatesByTerm(context, {
    wholeTerms: [...names, ...names.map(removeSpaces), ...listNames(leadingWordsSplits)],
    prefixes: [text],
    areaTerm: text,
  });
};

/** Also finds an unfinished name before a qualifier, such as "san fran ca". */
const findWithOneTypo: CandidateLookup = (context, { nameFirstSplits }) => {
  const names = listNames(nameFirstSplits);
  return findCandidatesByTerm(context, {
    wholeTerms: names.flatMap(name => listTypoVariants(name, MIN_ONE_EDIT_LENGTH)),
    prefixes: names.slice(1),
  });
};

const findUnfinishedWithOneTypo: CandidateLookup = (context, { text }) =>
  findCandidatesByTerm(context, {
    wholeTerms: [],
    prefixes: listTypoVariants(text, MIN_EDITED_PREFIX_LENGTH),
  });

/**
 * Of two typos, either at most one is in the head of the name, or none is in its tail. A name with
 * three typos is found when the same holds.
 */
const findWithTwoTypos: CandidateLookup = async (context, { nameFirstSplits }) => {
  const names = listNames(nameFirstSplits);
  const candidates: CityCandidate[] = [];
  for (const name of names.filter(({ length }) => length >= MIN_TWO_EDIT_LENGTH)) {
    const headLength = Math.floor(name.length * HEAD_SHARE);
    const prefixes = listTypoVariants(name.slice(0, headLength), MIN_ONE_EDIT_LENGTH);
    // Skips one letter, which a transposition can exchange with the last of the head.
    const suffix = name.slice(headLength + 1);
    candidates.push(...(await findCandidatesByAffix(context, { name, prefixes, suffix })));
  }
  return candidates;
};

/** Cheapest first. The search ends after a stage when a city has reached its sufficientScore. */
const SEARCH_STAGES = [
  { findCandidates: findAsTyped, sufficientScore: 4.5 },
  { findCandidates: findWithOneTypo, sufficientScore: 4 },
  { findCandidates: findUnfinishedWithOneTypo, sufficientScore: 1 },
  { findCandidates: findWithTwoTypos, sufficientScore: -Infinity },
];

async function rankCities(context: DatabaseContext, query: CityQuery): Promise<RankedCity[]> {
  let rankedCities: RankedCity[] = [];
  for (const { findCandidates, sufficientScore } of SEARCH_STAGES) {
    const candidates = await findCandidates(context, query);
    rankedCities = rankCandidates([
      ...rankedCities,
      ...candidates.map(candidate => scoreCandidate(query, candidate)),
      ...scoreDistricts(query, candidates),
    ]);
    const [best] = rankedCities;
    if (best && best.score >= sufficientScore) {
      return rankedCities.filter(city => city.score >= best.score - MAX_SCORE_GAP);
    }
  }
  return [];
}

export async function searchCities(
  context: ServiceContext,
  typedQuery: string,
): Promise<CityResult[]> {
  const query = parseCityQuery(typedQuery);
  if (query.text === '') {
    return [];
  }
  const rankedCities = await rankCities(context, query);
  return getCityResults(
    context,
    rankedCities.slice(0, MAX_CITY_RESULTS).map(city => city.cityId),
  );
}
