import type { Notification, NotificationBadge, Page } from '@sidefoot/api-contract';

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
