import type {
  Author,
  CreateReportBody,
  Page,
  Report,
  ReportedItem,
  ReportedItemDetail,
  ReportQueueQuery,
  ReportResolution,
} from '@sidefoot/api-contract';

import type { ApiClient } from '../api/ApiClient';

export function createReport(
  api: ApiClient,
  body: CreateReportBody,
  idempotencyKey: string,
): Promise<Report> {
  return api.request('POST', '/reports', { body, idempotencyKey });
}

export function fetchReportedItems(
  api: ApiClient,
  queue: ReportQueueQuery['queue'],
  cursor?: string,
): Promise<Page<ReportedItem>> {
  return api.request('GET', '/staff/reported-items', { query: { queue, cursor } });
}

export function fetchReportedItem(api: ApiClient, itemId: string): Promise<ReportedItemDetail> {
  return api.request('GET', `/staff/reported-items/${itemId}`);
}

export function resolveReports(
  api: ApiClient,
  itemId: string,
  resolution: ReportResolution,
): Promise<void> {
  return api.request('PUT', `/staff/reported-items/${itemId}/resolution`, { body: { resolution } });
}

export function fetchSuspendedPlayers(api: ApiClient, cursor?: string): Promise<Page<Author>> {
  return api.request('GET', '/staff/suspensions', { query: { cursor } });
}

export function liftSuspension(api: ApiClient, userId: string): Promise<void> {
  return api.request('DELETE', `/staff/suspensions/${userId}`);
}
