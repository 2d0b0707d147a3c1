import type { PushMessageList, RegisterDeviceBody } from '@sidefoot/api-contract';
import { subHours } from 'date-fns/subHours';

import type { ServiceContext } from '../../context';
import { runTransaction } from '../../database/transaction';
import { deleteDeviceToken, lockDeviceToken, replaceDeviceToken } from './deviceRepository';
import { deletePushesQueuedBefore, deleteQueuedPushes, dequeuePushes } from './pushQueueRepository';

const MAX_MESSAGES_PER_POLL = 20;
const QUEUED_PUSH_TTL_HOURS = 24;

export function registerDevice(
  context: ServiceContext,
  sessionId: string,
  { deviceToken, uses24HourClock }: RegisterDeviceBody,
): Promise<void> {
  return runTransaction(context, async transaction => {
    await lockDeviceToken(transaction, deviceToken.token);
    await replaceDeviceToken(transaction, {
      environment: null,
      ...deviceToken,
      sessionId,
      uses24HourClock,
      registeredAt: transaction.clock.now(),
    });
    // The app registers when it is opened, and its badges then show what was queued.
    await deleteQueuedPushes(transaction, sessionId);
  });
}

export function unregisterDevice(context: ServiceContext, token: string): Promise<void> {
  return deleteDeviceToken(context, token, context.clock.now());
}

export async function pollPushMessages(
  context: ServiceContext,
  userId: string,
  sessionId: string,
): Promise<PushMessageList> {
  return { items: await dequeuePushes(context, { userId, sessionId }, MAX_MESSAGES_PER_POLL) };
}

export function deleteExpiredPushes(context: ServiceContext): Promise<void> {
  return deletePushesQueuedBefore(context, subHours(context.clock.now(), QUEUED_PUSH_TTL_HOURS));
}
