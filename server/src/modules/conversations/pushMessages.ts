import { PDF_MIME_TYPE } from '@sidefoot/api-contract';
import { addMinutes } from 'date-fns/addMinutes';
import createConcurrencyLimit from 'p-limit';

import type { ServiceContext } from '../../context';
import { pushToUsers } from '../notifications/service';
import { findMessageView, type MessageViewRow } from './messageViewRepository';
import {
  claimDueMessages,
  findMessagePushes,
  markMessagesPushed,
  type MessagePush,
} from './pushRepository';

const BATCH_SIZE = 100;
/** Leaves most of the connection pool to requests. */
const PUSH_CONCURRENCY = 4;
/** An unfinished batch is due again after this time. It exceeds a batch in which every APNs request times out. */
const CLAIM_TIMEOUT_MINUTES = 5;

function hasVisibleContent({ hidden, body, attachments }: MessageViewRow): boolean {
  return !hidden && (body !== '' || attachments.length > 0);
}

function describeMessage({ body, attachments }: MessageViewRow): string {
  return body || (attachments[0]?.mime === PDF_MIME_TYPE ? 'Sent a PDF' : 'Sent a photo');
}

/** A message is not stored as a notification too: the inbox is its list and its badge. */
async function pushMessage(
  context: ServiceContext,
  { messageId, authorId, conversationTitle, recipientIds }: MessagePush,
): Promise<void> {
  const message = await findMessageView(context, authorId, messageId);
  // The message can be hidden or deleted while it waits for the earlier pushes of its batch.
  if (!message || !hasVisibleContent(message)) {
    return;
  }
  const authorName = message.author.displayName;
  const text = describeMessage(message);
  await pushToUsers(context, recipientIds, {
    category: 'chat',
    collapseId: message.conversationId,
    actorId: authorId,
    path: `/conversations/${message.conversationId}`,
    title: conversationTitle ?? authorName,
    body: [conversationTitle ? `${authorName}: ${text}` : text],
  });
}

/**
 * Pushes one batch of the messages that are due, and returns whether more may be due. These are not
 * jobs, because a job costs as many statements as storing and delivering its message.
 */
export async function pushDueMessages(context: ServiceContext): Promise<boolean> {
  const now = context.clock.now();
  const messageIds = await claimDueMessages(context, {
    now,
    retryAt: addMinutes(now, CLAIM_TIMEOUT_MINUTES),
    maxCount: BATCH_SIZE,
  });
  if (messageIds.length === 0) {
    return false;
  }
  const runWithPushLimit = createConcurrencyLimit(PUSH_CONCURRENCY);
  const pushes = await findMessagePushes(context, messageIds);
  await Promise.all(pushes.map(push => runWithPushLimit(() => pushMessage(context, push))));
  await markMessagesPushed(context, messageIds);
  return messageIds.length === BATCH_SIZE;
}
