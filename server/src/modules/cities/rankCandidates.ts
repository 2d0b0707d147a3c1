import getEditDistance from 'damerau-levenshtein';

import { removeSpaces } from './normalizeSearchText';
import type { CityQuery, QuerySplit } from './queryVariants';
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
/** Below UNMATCHED_QUALIFIER_SCORE, so that "canterbury kent" finds Canterbury before Kent. */
const UNMATCHED_LEADING_WORDS_SCORE = -9.5;
/** Some administrative seats have a recorded population of 0. */
const MIN_SCORED_POPULATION = 500;

export const MIN_ONE_EDIT_LENGTH = 4;
export const MIN_TWO_EDIT_LENGTH = 7;

export interface RankedCity {
  cityId: string;
  score: number;
}

function getMaxEditCount({ length }: string): number {
  return Number(length >= MIN_ONE_EDIT_LENGTH) + Number(length >= MIN_TWO_EDIT_LENGTH);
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

function scoreNameFirstSplit({ name, qualifier }: QuerySplit, candidate: CityCandidate): number {
  const nameScore = scoreName(name, candidate);
  return nameScore === -Infinity
    ? nameScore
    : nameScore + scoreQualifier(removeSpaces(qualifier), candidate.qualifiers);
}

/** This order is rare, so it counts only for a whole name without a typo. */
function scoreNameLastSplit({ name, qualifier }: QuerySplit, candidate: CityCandidate): number {
  if (name !== candidate.term) {
    return -Infinity;
  }
  const isQualifier = candidate.qualifiers.includes(removeSpaces(qualifier));
  return (
    scoreName(name, candidate) +
    (isQualifier ? LEADING_QUALIFIER_SCORE : UNMATCHED_LEADING_WORDS_SCORE)
  );
}

/** Scores the candidate under the best split of the query. -Infinity means that none fits. */
export function scoreCandidate(query: CityQuery, candidate: CityCandidate): RankedCity {
  const splitScores = [
    ...query.nameFirstSplits.map(split => scoreNameFirstSplit(split, candidate)),
    ...query.nameLastSplits.map(split => scoreNameLastSplit(split, candidate)),
  ];
  return {
    cityId: candidate.cityId,
    score:
      Math.log10(Math.max(candidate.population, MIN_SCORED_POPULATION)) + Math.max(...splitScores),
  };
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
