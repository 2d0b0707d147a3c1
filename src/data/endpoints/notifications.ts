import type {
  Notification,
  NotificationBadge,
  NotificationPrefs,
  Page,
  PushMessage,
  PushMessageList,
  RegisterDeviceBody,
} from '@sidefoot/api-contract';

import type { ApiClient } from '../api/ApiClient';

export function fetchNotifications(
  api: ApiClient,
  uses24HourClock: boolean,
  cursor?: string,
): Promise<Page<Notification>> {
  return api.request('GET', '/notifications', { query: { uses24HourClock, cursor } });
}

export function fetchNotificationBadge(api: ApiClient): Promise<NotificationBadge> {
  return api.request('GET', '/notifications/badge');
}

export function markNotificationsRead(api: ApiClient, newestNotificationId: string): Promise<void> {
  return api.request('POST', '/notifications/read', { body: { newestNotificationId } });
}

export function registerDevice(api: ApiClient, body: RegisterDeviceBody): Promise<void> {
  return api.request('PUT', '/me/device', { body });
}

export function unregisterDevice(api: ApiClient, token: string): Promise<void> {
  return api.request('POST', '/auth/unregister-device', { body: { token } });
}

export async function pollPushMessages(api: ApiClient): Promise<PushMessage[]> {
  return (await api.request<PushMessageList>('POST', '/me/device/poll')).items;
}

export function fetchNotificationPrefs(api: ApiClient): Promise<NotificationPrefs> {
  return api.request('GET', '/me/notification-prefs');
}

export function saveNotificationPrefs(
  api: ApiClient,
  body: NotificationPrefs,
): Promise<NotificationPrefs> {
  return api.request('PUT', '/me/notification-prefs', { body });
}
