import type {
  Page,
  ReportedItem,
  ReportedItemDetail,
  ReportQueueQuery,
} from '@sidefoot/api-contract';

import type { ServiceContext } from '../../context';
import { ApiError } from '../../http/ApiError';
import { createPage, parsePageRequest, timeCursorSchema } from '../../http/paging';
import { toAttachment } from '../media/service';
import { findContextEntries, findContextTitle } from './contextRepository';
import {
  findItemView,
  findNewestModeratorActions,
  findNewestReports,
  findQueuePage,
  type ItemViewRow,
} from './queueRepository';

function toReportedItem(row: ItemViewRow): ReportedItem {
  return {
    ...row,
    attachments: row.attachments.map(toAttachment),
    stateChangedAt: row.stateChangedAt.toISOString(),
  };
}

function serializeCreatedAt<Row extends { createdAt: Date }>(
  row: Row,
): Omit<Row, 'createdAt'> & { createdAt: string } {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

export async function listReportedItems(
  context: ServiceContext,
  query: ReportQueueQuery,
): Promise<Page<ReportedItem>> {
  const pageRequest = parsePageRequest(timeCursorSchema, query);
  return createPage(await findQueuePage(context, query.queue, pageRequest), pageRequest, {
    toItem: toReportedItem,
    toCursor: row => ({ time: row.stateChangedAt, id: row.id }),
  });
}

export async function getItemView(context: ServiceContext, itemId: string): Promise<ItemViewRow> {
  const item = await findItemView(context, itemId);
  if (!item) {
    throw new ApiError('not_found', { itemId });
  }
  return item;
}

export async function getReportedItemDetail(
  context: ServiceContext,
  itemId: string,
): Promise<ReportedItemDetail> {
  const item = await getItemView(context, itemId);
  const contextEntries = await findContextEntries(context, item);
  const reports = await findNewestReports(context, itemId);
  const moderatorActions = await findNewestModeratorActions(context, item.authorId);
  return {
    ...toReportedItem(item),
    authorStatus: item.authorStatus,
    contextTitle: await findContextTitle(context, item),
    contextEntries: contextEntries.map(serializeCreatedAt),
    reports: reports.map(serializeCreatedAt),
    moderatorActions: moderatorActions.map(serializeCreatedAt),
  };
}
