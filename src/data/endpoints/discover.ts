import type { Match, Page } from '@sidefoot/api-contract';

import type { ApiClient } from '../api/ApiClient';

export function discoverMatches(
  api: ApiClient,
  cityId: string,
  cursor?: string,
): Promise<Page<Match>> {
  return api.request('GET', '/matches', { query: { cityId, cursor } });
}
