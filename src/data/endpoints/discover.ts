import type { DiscoverFilters } from '@domain/discoverFilters';
import type { Match, MatchMap, Page } from '@sidefoot/api-contract';

import type { ApiClient, QueryParameters } from '../api/ApiClient';

function toQueryParameters(cityId: string, filters: DiscoverFilters): QueryParameters {
  return {
    cityId,
    ...filters,
    levels: filters.levels.join(',') || undefined,
    weekdays: filters.weekdays.join(',') || undefined,
  };
}

export function discoverMatches(
  api: ApiClient,
  cityId: string,
  filters: DiscoverFilters,
  cursor?: string,
): Promise<Page<Match>> {
  return api.request('GET', '/matches', {
    query: { ...toQueryParameters(cityId, filters), cursor },
  });
}

export function fetchMatchMap(
  api: ApiClient,
  cityId: string,
  filters: DiscoverFilters,
): Promise<MatchMap> {
  return api.request('GET', '/matches/map', { query: toQueryParameters(cityId, filters) });
}
