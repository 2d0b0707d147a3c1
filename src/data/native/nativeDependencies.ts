import type { AppDependencies } from '@domain/AppDependencies';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import Config from 'react-native-config';

import { billing } from './billing';
import { clipboard } from './clipboard';
import { deviceLocale } from './deviceLocale';
import { deviceLocation } from './deviceLocation';
import { createErrorReporter } from './errorReporter';
import { mediaPicker } from './mediaPicker';
import { createNetworkMonitor } from './networkMonitor';
import { permissions } from './permissions';
import { createAndroidPush } from './push/androidPush';
import { createIosPush } from './push/iosPush';
import { createSecureStorage } from './secureStorage';
import { createSocialSignIn } from './socialSignIn';

export function createNativeDependencies(apiUrl = Config.API_URL): AppDependencies {
  // First, so that a failure in the rest of the startup is reported.
  const errorReporter = createErrorReporter(Config.SENTRY_DSN);
  if (!apiUrl) {
    throw new Error('API_URL is not set in the build configuration');
  }
  const keyValueStorage = createAsyncStorage('sidefoot');
  return {
    apiUrl,
    billing,
    clipboard,
    clock: { now: () => new Date() },
    deviceLocale,
    deviceLocation,
    errorReporter,
    keyValueStorage,
    mediaPicker,
    networkMonitor: createNetworkMonitor(apiUrl),
    permissions,
    push: Platform.OS === 'ios' ? createIosPush() : createAndroidPush(keyValueStorage),
    secureStorage: createSecureStorage(keyValueStorage),
    socialSignIn: createSocialSignIn({
      webClientId: Config.GOOGLE_WEB_CLIENT_ID,
      iosClientId: Config.GOOGLE_IOS_CLIENT_ID,
    }),
  };
}
