import type { City } from '@sidefoot/api-contract';

const MAX_RECENT_CITIES = 5;

/** "Portland, Oregon". The country replaces a region that is missing or repeats the name. */
export function formatCityName({ name, region, country }: City): string {
  return `${name}, ${region === '' || region === name ? country : region}`;
}

/** "Oregon, United States". */
export function formatCityArea({ region, country }: City): string {
  return region === '' ? country : `${region}, ${country}`;
}

export function addRecentCity(recentCities: City[], city: City): City[] {
  return [city, ...recentCities.filter(other => other.id !== city.id)].slice(0, MAX_RECENT_CITIES);
}

function removeCaseAndAccents(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}

/** Returns the length of typedText if the name starts with it, and otherwise 0. */
export function getTypedPrefixLength(name: string, typedText: string): number {
  return removeCaseAndAccents(name).startsWith(removeCaseAndAccents(typedText))
    ? typedText.length
    : 0;
}
