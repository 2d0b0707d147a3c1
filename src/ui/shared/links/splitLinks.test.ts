import fc from 'fast-check';

import { splitLinks } from './splitLinks';

function listUrls(text: string) {
  return splitLinks(text).flatMap(({ url }) => url ?? []);
}

it.each([
  ['See http://example.com.', 'http://example.com'],
  ['(https://example.com/a_(b))', 'https://example.com/a_(b)'],
  ['“https://example.com/rules”', 'https://example.com/rules'],
  ['https://example.com/rules…', 'https://example.com/rules'],
  ['https://example.com/rules—ok', 'https://example.com/rules'],
  ['https://example.com/rules⚽', 'https://example.com/rules'],
  ['👉https://example.com/rules👈', 'https://example.com/rules'],
  ['https://example.com/2026–27_season', 'https://example.com/2026–27_season'],
  ['Www.example.com, gate 2', 'https://Www.example.com'],
  ['Here:https://example.com/@45.5,-122.6?q=a', 'https://example.com/@45.5,-122.6?q=a'],
  ['⚽ https://example.com/São_Paulo\n7 pm', 'https://example.com/São_Paulo'],
])('finds the URL in %j', (text, expectedUrl) => {
  expect(listUrls(text)).toEqual([expectedUrl]);
});

it.each([
  'at seven.be early',
  'www.sam@example.com',
  'ftp://www.example.com',
  'file:///photo.jpg',
  'javascript:alert(1)',
  'sidefoot://notifications',
])('finds no URL in %j', text => {
  expect(listUrls(text)).toEqual([]);
});

it('preserves every character of the text', () => {
  const part = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom('www.example.com', 'https://', ' ', '\r\n', 'İ'),
  );
  fc.assert(
    fc.property(fc.string({ unit: part }), text => {
      expect(
        splitLinks(text)
          .map(segment => segment.text)
          .join(''),
      ).toBe(text);
    }),
  );
});
