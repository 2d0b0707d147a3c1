import { getDistanceKm } from '@sidefoot/api-contract/distance';
import getEditDistance from 'damerau-levenshtein';

import { normalizeCountyName, removeSpaces } from './normalizeSearchText';
import type { CityQuery, LeadingWordsSplit, QuerySplit } from './queryVariants';
import type { CityCandidate } from './searchRepository';

// A score is log10(population) plus these terms, so -1 weighs as much as a tenth of the population.
/** Indexed by the typed length: a short text is more often an unfinished name than a whole one. */
const SHORT_WHOLE_NAME_SCORES = [0, 0, 1, 1, 1.6];
const WHOLE_NAME_SCORE = 2.2;
const WHOLE_ALTERNATE_NAME_SCORE = -1.5;
const ALTERNATE_PREFIX_SCORE = -2;
/** Added to the score of a whole name: "Frankfurt" for Frankfurt am Main. */
const OMITTED_WORDS_SCORE = -1;
const EDIT_SCORE = -3.2;
const INEXACT_QUALIFIER_SCORE = -2;
const UNMATCHED_QUALIFIER_SCORE = -9;
const LEADING_QUALIFIER_SCORE = -2;
/** Below INEXACT_QUALIFIER_SCORE, so that an unfinished word is read as a region first. */
const COUNTY_SCORE = -3;
/** Below a qualifier's 0, so that "newark new york" finds the Newark in that state first. */
const PARENT_CITY_SCORE = -2;
/** Low enough that "north sydney" finds North Sydney before Sydney. */
const COMPASS_DIRECTION_SCORE = -5;
/** Below UNMATCHED_QUALIFIER_SCORE, because the first of two names is more often the city. */
const UNMATCHED_LEADING_WORDS_SCORE = -9.5;
/** Some administrative seats have a recorded population of 0. */
const MIN_SCORED_POPULATION = 500;

const MIN_COUNTY_LENGTH = 3;
const MAX_PARENT_DISTANCE_KM = 30;
/** Of two cities of similar size, such as Minneapolis and Saint Paul, neither is the parent. */
const MIN_PARENT_POPULATION_RATIO = 2;
const COMPASS_DIRECTION_PATTERN = /^((north|south|east|west) ?)+$/;

export const MIN_ONE_EDIT_LENGTH = 4;
export const MIN_TWO_EDIT_LENGTH = 7;
const MIN_THREE_EDIT_LENGTH = 11;

export interface RankedCity {
  cityId: string;
  score: number;
}

function getMaxEditCount({ length }: string): number {
  return (
    Number(length >= MIN_ONE_EDIT_LENGTH) +
    Number(length >= MIN_TWO_EDIT_LENGTH) +
    Number(length >= MIN_THREE_EDIT_LENGTH)
  );
}

/** Returns Infinity for more than maxEditCount edits. */
function countEdits(typedText: string, text: string, maxEditCount: number): number {
  if (Math.abs(typedText.length - text.length) > maxEditCount) {
    return Infinity;
  }
  const { steps } = getEditDistance(typedText, text);
  return steps <= maxEditCount ? steps : Infinity;
}

function scoreName(name: string, { term, isAlternate }: CityCandidate): number {
  const compactName = removeSpaces(name);
  const wholeScore =
    (SHORT_WHOLE_NAME_SCORES[compactName.length] ?? WHOLE_NAME_SCORE) +
    (isAlternate ? WHOLE_ALTERNATE_NAME_SCORE : 0);
  const prefixScore = isAlternate ? ALTERNATE_PREFIX_SCORE : 0;
  if (term === name || term === compactName) {
    return wholeScore;
  }
  if (term.startsWith(name)) {
    return term[name.length] === ' '
      ? Math.max(prefixScore, wholeScore + OMITTED_WORDS_SCORE)
      : prefixScore;
  }
  const maxEditCount = getMaxEditCount(name);
  // An omitted or extra letter shifts the end of the typed prefix by one.
  const prefixEditCounts = [-1, 0, 1]
    .map(shift => name.length + shift)
    .filter(prefixLength => prefixLength < term.length)
    .map(prefixLength => countEdits(name, term.slice(0, prefixLength), maxEditCount));
  return Math.max(
    wholeScore + EDIT_SCORE * countEdits(name, term, maxEditCount),
    prefixScore + EDIT_SCORE * Math.min(...prefixEditCounts),
  );
}

/** typedText has no spaces. It can hold two qualifiers, such as a region and a country. */
function scoreQualifier(typedText: string, qualifiers: string[]): number {
  if (typedText === '') {
    return 0;
  }
  const endings = [
    typedText,
    ...qualifiers
      .filter(first => typedText.startsWith(first))
      .map(first => typedText.slice(first.length)),
  ];
  if (endings.some(ending => qualifiers.includes(ending))) {
    return 0;
  }
  const isPartialOrMistyped = (ending: string): boolean =>
    qualifiers.some(
      qualifier =>
        qualifier.startsWith(ending) ||
        (ending.length >= MIN_ONE_EDIT_LENGTH &&
          (qualifier.endsWith(ending) || countEdits(ending, qualifier, 1) === 1)),
    );
  return endings.some(isPartialOrMistyped) ? INEXACT_QUALIFIER_SCORE : UNMATCHED_QUALIFIER_SCORE;
}

function scoreSplit({ name, qualifier }: QuerySplit, candidate: CityCandidate): number {
  const nameScore = scoreName(name, candidate);
  return nameScore === -Infinity
    ? nameScore
    : nameScore + scoreQualifier(removeSpaces(qualifier), candidate.qualifiers);
}

function scoreLeadingWords(leadingWords: string, { qualifiers }: CityCandidate): number {
  if (qualifiers.includes(removeSpaces(leadingWords))) {
    return LEADING_QUALIFIER_SCORE;
  }
  return COMPASS_DIRECTION_PATTERN.test(leadingWords)
    ? COMPASS_DIRECTION_SCORE
    : UNMATCHED_LEADING_WORDS_SCORE;
}

/** typedText can be unfinished and can omit the county's first words: "yorks" for North Yorkshire. */
function isInCounty({ searchCounty }: CityCandidate, typedText: string): boolean {
  const typedCounty = normalizeCountyName(typedText);
  return typedCounty.length >= MIN_COUNTY_LENGTH && ` ${searchCounty}`.includes(` ${typedCounty}`);
}

/** These forms are rare, so they count only for a whole name without a typo. */
function scoreLeadingWordsSplit(split: LeadingWordsSplit, candidate: CityCandidate): number {
  const { leadingWords, name, qualifier } = split;
  if (candidate.term === name) {
    return scoreSplit(split, candidate) + scoreLeadingWords(leadingWords, candidate);
  }
  if (candidate.term === leadingWords && isInCounty(candidate, name)) {
    return scoreSplit({ name: leadingWords, qualifier }, candidate) + COUNTY_SCORE;
  }
  return -Infinity;
}

function toRankedCity({ cityId, population }: CityCandidate, textScore: number): RankedCity {
  return { cityId, score: Math.log10(Math.max(population, MIN_SCORED_POPULATION)) + textScore };
}

/** Scores the candidate under the best split of the query. -Infinity means that none fits. */
export function scoreCandidate(query: CityQuery, candidate: CityCandidate): RankedCity {
  const splitScores = [
    ...query.nameFirstSplits.map(split => scoreSplit(split, candidate)),
    ...query.leadingWordsSplits.map(split => scoreLeadingWordsSplit(split, candidate)),
  ];
  return toRankedCity(candidate, Math.max(...splitScores));
}

/** Excludes alternate names, of which many are former ones: Paterson, near New York City, has "Manchester". */
function isDistrictOf(district: CityCandidate, parent: CityCandidate): boolean {
  return (
    !district.isAlternate &&
    parent.population > district.population * MIN_PARENT_POPULATION_RATIO &&
    getDistanceKm(parent, district) <= MAX_PARENT_DISTANCE_KM
  );
}

function filterDistricts(candidates: CityCandidate[], parents: CityCandidate[]): CityCandidate[] {
  return candidates.filter(candidate => parents.some(parent => isDistrictOf(candidate, parent)));
}

/** Scores the districts and suburbs named with their parent city: "hackney london", "london hackney". */
export function scoreDistricts(query: CityQuery, candidates: CityCandidate[]): RankedCity[] {
  return query.leadingWordsSplits.flatMap(({ leadingWords, name, qualifier }) => {
    const firstCities = candidates.filter(({ term }) => term === leadingWords);
    const secondCities = candidates.filter(({ term }) => term === name);
    const districts = [
      ...filterDistricts(firstCities, secondCities),
      ...filterDistricts(secondCities, firstCities),
    ];
    return districts.map(district =>
      toRankedCity(
        district,
        scoreSplit({ name: district.term, qualifier }, district) + PARENT_CITY_SCORE,
      ),
    );
  });
}

/** Keeps the best score of each city that fits the query, best city first. */
export function rankCandidates(scoredCandidates: RankedCity[]): RankedCity[] {
  const bestByCityId = new Map<string, RankedCity>();
  for (const candidate of scoredCandidates) {
    if (candidate.score > (bestByCityId.get(candidate.cityId)?.score ?? -Infinity)) {
      bestByCityId.set(candidate.cityId, candidate);
    }
  }
  return [...bestByCityId.values()].sort((first, second) => second.score - first.score);
}
