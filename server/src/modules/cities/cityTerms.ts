import {
  getInitials,
  normalizeDistinct,
  normalizeSearchText,
  removeSpaces,
} from './normalizeSearchText';

/** Words of place names, by their abbreviation. An abbreviation expands to its first word. */
const WORDS_BY_ABBREVIATION = new Map([
  ['st', ['saint', 'sankt', 'sint']],
  ['ste', ['sainte']],
  ['sta', ['santa']],
  ['sto', ['santo']],
  ['ft', ['fort']],
  ['mt', ['mount', 'mountain']],
  ['pt', ['port', 'point']],
  ['cd', ['ciudad']],
  ['n', ['north']],
  ['s', ['south']],
  ['e', ['east']],
  ['w', ['west']],
]);
const ABBREVIATIONS_BY_WORD = new Map(
  [...WORDS_BY_ABBREVIATION].flatMap(([abbreviation, words]) =>
    words.map(word => [word, abbreviation] as const),
  ),
);
/** Smaller cities are not known by their initials or by the end of their name. */
const MIN_SHORT_FORM_POPULATION = 100_000;

interface CityNames {
  name: string;
  alternateNames: string[];
  population: number;
}

/** Returns the ways to type a name that count as the name itself. */
function listSpellings(name: string): string[] {
  const words = normalizeSearchText(name).split(' ');
  const abbreviatedWords = words.map(word => ABBREVIATIONS_BY_WORD.get(word) ?? word);
  return [
    name,
    removeSpaces(words.join(' ')),
    abbreviatedWords.join(' '),
    abbreviatedWords.join(''),
    words.map(word => WORDS_BY_ABBREVIATION.get(word)?.[0] ?? word).join(' '),
    // "Muenster" for "Münster", and "Halle" for "Halle (Saale)".
    name.replace(/[äöü]/gi, '$&e'),
    name.replace(/[(/].*/, ''),
  ];
}

/** Returns "rdj", "de janeiro" and "janeiro" for "Rio de Janeiro". */
function listShortForms(name: string): string[] {
  const [, ...laterWords] = normalizeSearchText(name).split(' ');
  return [getInitials(name), ...laterWords.map((_, index) => laterWords.slice(index).join(' '))];
}

/** Returns the normalized texts under which the search finds a city. */
export function listCityTerms({
  name,
  alternateNames,
  population,
}: CityNames): { term: string; isAlternate: boolean }[] {
  const hasShortForms = population >= MIN_SHORT_FORM_POPULATION;
  const primaryTerms = new Set(normalizeDistinct(listSpellings(name)));
  const alternateTerms = normalizeDistinct(alternateNames);
  // Initials that GeoNames lists too ("LA", "NYC") are in common use.
  if (hasShortForms && alternateTerms.includes(getInitials(name))) {
    primaryTerms.add(getInitials(name));
  }
  const shortTerms = hasShortForms ? normalizeDistinct(listShortForms(name)) : [];
  return [...new Set([...primaryTerms, ...alternateTerms, ...shortTerms])].map(term => ({
    term,
    isAlternate: !primaryTerms.has(term),
  }));
}
