import type { Player } from '@sidefoot/api-contract';

import type { ApiClient } from '../api/ApiClient';

export function fetchPlayer(api: ApiClient, userId: string): Promise<Player> {
  return api.request('GET', `/players/${userId}`);
}
