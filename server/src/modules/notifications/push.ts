import { randomUUID } from 'node:crypto';

import type { NotificationCategory, PushMessage } from '@sidefoot/api-contract';
import { addSeconds } from 'date-fns/addSeconds';

import type { ServiceContext } from '../../context';
import { publishEvents } from '../../database/events';
import { enqueueJob, removeJobsByKeyPattern, type JobPayloads } from '../../database/jobQueue';
import { findUser } from '../users/service';
import { renderBody, type NotificationContent } from './content';
import { deleteDeviceToken, findRecipientDevices, type DeviceRow } from './deviceRepository';
import { deletePushesOfActor, upsertQueuedPush } from './pushQueueRepository';

const MAX_ATTEMPTS = 6;
const INITIAL_BACKOFF_SECONDS = 10;
/** The delay that APNs asks for after a 5xx. */
const OUTAGE_DELAY_SECONDS = 15 * 60;
/** At 4 bytes a code point, a title and a body of this length fit APNs's 4,096 bytes. */
const MAX_TEXT_CODE_POINTS = 400;

export interface PushContent extends NotificationContent {
  category: NotificationCategory;
  /** At most 64 ASCII characters. A push replaces an earlier one with the same collapseId. */
  collapseId: string;
}

type PushAttempt = Omit<JobPayloads['retryPush'], 'userId' | 'sessionId'>;

function truncateText(text: string): string {
  const codePoints = [...text];
  return codePoints.length > MAX_TEXT_CODE_POINTS
    ? `${codePoints.slice(0, MAX_TEXT_CODE_POINTS - 1).join('')}…`
    : text;
}

async function scheduleRetry(
  context: ServiceContext,
  { userId, sessionId }: DeviceRow,
  attempt: PushAttempt,
  delaySeconds: number,
): Promise<void> {
  if (attempt.attemptNumber >= MAX_ATTEMPTS) {
    context.logger.warn({ sessionId }, `Dropped a push after ${MAX_ATTEMPTS} attempts`);
    return;
  }
  await enqueueJob(
    context,
    'retryPush',
    { ...attempt, userId, sessionId, attemptNumber: attempt.attemptNumber + 1 },
    {
      runAt: addSeconds(context.clock.now(), delaySeconds),
      // deleteNotificationData and withdrawPushes find the job by the ids in this key.
      jobKey: `retryPush:${userId}:${attempt.actorId}:${attempt.message.id}:${randomUUID()}`,
    },
  );
}

/** Queues one at a time, so that a large group does not occupy the whole connection pool. */
async function queueAndroidPushes(
  context: ServiceContext,
  pushes: { device: DeviceRow; message: PushMessage }[],
  actorId: string | null,
): Promise<void> {
  const createdAt = context.clock.now();
  for (const { device, message } of pushes) {
    await upsertQueuedPush(context, {
      ...message,
      sessionId: device.sessionId,
      actorId,
      createdAt,
    });
  }
  await publishEvents(
    context,
    pushes.map(({ device: { userId, sessionId } }) => ({ type: 'push.queued', userId, sessionId })),
  );
}

/** Returns true when APNs accepted the message. */
async function sendApnsPush(
  context: ServiceContext,
  device: DeviceRow,
  attempt: PushAttempt,
): Promise<boolean> {
  const { token, environment } = device;
  const { message, attemptNumber } = attempt;
  if (!context.pushSender || !environment) {
    return false;
  }

  const result = await context.pushSender.sendPush({ token, environment }, message);
  switch (result.status) {
    case 'invalid_token':
      await deleteDeviceToken(context, token, result.invalidatedAt);
      break;
    case 'rejected':
      context.logger.error({ reason: result.reason, environment }, 'APNs rejected a push');
      break;
    case 'unavailable':
      await scheduleRetry(context, device, attempt, OUTAGE_DELAY_SECONDS);
      break;
    case 'throttled':
    case 'connection_failed':
      await scheduleRetry(
        context,
        device,
        attempt,
        INITIAL_BACKOFF_SECONDS * 2 ** (attemptNumber - 1),
      );
      break;
  }
  return result.status === 'accepted';
}

/**
 * Pushes without storing a notification, and honors preferences and blocks. It waits for APNs, so
 * call it from the worker and outside a transaction. Returns the count of devices that APNs accepted.
 */
export async function pushToUsers(
  context: ServiceContext,
  userIds: string[],
  content: PushContent,
): Promise<number> {
  const { category, actorId = null } = content;
  const devices = await findRecipientDevices(context, userIds, content, context.clock.now());
  if (devices.length === 0) {
    return 0;
  }
  const actor = actorId ? await findUser(context, actorId) : undefined;
  const actorName = actor?.displayName ?? null;

  function createMessage({ uses24HourClock }: DeviceRow): PushMessage {
    return {
      id: content.collapseId,
      title: truncateText(content.title),
      body: truncateText(renderBody(content.body, { actorName, uses24HourClock })),
      path: content.path,
    };
  }

  const pushes = devices.map(device => ({ device, message: createMessage(device) }));
  const androidPushes = pushes.filter(({ device }) => device.platform === 'android');
  const iosPushes = pushes.filter(({ device }) => device.platform === 'ios');

  await queueAndroidPushes(context, androidPushes, actorId);
  const results = await Promise.all(
    iosPushes.map(({ device, message }) =>
      sendApnsPush(context, device, { message, category, actorId, attemptNumber: 1 }),
    ),
  );
  return results.filter(isAccepted => isAccepted).length;
}

/** Sign-out, preferences and blocks are checked again, because they can change between attempts. */
export async function retryPush(
  context: ServiceContext,
  { userId, sessionId, ...attempt }: JobPayloads['retryPush'],
): Promise<void> {
  const devices = await findRecipientDevices(context, [userId], attempt, context.clock.now());
  const device = devices.find(candidate => candidate.sessionId === sessionId);
  if (device) {
    await sendApnsPush(context, device, attempt);
  }
}

/** Discards the actor's undelivered pushes that have this collapseId. */
export async function withdrawPushes(
  context: ServiceContext,
  actorId: string,
  collapseId: string,
): Promise<void> {
  await deletePushesOfActor(context, { actorId, messageId: collapseId });
  await removeJobsByKeyPattern(context, `retryPush:%:${actorId}:${collapseId}:%`);
}
