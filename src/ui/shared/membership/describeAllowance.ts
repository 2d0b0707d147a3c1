import { getAllowance, type AllowanceAction } from '@domain/membership';
import type { Membership } from '@sidefoot/api-contract';
import type { TFunction } from 'i18next';

/** Tells a user on the free plan what the action would use. */
export function describeAllowance(
  membership: Membership,
  action: AllowanceAction,
  t: TFunction,
): string {
  const { remainingCount } = getAllowance(membership, action);
  return remainingCount === 0
    ? t(`membership.hints.${action}.exhausted`)
    : t(`membership.hints.${action}.available`, { count: remainingCount });
}
