import type { Message, SendMessagePayload } from '@sidefoot/api-contract';

import type { ServiceContext } from '../../context';
import { runTransaction, type TransactionContext } from '../../database/transaction';
import { ApiError, createFieldError } from '../../http/ApiError';
import { attachUploads } from '../media/service';
import { lockActiveUser } from '../users/service';
import { schedulePush } from './jobs';
import { assertCanWrite } from './members';
import { findMessageByClientId, insertMessage, isMessageInConversation } from './messageRepository';
import { toMessage } from './messages';
import { findMessageView } from './messageViewRepository';
import { advanceReadPosition, incrementSequenceNumber } from './repository';

async function appendMessage(
  transaction: TransactionContext,
  authorId: string,
  payload: SendMessagePayload,
): Promise<string> {
  const { conversationId, clientMessageId, body, replyToId = null, attachmentIds = [] } = payload;
  const now = transaction.clock.now();
  const member = { conversationId, userId: authorId };

  await assertCanWrite(transaction, member);
  if (replyToId && !(await isMessageInConversation(transaction, replyToId, conversationId))) {
    throw createFieldError(
      'replyToId',
      `not a message of conversationId ${conversationId}`,
      'The message you replied to is no longer available.',
    );
  }
  const numbers = await incrementSequenceNumber(transaction, conversationId);
  if (!numbers) {
    throw new ApiError('not_found', { conversationId });
  }

  const sequenceNumber = numbers.lastSequenceNumber;
  const { id: messageId } = await insertMessage(transaction, {
    conversationId,
    sequenceNumber,
    authorId,
    clientMessageId,
    body,
    replyToId,
    createdAt: now,
  });
  await attachUploads(transaction, authorId, attachmentIds, {
    parentType: 'message',
    parentId: messageId,
  });
  await advanceReadPosition(transaction, member, sequenceNumber);

  // The job of the first unpushed message covers the later ones too.
  if (sequenceNumber === numbers.lastPushedSequenceNumber + 1) {
    await schedulePush(transaction, conversationId);
  }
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
