import fc from 'fast-check';
import { expect, it } from 'vitest';

import { isAdult } from './age';

it.each([
  {
    name: 'the day before the 18th birthday',
    birthDate: '2009-01-08',
    now: '2027-01-07T23:59:59.999Z',
    expected: false,
  },
  {
    name: 'the 18th birthday',
    birthDate: '2009-01-08',
    now: '2027-01-08T00:00:00.000Z',
    expected: true,
  },
  {
    name: 'February 28 for a leap-day birth',
    birthDate: '2008-02-29',
    now: '2026-02-28T23:59:59.999Z',
    expected: false,
  },
  {
    name: 'March 1 for a leap-day birth',
    birthDate: '2008-02-29',
    now: '2026-03-01T00:00:00.000Z',
    expected: true,
  },
])('returns $expected on $name', ({ birthDate, now, expected }) => {
  expect(isAdult(birthDate, new Date(now))).toBe(expected);
});

it('changes to true at 00:00 UTC, 18 years after any birth date', () => {
  const birthDates = fc.date({
    min: new Date('1900-01-01'),
    max: new Date('2030-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(birthDates, birth => {
      const birthDate = birth.toISOString().slice(0, 10);
      const comingOfAgeMs = Date.UTC(
        birth.getUTCFullYear() + 18,
        birth.getUTCMonth(),
        birth.getUTCDate(),
      );

      expect(isAdult(birthDate, new Date(comingOfAgeMs - 1))).toBe(false);
      expect(isAdult(birthDate, new Date(comingOfAgeMs))).toBe(true);
    }),
  );
});
