import type { KeyValueStorage } from '@domain/KeyValueStorage';
import type { SecureStorage } from '@domain/SecureStorage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const INSTALLATION_MARKER_KEY = 'hasWrittenKeychain';

function getService(key: string): string {
  return `app.sidefoot.${key}`;
}

export function createSecureStorage(keyValueStorage: KeyValueStorage): SecureStorage {
  async function removeSecret(key: string): Promise<void> {
    await resetGenericPassword({ service: getService(key) });
  }

  return {
    removeSecret,
    async getSecret(key) {
      // iOS keeps keychain items after the app is deleted. The marker is deleted with the app.
      if ((await keyValueStorage.getItem(INSTALLATION_MARKER_KEY)) === null) {
        await removeSecret(key);
        return null;
      }
      const credentials = await getGenericPassword({ service: getService(key) });
      return credentials ? credentials.password : null;
    },
    async setSecret(key, value) {
      // Background tasks read the session while the device is locked.
      await setGenericPassword(key, value, {
        service: getService(key),
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
      await keyValueStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
    },
  };
}
