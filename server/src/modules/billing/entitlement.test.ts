import { expect, it } from 'vitest';

import { deriveEntitlement } from './entitlement';

const FEBRUARY = new Date('2027-02-01');
const MARCH = new Date('2027-03-01');
const GRACE_PERIOD_END = new Date('2027-02-17');

it('ignores a grace period that a later renewal has superseded', () => {
  const entitlement = deriveEntitlement([{ expiresAt: MARCH }, { expiresAt: FEBRUARY }], {
    isAutoRenewOn: true,
    gracePeriodExpiresAt: GRACE_PERIOD_END,
  });

  expect(entitlement).toMatchObject({ expiresAt: MARCH, renewalStatus: 'renewing' });
});

it('ignores the grace period when only the last period is refunded', () => {
  const january = new Date('2027-01-01');

  const entitlement = deriveEntitlement(
    [{ expiresAt: FEBRUARY, revokedAt: FEBRUARY }, { expiresAt: january }],
    { gracePeriodExpiresAt: GRACE_PERIOD_END },
  );

  expect(entitlement.expiresAt).toEqual(january);
});

it('keeps the last period when only an earlier one is refunded', () => {
  const entitlement = deriveEntitlement(
    [{ expiresAt: MARCH }, { expiresAt: FEBRUARY, revokedAt: FEBRUARY }],
    { gracePeriodExpiresAt: null },
  );

  expect(entitlement.expiresAt).toEqual(MARCH);
});
