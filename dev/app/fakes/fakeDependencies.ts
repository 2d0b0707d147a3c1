import type { AppDependencies } from '@domain/AppDependencies';
import type { KeyValueStorage } from '@domain/KeyValueStorage';
import type { SecureStorage } from '@domain/SecureStorage';

import { FakeDeviceLocation } from './FakeDeviceLocation';
import { FakeBilling } from './FakeBilling';
import { FakeClipboard } from './FakeClipboard';
import { FakeMediaPicker } from './FakeMediaPicker';
import { FakeNetworkMonitor } from './FakeNetworkMonitor';
import { FakePermissions } from './FakePermissions';
import { FakePush } from './FakePush';
import { FakeSocialSignIn } from './FakeSocialSignIn';

/** A stand-in for every device interface, for the browser preview and the screen tests. */
export interface FakeDependencies extends AppDependencies {
  deviceLocation: FakeDeviceLocation;
  billing: FakeBilling;
  clipboard: FakeClipboard;
  mediaPicker: FakeMediaPicker;
  networkMonitor: FakeNetworkMonitor;
  permissions: FakePermissions;
  push: FakePush;
  socialSignIn: FakeSocialSignIn;
}

function createFakeSecureStorage(storage: KeyValueStorage): SecureStorage {
  return {
    getSecret: key => storage.getItem(`secret:${key}`),
    setSecret: (key, value) => storage.setItem(`secret:${key}`, value),
    removeSecret: key => storage.removeItem(`secret:${key}`),
  };
}

export function createFakeDependencies(
  apiUrl: string,
  keyValueStorage: KeyValueStorage,
): FakeDependencies {
  const permissions = new FakePermissions();
  return {
    apiUrl,
    billing: new FakeBilling(apiUrl, keyValueStorage),
    clipboard: new FakeClipboard(),
    clock: { now: () => new Date() },
    deviceLocale: {
      uses24HourClock: () => false,
      usesMetricSystem: () => false,
      getUtcOffsetMinutes: instant => -instant.getTimezoneOffset(),
    },
    deviceLocation: new FakeDeviceLocation(),
    errorReporter: { reportError: error => console.error(error) },
    keyValueStorage,
    mediaPicker: new FakeMediaPicker(),
    networkMonitor: new FakeNetworkMonitor(),
    permissions,
    push: new FakePush(permissions),
    secureStorage: createFakeSecureStorage(keyValueStorage),
    socialSignIn: new FakeSocialSignIn(apiUrl),
  };
}
