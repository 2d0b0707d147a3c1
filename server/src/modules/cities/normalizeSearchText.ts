/** Letters that NFKD does not decompose, with what people type instead. */
const FOLDED_LETTERS: Record<string, string> = {
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  ı: 'i',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  æ: 'ae',
  œ: 'oe',
  ħ: 'h',
  ς: 'σ',
};
const FOLDED_LETTER_PATTERN = new RegExp(`[${Object.keys(FOLDED_LETTERS).join('')}]`, 'g');
/** Words that GeoNames and people add to a county's name: "Provincia de Málaga", "Co. Cork". */
const COUNTY_DESIGNATORS = new Set(
  'borough city co county de di district of province provincia'.split(' '),
);

/**
 * Reduces text to lowercase letters and digits, with one space between words. Stored terms are
 * normalized with this function too, so a change needs a new CITY_IMPORT_VERSION.
 */
export function normalizeSearchText(text: string): string {
  return (
    text
      // Before NFKD, which would spell out emoji such as ™ and ℹ as letters.
      .replace(/\p{Extended_Pictographic}|\d\uFE0F?\u20E3/gu, ' ')
      .normalize('NFKD')
      .toLowerCase()
      .replace(/\p{M}|\p{Cf}|['’‘ʻʼ`]/gu, '')
      .replace(FOLDED_LETTER_PATTERN, letter => FOLDED_LETTERS[letter] ?? letter)
      .replace(/[^\p{L}\p{N}]+/gu, ' ')
      .trim()
  );
}

export function normalizeDistinct(texts: string[]): string[] {
  return [...new Set(texts.map(normalizeSearchText))].filter(text => text !== '');
}

export function normalizeCountyName(text: string): string {
  return normalizeSearchText(text)
    .split(' ')
    .filter(word => !COUNTY_DESIGNATORS.has(word))
    .join(' ');
}

export function removeSpaces(text: string): string {
  return text.replaceAll(' ', '');
}

/** Returns "nsw" for "New South Wales", and '' for a single word. */
export function getInitials(text: string): string {
  const words = normalizeSearchText(text).split(' ');
  return words.length > 1 ? words.map(([letter]) => letter).join('') : '';
}
