import { normalizeSearchText } from './normalizeSearchText';

const POSTAL_CODE_PATTERN = /^\d{4,}$/;
const LATIN_LETTERS = 'abcdefghijklmnopqrstuvwxyz ';
const MAX_QUALIFIER_WORD_COUNT = 5;
const MAX_LEADING_WORD_COUNT = 3;

/** One way to read a query: a city's name, and other words that may be its region or country ('' for none). */
export interface QuerySplit {
  name: string;
  qualifier: string;
}

export interface LeadingWordsSplit extends QuerySplit {
  leadingWords: string;
}

export interface CityQuery {
  text: string;
  /** "portland" and "maine". The first has no qualifier. */
  nameFirstSplits: QuerySplit[];
  /** "texas" before "austin", or "hackney" before "london" and "uk". */
  leadingWordsSplits: LeadingWordsSplit[];
}

function listNameFirstSplits(words: string[]): QuerySplit[] {
  const splitCount = Math.min(words.length, MAX_QUALIFIER_WORD_COUNT + 1);
  return Array.from({ length: splitCount }, (_, qualifierWordCount) => {
    const splitIndex = words.length - qualifierWordCount;
    return {
      name: words.slice(0, splitIndex).join(' '),
      qualifier: words.slice(splitIndex).join(' '),
    };
  });
}

function listLeadingWordsSplits({ name, qualifier }: QuerySplit): LeadingWordsSplit[] {
  const words = name.split(' ');
  return words.slice(1, MAX_LEADING_WORD_COUNT + 1).map((_, index) => ({
    leadingWords: words.slice(0, index + 1).join(' '),
    name: words.slice(index + 1).join(' '),
    qualifier,
  }));
}

/** Drops a numeric postal code, which a pasted address has and the city data lacks. */
export function parseCityQuery(typedText: string): CityQuery {
  const words = normalizeSearchText(typedText)
    .split(' ')
    .filter(word => !POSTAL_CODE_PATTERN.test(word));
  const nameFirstSplits = listNameFirstSplits(words);
  return {
    text: words.join(' '),
    nameFirstSplits,
    leadingWordsSplits: nameFirstSplits.flatMap(listLeadingWordsSplits),
  };
}

/** Returns each text that is one deletion, transposition, replacement or insertion away. */
export function listOneEditVariants(text: string): string[] {
  const characters = [...text];
  // A Latin letter cannot correct a name in another script.
  const letters = /[a-z]/.test(text) ? LATIN_LETTERS : ' ';
  const variants = new Set<string>();
  for (let index = 0; index <= characters.length; index++) {
    const head = characters.slice(0, index).join('');
    const [current = '', next = '', ...rest] = characters.slice(index);
    const tail = rest.join('');
    variants.add(head + next + tail);
    variants.add(head + next + current + tail);
    for (const letter of letters) {
      variants.add(head + letter + next + tail);
      variants.add(head + letter + current + next + tail);
    }
  }
  variants.delete(text);
  return [...variants];
}
