const LATIN_LETTERS = 'abcdefghijklmnopqrstuvwxyz ';
const MAX_QUALIFIER_WORD_COUNT = 5;

/** One way to read a query: a city's name, then a region or country ('' for none). */
export interface QuerySplit {
  name: string;
  qualifier: string;
}

export function listQuerySplits(query: string): QuerySplit[] {
  const words = query.split(' ');
  const splitCount = Math.min(words.length, MAX_QUALIFIER_WORD_COUNT + 1);
  return Array.from({ length: splitCount }, (_, qualifierWordCount) => {
    const splitIndex = words.length - qualifierWordCount;
    return {
      name: words.slice(0, splitIndex).join(' '),
      qualifier: words.slice(splitIndex).join(' '),
    };
  });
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
