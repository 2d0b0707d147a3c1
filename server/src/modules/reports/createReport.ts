import {
  AUTO_HIDE_REPORTER_COUNT,
  type CreateReportBody,
  type Report,
  type ReportTarget,
} from '@sidefoot/api-contract';

import type { ServiceContext } from '../../context';
import { runTransaction, type TransactionContext } from '../../database/transaction';
import { ApiError } from '../../http/ApiError';
import { createResourceOnce, type IdempotencyKey } from '../../http/idempotency';
import { copyAttachments } from '../media/copyAttachments';
import { lockUser } from '../users/service';
import { scheduleStaffMail } from './jobs';
import { findOpenReporterIds, getReport, insertReport, upsertOpenItem } from './repository';
import { setItemHidden } from './setItemHidden';
import { findTargetContent, type TargetContent } from './targetRepository';

const MAX_OPEN_REPORTS_PER_REPORTER = 5;

async function getTargetContent(
  context: ServiceContext,
  reporterId: string,
  target: ReportTarget,
): Promise<TargetContent> {
  const content = await findTargetContent(context, reporterId, target);
  if (!content) {
    throw new ApiError('not_found', target);
  }
  if (content.authorId === reporterId) {
    throw new ApiError(
      'invalid_request',
      { reason: 'targetId belongs to the requesting user' },
      { userMessage: 'You can’t report yourself.' },
    );
  }
  return content;
}

async function addReport(
  transaction: TransactionContext,
  reporterId: string,
  { reason, note, ...target }: CreateReportBody,
): Promise<string> {
  const now = transaction.clock.now();
  const { authorId } = await getTargetContent(transaction, reporterId, target);
  // The copy is read under the author's lock, so that none is stored after their account's deletion.
  await lockUser(transaction, authorId);
  const { contextId, contentText } = await getTargetContent(transaction, reporterId, target);
  const item = await upsertOpenItem(transaction, {
    ...target,
    authorId,
    contextId,
    stateChangedAt: now,
  });

  const earlierReporterIds = await findOpenReporterIds(transaction, item.id);
  if (earlierReporterIds.filter(id => id === reporterId).length >= MAX_OPEN_REPORTS_PER_REPORTER) {
    throw new ApiError(
      'rate_limited',
      { maxOpenReportsPerReporter: MAX_OPEN_REPORTS_PER_REPORTER },
      { userMessage: 'You’ve already reported this. Our team will review it.' },
    );
  }

  const report = await insertReport(transaction, {
    itemId: item.id,
    reporterId,
    reason,
    note: note ?? '',
    contentText,
    createdAt: now,
  });
  if (new Set([...earlierReporterIds, reporterId]).size >= AUTO_HIDE_REPORTER_COUNT) {
    await setItemHidden(transaction, item, true);
  }
  await copyAttachments(transaction, target.targetId, { parentType: 'report', parentId: item.id });
  await scheduleStaffMail(transaction);
  return report.id;
}

export async function createReport(
  context: ServiceContext,
  reporterId: string,
  body: CreateReportBody,
  idempotencyKey?: IdempotencyKey,
): Promise<Report> {
  const reportId = await runTransaction(context, transaction =>
    createResourceOnce(transaction, idempotencyKey, () => addReport(transaction, reporterId, body)),
  );
  return getReport(context, reportId);
}
