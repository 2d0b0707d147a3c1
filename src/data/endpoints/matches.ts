import type {
  CreateMatchBody,
  Match,
  MatchDetail,
  MyMatchesQuery,
  Page,
  Participation,
} from '@sidefoot/api-contract';

import type { ApiClient } from '../api/ApiClient';

export function fetchMyMatches(
  api: ApiClient,
  period: MyMatchesQuery['period'],
  cursor?: string,
): Promise<Page<Match>> {
  return api.request('GET', '/me/matches', { query: { period, cursor } });
}

export function fetchMatch(api: ApiClient, matchId: string): Promise<MatchDetail> {
  return api.request('GET', `/matches/${matchId}`);
}

export function createMatch(
  api: ApiClient,
  body: CreateMatchBody,
  idempotencyKey: string,
): Promise<MatchDetail> {
  return api.request('POST', '/matches', { body, idempotencyKey });
}

export function joinMatch(api: ApiClient, matchId: string): Promise<Participation> {
  return api.request('POST', `/matches/${matchId}/join`);
}

export function leaveMatch(api: ApiClient, matchId: string): Promise<void> {
  return api.request('POST', `/matches/${matchId}/leave`);
}
