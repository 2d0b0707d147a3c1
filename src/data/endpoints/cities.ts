import type { CityResultList } from '@sidefoot/api-contract';

import type { ApiClient } from '../api/ApiClient';

export function searchCities(api: ApiClient, q: string): Promise<CityResultList> {
  return api.request('GET', '/cities', { query: { q } });
}
