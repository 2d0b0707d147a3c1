import { getAllowance, getRefetchDelayMs, getYearlySavingPercent } from './membership';

it('caps usedCount at 5 for a free user with 7 joins', () => {
  expect(getAllowance({ plan: 'free', joinsUsed: 7 }, 'join')).toEqual({
    usedCount: 5,
    limit: 5,
    remainingCount: 0,
  });
});

it.each([
  { yearlyPrice: 39.99, expectedPercent: 33 },
  { yearlyPrice: 69.99, expectedPercent: 0 },
])(
  'saves $expectedPercent% at $yearlyPrice a year and 4.99 a month',
  ({ yearlyPrice, expectedPercent }) => {
    const products = [
      { plan: 'monthly', price: 4.99 },
      { plan: 'yearly', price: yearlyPrice },
    ];

    expect(getYearlySavingPercent(products)).toBe(expectedPercent);
  },
);

it.each([
  { name: 'at resetsAt', plan: 'free', now: '2027-01-31T23:30Z', expectedMinutes: 30 },
  {
    name: 'at an earlier planExpiresAt',
    plan: 'paid',
    now: '2027-01-31T23:30Z',
    expectedMinutes: 10,
  },
  {
    name: 'each minute when the device clock is past resetsAt',
    plan: 'free',
    now: '2027-02-01T00:05Z',
    expectedMinutes: 1,
  },
])('refetches the membership $name', ({ plan, now, expectedMinutes }) => {
  const membership = { plan, planExpiresAt: '2027-01-31T23:40Z', resetsAt: '2027-02-01T00:00Z' };

  expect(getRefetchDelayMs(membership, new Date(now))).toBe(expectedMinutes * 60_000);
});
