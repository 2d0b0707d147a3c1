import type {
  CreateGroupBody,
  EditGroupBody,
  Group,
  GroupMember,
  Page,
} from '@sidefoot/api-contract';

import type { ApiClient } from '../api/ApiClient';

export type GroupSearch = { cityId: string } | { q: string };

export function searchGroups(
  api: ApiClient,
  search: GroupSearch,
  cursor?: string,
): Promise<Page<Group>> {
  return api.request('GET', '/groups', { query: { ...search, cursor } });
}

export function fetchGroup(api: ApiClient, groupId: string): Promise<Group> {
  return api.request('GET', `/groups/${groupId}`);
}

export function createGroup(
  api: ApiClient,
  body: CreateGroupBody,
  idempotencyKey: string,
): Promise<Group> {
  return api.request('POST', '/groups', { body, idempotencyKey });
}

export function editGroup(api: ApiClient, groupId: string, body: EditGroupBody): Promise<Group> {
  return api.request('PUT', `/groups/${groupId}`, { body });
}

export function joinGroup(api: ApiClient, groupId: string): Promise<void> {
  return api.request('POST', `/groups/${groupId}/join`);
}

export function leaveGroup(api: ApiClient, groupId: string): Promise<void> {
  return api.request('POST', `/groups/${groupId}/leave`);
}

export function fetchGroupMembers(
  api: ApiClient,
  groupId: string,
  cursor?: string,
): Promise<Page<GroupMember>> {
  return api.request('GET', `/groups/${groupId}/members`, { query: { cursor } });
}

export function removeGroupMember(api: ApiClient, groupId: string, userId: string): Promise<void> {
  return api.request('DELETE', `/groups/${groupId}/members/${userId}`);
}
