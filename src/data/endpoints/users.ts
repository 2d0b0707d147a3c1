import type { ProfileBody, User } from '@sidefoot/api-contract';

import type { ApiClient } from '../api/ApiClient';

export function fetchCurrentUser(api: ApiClient): Promise<User> {
  return api.request('GET', '/me');
}

export function updateProfile(api: ApiClient, body: ProfileBody): Promise<User> {
  return api.request('PUT', '/me/profile', { body });
}
