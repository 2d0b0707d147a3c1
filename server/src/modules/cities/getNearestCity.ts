import type { City } from '@sidefoot/api-contract';
import { getDistanceKm, type Coordinates } from '@sidefoot/api-contract/distance';

import type { ServiceContext } from '../../context';
import { ApiError } from '../../http/ApiError';
import { listGridCells } from './geography';
import { findCitiesInCells, type CityLocationRow } from './repository';
import { getCity } from './service';

const MAX_DISTANCE_KM = 1000;
const SEARCH_RADII_KM = [25, 100, 300, MAX_DISTANCE_KM];
const CITY_RADIUS_KM = { min: 2, max: 20 };
const DISTRICT_FEATURE_CODE = 'PPLX';

type Candidate = CityLocationRow & { distanceKm: number };

/** About 7 km for a million people. */
function estimateCityRadiusKm(population: number): number {
  return Math.min(CITY_RADIUS_KM.max, Math.max(CITY_RADIUS_KM.min, Math.sqrt(population) / 150));
}

/** The nearest center is often a district's, so the largest city of its region that covers the point wins. */
function selectEnclosingCity(nearest: Candidate, candidates: Candidate[]): Candidate {
  const [largest = nearest] = candidates
    .filter(
      city =>
        city.country === nearest.country &&
        city.region === nearest.region &&
        city.featureCode !== DISTRICT_FEATURE_CODE &&
        city.distanceKm <= estimateCityRadiusKm(city.population),
    )
    .sort((first, second) => second.population - first.population);
  return largest;
}

/** PostgreSQL receives only grid cells, so that its statement log cannot hold the position either. */
export async function getNearestCity(
  context: ServiceContext,
  position: Coordinates,
): Promise<City> {
  for (const radiusKm of SEARCH_RADII_KM) {
    const candidates = (await findCitiesInCells(context, listGridCells(position, radiusKm)))
      .map(city => ({ ...city, distanceKm: getDistanceKm(position, city) }))
      .filter(city => city.distanceKm <= radiusKm)
      .sort((first, second) => first.distanceKm - second.distanceKm);
    if (candidates[0]) {
      return getCity(context, selectEnclosingCity(candidates[0], candidates).id);
    }
  }
  throw new ApiError(
    'not_found',
    { maxDistanceKm: MAX_DISTANCE_KM },
    { userMessage: 'There’s no city near you. Search for one by name.' },
  );
}
