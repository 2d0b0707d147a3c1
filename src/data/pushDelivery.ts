import type { AppDependencies } from '@domain/AppDependencies';

import type { ApiClient } from './api/ApiClient';
import { ApiError, NetworkError } from './api/errors';
import type { SessionStore } from './api/SessionStore';
import { pollPushMessages, registerDevice, unregisterDevice } from './endpoints/notifications';

/** Outside the account's storage, because it is needed after the session has ended. */
const REGISTERED_TOKEN_KEY = 'registeredDeviceToken';

interface PushServices extends AppDependencies {
  api: ApiClient;
  sessionStore: SessionStore;
}

/** For background requests, which the next launch or poll repeats. Rethrows any other error. */
export function ignoreRequestFailure(error: unknown): void {
  if (!(error instanceof NetworkError || error instanceof ApiError)) {
    throw error;
  }
}

/** Needs no session, so it also works after a 401. Offline, the revocation alone stops delivery. */
export async function stopPushDelivery({
  api,
  keyValueStorage,
  push,
}: PushServices): Promise<void> {
  const token = await keyValueStorage.getItem(REGISTERED_TOKEN_KEY);
  if (token !== null) {
    await push.revokeToken();
    await unregisterDevice(api, token);
    await keyValueStorage.removeItem(REGISTERED_TOKEN_KEY);
  }
}

/** Without the permission the device is unregistered, so that the server emails urgent changes. */
export async function syncPushRegistration(services: PushServices): Promise<void> {
  const { api, deviceLocale, keyValueStorage, push } = services;
  const deviceToken = await push.getToken();
  if (!deviceToken) {
    return stopPushDelivery(services);
  }
  await keyValueStorage.setItem(REGISTERED_TOKEN_KEY, deviceToken.token);
  await registerDevice(api, { deviceToken, uses24HourClock: deviceLocale.uses24HourClock() });
}

/** Android's background task. It can run without the UI, so it restores the session itself. */
export async function showQueuedPushes({ api, push, sessionStore }: PushServices): Promise<void> {
  await sessionStore.restoreSession();
  if (sessionStore.getSession()) {
    for (const message of await pollPushMessages(api)) {
      await push.showNotification(message);
    }
  }
}
