import type { DeleteAccountQuery, ProfileBody, SupportContact, User } from '@sidefoot/api-contract';

import type { ApiClient } from '../api/ApiClient';

export function fetchCurrentUser(api: ApiClient): Promise<User> {
  return api.request('GET', '/me');
}

export function updateProfile(api: ApiClient, body: ProfileBody): Promise<User> {
  return api.request('PUT', '/me/profile', { body });
}

export function deleteAccount(api: ApiClient, query: DeleteAccountQuery): Promise<void> {
  return api.request('DELETE', '/account', { query });
}

export function fetchSupportContact(api: ApiClient): Promise<SupportContact> {
  return api.request('GET', '/support-contact');
}
