import fc from 'fast-check';

import {
  parseCalendarDate,
  toCalendarDate,
  toDeviceZonedDate,
  toTimeOfDay,
  toZonedDate,
} from './dates';

const instants = fc.date({
  min: new Date('1980-01-01'),
  max: new Date('2040-01-01'),
  noInvalidDate: true,
});

it('keeps a calendar date through parsing and formatting', () => {
  fc.assert(
    fc.property(instants, instant => {
      const date = instant.toISOString().slice(0, 10);

      expect(toCalendarDate(parseCalendarDate(date))).toBe(date);
    }),
  );
});

it('reads the wall clock at any UTC offset', () => {
  const offsets = fc
    .integer({ min: -48, max: 56 })
    .map(quarterHours => quarterHours * 15)
    .filter(minutes => minutes >= 0 || minutes <= -60);
  fc.assert(
    fc.property(instants, offsets, (instant, utcOffsetMinutes) => {
      const zonedDate = toZonedDate(instant, utcOffsetMinutes);

      const expected = new Date(instant.getTime() + utcOffsetMinutes * 60_000)
        .toISOString()
        .slice(0, 16);
      expect(`${toCalendarDate(zonedDate)}T${toTimeOfDay(zonedDate)}`).toBe(expected);
    }),
  );
});

it("reads the wall clock at the device's UTC offset", () => {
  const date = toDeviceZonedDate(new Date('2027-01-08T02:30:00Z'), -480);

  expect([toCalendarDate(date), toTimeOfDay(date)]).toEqual(['2027-01-07', '18:30']);
});
