import type { CityRecord } from '../../server/src/modules/cities/importCities';
import { CITY_IDS } from '../cityIds';

const OREGON = {
  region: 'Oregon',
  regionCode: 'OR',
  countryCode: 'US',
  timeZone: 'America/Los_Angeles',
};
const MAINE = {
  region: 'Maine',
  regionCode: 'ME',
  countryCode: 'US',
  timeZone: 'America/New_York',
};
const NEW_YORK = { ...MAINE, region: 'New York', regionCode: 'NY' };
const ENGLAND = {
  region: 'England',
  regionCode: 'ENG',
  countryCode: 'GB',
  timeZone: 'Europe/London',
};
const BAVARIA = {
  region: 'Bavaria',
  regionCode: '02',
  countryCode: 'DE',
  timeZone: 'Europe/Berlin',
};
const NEW_SOUTH_WALES = {
  region: 'New South Wales',
  regionCode: '02',
  countryCode: 'AU',
  timeZone: 'Australia/Sydney',
};

/** A few cities, because importing all of them takes too long for every test file. */
// prettier-ignore
export const TEST_CITIES: CityRecord[] = [
  { id: CITY_IDS.portlandOregon, name: 'Portland', lat: 45.523, lon: -122.676, population: 650_000, ...OREGON },
  { id: CITY_IDS.beaverton, name: 'Beaverton', lat: 45.487, lon: -122.804, population: 97_000, ...OREGON },
  { id: CITY_IDS.salem, name: 'Salem', lat: 44.943, lon: -123.035, population: 175_000, ...OREGON },
  { id: CITY_IDS.portlandMaine, name: 'Portland', lat: 43.657, lon: -70.259, population: 67_000, ...MAINE },
  { id: CITY_IDS.newYork, name: 'New York City', lat: 40.714, lon: -74.006, population: 8_800_000, ...NEW_YORK },
  { id: CITY_IDS.london, name: 'London', lat: 51.509, lon: -0.126, population: 8_900_000, ...ENGLAND, county: 'Greater London' },
  { id: CITY_IDS.munich, name: 'Munich', lat: 48.137, lon: 11.575, population: 1_260_000, ...BAVARIA, alternateNames: ['München'] },
  { id: CITY_IDS.sydney, name: 'Sydney', lat: -33.868, lon: 151.207, population: 4_600_000, ...NEW_SOUTH_WALES },
].map(city => ({ alternateNames: [], county: '', featureCode: 'PPL', ...city }));
