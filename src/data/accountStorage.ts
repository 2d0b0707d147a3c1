import type { KeyValueStorage } from '@domain/KeyValueStorage';

import type { SessionStore } from './api/SessionStore';

const ACCOUNT_KEY_PREFIX = 'account:';

/** Storage for one account's data, which is erased when its session ends. */
export type AccountStorage = Omit<KeyValueStorage, 'getAllKeys'>;

export function createAccountStorage(
  storage: KeyValueStorage,
  sessionStore: SessionStore,
  userId: string | null,
): AccountStorage {
  const toStorageKey = (key: string): string => `${ACCOUNT_KEY_PREFIX}${userId}:${key}`;
  return {
    getItem: key => storage.getItem(toStorageKey(key)),
    removeItem: key => storage.removeItem(toStorageKey(key)),
    async setItem(key, value) {
      // A throttled write can arrive after sign-out has erased the account's data.
      if (sessionStore.getSession()?.userId === userId) {
        await storage.setItem(toStorageKey(key), value);
      }
    },
  };
}

export async function eraseAccountData(storage: KeyValueStorage): Promise<void> {
  const accountKeys = (await storage.getAllKeys()).filter(key =>
    key.startsWith(ACCOUNT_KEY_PREFIX),
  );
  await Promise.all(accountKeys.map(key => storage.removeItem(key)));
}
