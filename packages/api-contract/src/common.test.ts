import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createMultilineSchema, createSingleLineSchema } from './common';

const singleLineSchema = createSingleLineSchema({ min: 2, max: 40 });
const multilineSchema = createMultilineSchema({ min: 0, max: 100 });

it('collapses whitespace and composes accents in a single line', () => {
  expect(singleLineSchema.parse('  Jose\u0301 \n  Luis ')).toBe('Jos\u00e9 Luis');
});

it('converts CRLF to LF in multiline text', () => {
  expect(multilineSchema.parse('first\r\nsecond\r\n')).toBe('first\nsecond');
});

it.each([
  ['NUL', 'a\0b'],
  ['a lone surrogate', 'ab\ud800'],
  ['only invisible characters', '\u200b\u200b\u3164'],
])('rejects text with %s', (_name, text) => {
  expect(singleLineSchema.safeParse(text).success).toBe(false);
});

it('returns accepted text unchanged when it is parsed again', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), text => {
      const result = singleLineSchema.safeParse(text);
      fc.pre(result.success);

      expect(singleLineSchema.parse(result.data)).toBe(result.data);
    }),
  );
});
