import type { KeyValueStorage } from '@domain/KeyValueStorage';
import type { Push } from '@domain/Push';
import { v4 as generateUuid } from 'uuid';

import { permissions } from '../permissions';
import {
  observeLocalNotifications,
  onLocalNotificationOpen,
  removeLocalNotifications,
  reportLaunchNotification,
  showLocalNotification,
} from './localNotifications';

const TOKEN_KEY = 'androidDeviceToken';

/** On Android, Notifee reads a title and a body as HTML. */
function escapeHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

/** Android has no push service. The server queues messages for this token, and the app polls. */
export function createAndroidPush(storage: KeyValueStorage): Push {
  observeLocalNotifications();

  return {
    async requestPermission() {
      await permissions.requestPermission('notifications');
    },
    async getToken() {
      if ((await permissions.checkPermission('notifications')) !== 'granted') {
        return null;
      }
      const token = (await storage.getItem(TOKEN_KEY)) ?? generateUuid();
      await storage.setItem(TOKEN_KEY, token);
      return { platform: 'android', token };
    },
    async revokeToken() {
      await storage.removeItem(TOKEN_KEY);
      await removeLocalNotifications();
    },
    showNotification: message =>
      showLocalNotification({
        ...message,
        title: escapeHtml(message.title),
        body: escapeHtml(message.body),
      }),
    // No remote message ever arrives. In the foreground, the socket's push.queued frame starts a poll.
    onMessage: () => () => undefined,
    onNotificationOpen(listener) {
      const unsubscribe = onLocalNotificationOpen(listener);
      void reportLaunchNotification();
      return unsubscribe;
    },
  };
}
