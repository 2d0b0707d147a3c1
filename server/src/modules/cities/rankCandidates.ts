import getEditDistance from 'damerau-levenshtein';

import { listQuerySplits } from './queryVariants';
import type { CityCandidate } from './searchRepository';

// A score is log10(population) plus these terms, so -1 weighs as much as a tenth of the population.
const WHOLE_TERM_SCORES = { base: 0.5, alternateName: -1.5, perEdit: -1.5 };
const PREFIX_SCORES = { base: 0, alternateName: -2, perEdit: -2.5 };
const UNFINISHED_QUALIFIER_SCORE = -1;
const UNMATCHED_QUALIFIER_SCORE = -4;
/** Some administrative seats have a recorded population of 0. */
const MIN_SCORED_POPULATION = 500;

export interface RankedCity {
  cityId: string;
  score: number;
}

function scoreName(name: string, { term, isAlternate }: CityCandidate): number {
  const scoreAgainst = (text: string, scores: typeof PREFIX_SCORES): number =>
    scores.base +
    (isAlternate ? scores.alternateName : 0) +
    scores.perEdit * getEditDistance(name, text).steps;
  return Math.max(
    scoreAgainst(term, WHOLE_TERM_SCORES),
    // An omitted or extra letter shifts the end of the typed prefix by one.
    ...[-1, 0, 1].map(shift => scoreAgainst(term.slice(0, name.length + shift), PREFIX_SCORES)),
  );
}

function scoreQualifier(qualifier: string, { qualifiers }: CityCandidate): number {
  if (qualifier === '') {
    return 0;
  }
  const phrases = qualifiers.flatMap(first => [
    first,
    ...qualifiers.map(second => `${first} ${second}`),
  ]);
  if (phrases.includes(qualifier)) {
    return 0;
  }
  return phrases.some(phrase => phrase.startsWith(qualifier))
    ? UNFINISHED_QUALIFIER_SCORE
    : UNMATCHED_QUALIFIER_SCORE;
}

/** Gives each city the score of its best term under the best split of the query, best city first. */
export function rankCandidates(query: string, candidates: CityCandidate[]): RankedCity[] {
  const splits = listQuerySplits(query);
  const scoresByCityId = new Map<string, number>();
  for (const candidate of candidates) {
    const score =
      Math.log10(Math.max(candidate.population, MIN_SCORED_POPULATION)) +
      Math.max(
        ...splits.map(
          ({ name, qualifier }) =>
            scoreName(name, candidate) + scoreQualifier(qualifier, candidate),
        ),
      );
    scoresByCityId.set(
      candidate.cityId,
      Math.max(score, scoresByCityId.get(candidate.cityId) ?? -Infinity),
    );
  }
  return [...scoresByCityId]
    .map(([cityId, score]) => ({ cityId, score }))
    .sort((first, second) => second.score - first.score);
}
