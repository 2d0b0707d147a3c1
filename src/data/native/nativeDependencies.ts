import type { AppDependencies } from '@domain/AppDependencies';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import Config from 'react-native-config';

import { billing } from './billing';
import { deviceLocale } from './deviceLocale';
import { deviceLocation } from './deviceLocation';
import { mediaPicker } from './mediaPicker';
import { createNetworkMonitor } from './networkMonitor';
import { permissions } from './permissions';
import { createAndroidPush } from './push/androidPush';
import { createIosPush } from './push/iosPush';
import { createSecureStorage } from './secureStorage';

export function createNativeDependencies(apiUrl = Config.API_URL): AppDependencies {
  if (!apiUrl) {
    throw new Error('API_URL is not set in the build configuration');
  }
  const keyValueStorage = createAsyncStorage('sidefoot');
  return {
    apiUrl,
    billing,
    clock: { now: () => new Date() },
    deviceLocale,
    deviceLocation,
    errorReporter: { reportError: error => console.error(error) },
    keyValueStorage,
    mediaPicker,
    networkMonitor: createNetworkMonitor(apiUrl),
    permissions,
    push: Platform.OS === 'ios' ? createIosPush() : createAndroidPush(keyValueStorage),
    secureStorage: createSecureStorage(keyValueStorage),
  };
}
