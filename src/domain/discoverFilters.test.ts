import { ANY_DATE, getWeekendRange, removePastDates } from './discoverFilters';

it.each([
  ['2027-01-04', '2027-01-09'],
  ['2027-01-09', '2027-01-09'],
  ['2027-01-10', '2027-01-10'],
])('on %s, the weekend runs from %s to Sunday 2027-01-10', (today, dateFrom) => {
  expect(getWeekendRange(today)).toEqual({ dateFrom, dateTo: '2027-01-10' });
});

it('clears a date range that has passed', () => {
  expect(removePastDates({ dateFrom: '2027-01-05', dateTo: '2027-01-06' }, '2027-01-07')).toEqual(
    ANY_DATE,
  );
});

it('starts a partly passed date range today', () => {
  expect(removePastDates({ dateFrom: '2027-01-05', dateTo: '2027-01-09' }, '2027-01-07')).toEqual({
    dateFrom: '2027-01-07',
    dateTo: '2027-01-09',
  });
});
