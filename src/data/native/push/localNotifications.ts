// The only file that imports Notifee, which is archived. react-native-notify-kit has the same API.
import notifee, {
  AndroidImportance,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import type { PushMessage } from '@sidefoot/api-contract';

const CHANNEL = { id: 'default', name: 'Sidefoot', importance: AndroidImportance.HIGH };

const openListeners = new Set<(path: string) => void>();
/** The path of a tap that arrived before the app rendered. */
let pendingPath: string | undefined;

function reportOpen(notification: Notification | undefined): void {
  const path = notification?.data?.path;
  if (typeof path === 'string') {
    pendingPath = openListeners.size === 0 ? path : undefined;
    openListeners.forEach(listener => listener(path));
  }
}

function handleEvent({ type, detail }: Event): void {
  if (type === EventType.PRESS) {
    reportOpen(detail.notification);
  }
}

/** Notifee requires its background handler before the app's first render. */
export function observeLocalNotifications(): void {
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(event => Promise.resolve(handleEvent(event)));
}

export function onLocalNotificationOpen(listener: (path: string) => void): () => void {
  openListeners.add(listener);
  if (pendingPath !== undefined) {
    listener(pendingPath);
    pendingPath = undefined;
  }
  return () => openListeners.delete(listener);
}

/** Android only: iOS reports the tap that launched the app as an ordinary event. */
export async function reportLaunchNotification(): Promise<void> {
  reportOpen((await notifee.getInitialNotification())?.notification);
}

export async function showLocalNotification({ id, title, body, path }: PushMessage): Promise<void> {
  await notifee.displayNotification({
    id,
    title,
    body,
    data: { path },
    android: {
      channelId: await notifee.createChannel(CHANNEL),
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    },
  });
}

export function removeLocalNotifications(): Promise<void> {
  return notifee.cancelAllNotifications();
}
