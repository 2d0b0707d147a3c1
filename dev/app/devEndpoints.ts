import type { AppServices } from '@data/appServices';
import type { SignInResult } from '@sidefoot/api-contract';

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
