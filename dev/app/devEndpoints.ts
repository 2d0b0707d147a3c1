import type { AppServices } from '@data/appServices';
import type { Purchase } from '@domain/Billing';
import type { SignInResult } from '@sidefoot/api-contract';

import type { StoreEvent } from '../storeEvents';

export async function signInTestLogin(
  { api, sessionStore }: AppServices,
  email: string,
): Promise<void> {
  await sessionStore.clearSession();
  await sessionStore.startSession(
    await api.request<SignInResult>('POST', '/dev/sessions', { body: { email } }),
  );
}

export async function fetchLatestSignInCode({ api }: AppServices): Promise<string | null> {
  return (await api.request<{ code: string | null }>('GET', '/dev/sign-in-code')).code;
}

/** Applies the event to the signed-in user's subscription, and returns its latest transaction. */
export function simulateStoreEvent({ api }: AppServices, event: StoreEvent): Promise<Purchase> {
  return api.request('POST', '/dev/store/events', { body: { event } });
}
