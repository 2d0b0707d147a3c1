import type { City } from '@sidefoot/api-contract';

/** "Portland, Oregon". The country replaces a region that is missing or repeats the name. */
export function formatCityName({ name, region, country }: City): string {
  return `${name}, ${region === '' || region === name ? country : region}`;
}

/** "Oregon, United States". */
export function formatCityArea({ region, country }: City): string {
  return region === '' ? country : `${region}, ${country}`;
}
