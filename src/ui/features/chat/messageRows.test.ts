import { toZonedDate } from '@domain/dates';

import { buildMessageRows } from './messageRows';

const FIRST_MESSAGE = { authorId: 'a', createdAt: '2027-01-08T07:50:00Z' };

function buildSecondRow(message) {
  return buildMessageRows([message, FIRST_MESSAGE], instant => toZonedDate(instant, -480))[1];
}

it.each([
  {
    name: 'the same author within 5 minutes',
    authorId: 'a',
    createdAt: '2027-01-08T07:54:59Z',
    expected: false,
  },
  {
    name: 'the same author after 5 minutes',
    authorId: 'a',
    createdAt: '2027-01-08T07:55:00Z',
    expected: true,
  },
  { name: 'another author', authorId: 'b', createdAt: '2027-01-08T07:51:00Z', expected: true },
])('sets isFirstInGroup to $expected for $name', ({ expected, ...message }) => {
  expect(buildSecondRow(message).isFirstInGroup).toBe(expected);
});

it('starts a day at midnight on the device', () => {
  expect(buildSecondRow({ authorId: 'a', createdAt: '2027-01-08T08:00:00Z' }).separatorDate).toBe(
    '2027-01-08',
  );
});
