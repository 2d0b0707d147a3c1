import { MIN_AGE_YEARS } from '@sidefoot/api-contract';

/**
 * Compares calendar dates as text, on the UTC date. In a common year "02-29" sorts between
 * February 28 and March 1, so someone born on a leap day comes of age on March 1.
 */
export function isAdult(birthDate: string, now: Date): boolean {
  const comingOfAgeDate = `${Number(birthDate.slice(0, 4)) + MIN_AGE_YEARS}${birthDate.slice(4)}`;
  return comingOfAgeDate <= now.toISOString().slice(0, 10);
}
