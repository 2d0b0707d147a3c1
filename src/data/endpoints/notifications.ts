import type {
  Notification,
  NotificationBadge,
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
