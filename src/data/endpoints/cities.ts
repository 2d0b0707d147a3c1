import type { City, CityResult, CityResultList } from '@sidefoot/api-contract';
import type { Coordinates } from '@sidefoot/api-contract/distance';
import { roundPosition } from '@domain/DeviceLocation';

import type { ApiClient } from '../api/ApiClient';

export function searchCities(api: ApiClient, q: string): Promise<CityResultList> {
  return api.request('GET', '/cities', { query: { q } });
}

export function fetchCity(api: ApiClient, cityId: string): Promise<CityResult> {
  return api.request('GET', `/cities/${cityId}`);
}

export function fetchNearbyCities(api: ApiClient, cityId: string): Promise<CityResultList> {
  return api.request('GET', `/cities/${cityId}/nearby`);
}

/** The exact position never leaves the device. */
export function fetchNearestCity(api: ApiClient, position: Coordinates): Promise<City> {
  return api.request('POST', '/cities/nearest', { body: roundPosition(position) });
}
