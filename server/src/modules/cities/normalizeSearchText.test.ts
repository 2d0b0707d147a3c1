import fc from 'fast-check';
import { expect, it } from 'vitest';

import { normalizeSearchText } from './normalizeSearchText';

it.each([
  ['  São   PAULO ', 'sao paulo'],
  ['Łódź', 'lodz'],
  ['Gießen', 'giessen'],
  ['İstanbul', 'istanbul'],
  ['St. John’s', 'st johns'],
  ['Winston-Salem', 'winston salem'],
  ['東京', '東京'],
  ['⚽️ 🇧🇷 1️⃣ ℹ️', ''],
])('normalizes %j to %j', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

it('returns only words of letters and digits with single spaces between them', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), text => {
      expect(normalizeSearchText(text)).toMatch(/^([\p{L}\p{N}]+( [\p{L}\p{N}]+)*)?$/u);
    }),
  );
});
