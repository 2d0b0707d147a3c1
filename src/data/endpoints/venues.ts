import type { CreateVenueBody, Page, Venue } from '@sidefoot/api-contract';

import type { ApiClient } from '../api/ApiClient';

export function searchVenues(
  api: ApiClient,
  cityId: string,
  q: string,
  cursor?: string,
): Promise<Page<Venue>> {
  return api.request('GET', '/venues', { query: { cityId, q, cursor } });
}

export function createVenue(api: ApiClient, body: CreateVenueBody): Promise<Venue> {
  return api.request('POST', '/venues', { body });
}
