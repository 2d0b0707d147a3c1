import type { City, CityResult } from '@sidefoot/api-contract';
import type { Coordinates } from '@sidefoot/api-contract/distance';

import type { ServiceContext } from '../../context';
import { ApiError } from '../../http/ApiError';
import { getTimeZoneLabel, getUtcOffsetMinutes } from '../../time/timeZones';
import { findCitiesWithMatchCounts, findCity, type CitySummaryRow } from './repository';

function toCity(row: CitySummaryRow, now: Date): City {
  return {
    ...row,
    timeZoneLabel: getTimeZoneLabel(row.timeZone),
    utcOffsetMinutes: getUtcOffsetMinutes(now, row.timeZone),
  };
}

export async function getCity(context: ServiceContext, cityId: string): Promise<City> {
  const row = await findCity(context, cityId);
  if (!row) {
    throw new ApiError(
      'not_found',
      { cityId },
      { field: 'cityId', userMessage: 'Choose a city from the search.' },
    );
  }
  return toCity(row, context.clock.now());
}

// Cities never change after the import. The centers of all of them would take about 15 MB.
const centersByCityId = new Map<string, Coordinates>();

export async function getCityCenter(context: ServiceContext, cityId: string): Promise<Coordinates> {
  let center = centersByCityId.get(cityId);
  if (!center) {
    const { lat, lon } = await getCity(context, cityId);
    center = { lat, lon };
    centersByCityId.set(cityId, center);
  }
  return center;
}

export async function getCityResult(context: ServiceContext, cityId: string): Promise<CityResult> {
  const [city] = await getCityResults(context, [cityId]);
  if (!city) {
    throw new ApiError('not_found', { cityId });
  }
  return city;
}

/** Returns the cities in the order of cityIds, each with its count of upcoming matches. */
export async function getCityResults(
  context: ServiceContext,
  cityIds: string[],
): Promise<CityResult[]> {
  const now = context.clock.now();
  const rows = await findCitiesWithMatchCounts(context, cityIds, now);
  return rows.map(row => ({ ...toCity(row, now), upcomingMatchCount: row.upcomingMatchCount }));
}
