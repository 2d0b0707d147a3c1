import type {
  IdentityProvider,
  IdentityProviderList,
  SignInResult,
  VerifyBody,
} from '@sidefoot/api-contract';

import type { ApiClient } from '../api/ApiClient';

export async function fetchIdentityProviders(api: ApiClient): Promise<IdentityProvider[]> {
  return (await api.request<IdentityProviderList>('GET', '/auth/providers')).providers;
}

export function requestSignInCode(api: ApiClient, email: string): Promise<void> {
  return api.request('POST', '/auth/request-code', { body: { email } });
}

export function verifyCredentials(api: ApiClient, body: VerifyBody): Promise<SignInResult> {
  return api.request('POST', '/auth/verify', { body });
}

export function endSession(api: ApiClient, refreshToken: string): Promise<void> {
  return api.request('POST', '/auth/sign-out', { body: { refreshToken } });
}
