import { MAX_CITY_RESULTS, MAX_NEARBY_CITIES, type CityResult } from '@sidefoot/api-contract';
import { getDistanceKm } from '@sidefoot/api-contract/distance';

import type { ServiceContext } from '../../context';
import { listGridCells } from './geography';
import { findCitiesWithMatches } from './repository';
import { getCityCenter, getCityResults } from './service';

const MAX_DISTANCE_KM = 150;

/** Returns the nearest other cities that have upcoming matches. */
export async function listNearbyCities(
  context: ServiceContext,
  cityId: string,
): Promise<CityResult[]> {
  const center = await getCityCenter(context, cityId);
  const cells = listGridCells(center, MAX_DISTANCE_KM);
  const nearestIds = (await findCitiesWithMatches(context, cells, context.clock.now()))
    .map(city => ({ id: city.id, distanceKm: getDistanceKm(center, city) }))
    .filter(city => city.id !== cityId && city.distanceKm <= MAX_DISTANCE_KM)
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .slice(0, MAX_CITY_RESULTS)
    .map(city => city.id);
  // A venue's pin can lie outside the default radius of its own city.
  return (await getCityResults(context, nearestIds))
    .filter(city => city.upcomingMatchCount > 0)
    .slice(0, MAX_NEARBY_CITIES);
}
