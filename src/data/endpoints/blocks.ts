import type { Author, Page, User } from '@sidefoot/api-contract';

import type { ApiClient } from '../api/ApiClient';

export function fetchBlockedPlayers(api: ApiClient, cursor?: string): Promise<Page<Author>> {
  return api.request('GET', '/blocks', { query: { cursor } });
}

/** Returns the signed-in user, with the new blockListVersion. */
export function setPlayerBlocked(
  api: ApiClient,
  userId: string,
  isBlocked: boolean,
): Promise<User> {
  return api.request(isBlocked ? 'PUT' : 'DELETE', `/blocks/${userId}`);
}
