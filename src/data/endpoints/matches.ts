import type {
  CreateMatchBody,
  EditMatchBody,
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

export function editMatch(
  api: ApiClient,
  matchId: string,
  body: EditMatchBody,
): Promise<MatchDetail> {
  return api.request('PATCH', `/matches/${matchId}`, { body });
}

export function deleteMatch(api: ApiClient, matchId: string): Promise<MatchDetail> {
  return api.request('DELETE', `/matches/${matchId}`);
}

export type RosterAction = 'confirm' | 'remove' | 'reinstate' | 'hand-over';

export function sendRosterAction(
  api: ApiClient,
  matchId: string,
  userId: string,
  action: RosterAction,
): Promise<MatchDetail> {
  const path = `/matches/${matchId}/roster/${userId}`;
  return action === 'remove'
    ? api.request('DELETE', path)
    : api.request('POST', `${path}/${action}`);
}

export function getMatchCalendarUrl(api: ApiClient, matchId: string): string {
  return `${api.apiUrl}/calendar/matches/${matchId}`;
}
