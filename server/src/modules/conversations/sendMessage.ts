import type { Message, SendMessagePayload } from '@sidefoot/api-contract';
import { addSeconds } from 'date-fns/addSeconds';

import type { ServiceContext } from '../../context';
import { runTransaction, type TransactionContext } from '../../database/transaction';
import { ApiError, createFieldError } from '../../http/ApiError';
import { attachUploads } from '../media/service';
import { lockActiveUser } from '../users/service';
import { assertCanWrite } from './members';
import { findMessageByClientId, insertMessage, isMessageInConversation } from './messageRepository';
import { toMessage } from './messages';
import { findMessageView } from './messageViewRepository';

/** A member who is looking at the conversation reads a message within this delay, and gets no push. */
const PUSH_DELAY_SECONDS = 3;

async function appendMessage(
  transaction: TransactionContext,
  authorId: string,
  payload: SendMessagePayload,
): Promise<string> {
  const { conversationId, clientMessageId, body, replyToId = null, attachmentIds = [] } = payload;
  const now = transaction.clock.now();

  await assertCanWrite(transaction, { conversationId, userId: authorId });
  if (replyToId && !(await isMessageInConversation(transaction, replyToId, conversationId))) {
    throw createFieldError(
      'replyToId',
      `not a message of conversationId ${conversationId}`,
      'The message you replied to is no longer available.',
    );
  }
  const messageId = await insertMessage(
    transaction,
    { conversationId, authorId, clientMessageId, body, replyToId, createdAt: now },
    addSeconds(now, PUSH_DELAY_SECONDS),
  );
  if (!messageId) {
    throw new ApiError('not_found', { conversationId });
  }
  await attachUploads(transaction, authorId, attachmentIds, {
    parentType: 'message',
    parentId: messageId,
  });
  transaction.publishEvent({ type: 'message.new', conversationId, messageId, authorId });
  return messageId;
}

/** A repeated clientMessageId returns the stored message. */
export async function sendMessage(
  context: ServiceContext,
  authorId: string,
  payload: SendMessagePayload,
): Promise<Message> {
  const messageId = await runTransaction(context, async transaction => {
    // The lock also makes a parallel repeat wait for the first attempt.
    await lockActiveUser(transaction, authorId);
    const storedMessage = await findMessageByClientId(
      transaction,
      authorId,
      payload.clientMessageId,
    );
    return storedMessage?.id ?? appendMessage(transaction, authorId, payload);
  });
  const row = await findMessageView(context, authorId, messageId);
  if (!row) {
    throw new ApiError('not_found', { messageId });
  }
  return toMessage(row);
}
