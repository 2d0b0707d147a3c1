import type { Push } from '@domain/Push';

import { permissions } from '../permissions';
import NativeApns from '../specs/NativeApns';
import {
  observeLocalNotifications,
  onLocalNotificationOpen,
  showLocalNotification,
} from './localNotifications';

export function createIosPush(): Push {
  const apns = NativeApns;
  if (!apns) {
    throw new Error('TurboModule NativeApns is not linked');
  }
  observeLocalNotifications();

  return {
    async requestPermission() {
      await permissions.requestPermission('notifications');
    },
    async getToken() {
      if ((await permissions.checkPermission('notifications')) !== 'granted') {
        return null;
      }
      const { token, isSandbox } = await apns.registerDevice();
      return { platform: 'ios', token, environment: isSandbox ? 'sandbox' : 'production' };
    },
    revokeToken: () => apns.unregisterDevice(),
    showNotification: showLocalNotification,
    onMessage(listener) {
      const subscription = apns.onForegroundMessage(listener);
      return () => subscription.remove();
    },
    onNotificationOpen(listener) {
      const reportOpenedPath = async (): Promise<void> => {
        const path = await apns.consumeOpenedPath();
        if (path) {
          listener(path);
        }
      };
      const subscription = apns.onNotificationOpen(reportOpenedPath);
      const unsubscribeLocal = onLocalNotificationOpen(listener);
      void reportOpenedPath();
      return () => {
        subscription.remove();
        unsubscribeLocal();
      };
    },
  };
}
