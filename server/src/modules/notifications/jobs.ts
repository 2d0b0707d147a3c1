import { NOTIFICATION_TTL_DAYS, WEB_LINK_PREFIX } from '@sidefoot/api-contract';
import { subDays } from 'date-fns/subDays';

import type { ServiceContext } from '../../context';
import { enqueueJob, type JobPayloads } from '../../database/jobQueue';
import { findUser } from '../users/service';
import { DELIVERY_RULES, renderBody } from './content';
import { getNotificationPrefs } from './prefsRepository';
import { pushToUsers } from './push';
import { deleteNotificationsCreatedBefore, findNotification } from './repository';

export { deleteExpiredPushes } from './devices';
export { retryPush } from './push';

export async function deliverNotification(
  context: ServiceContext,
  { notificationId }: JobPayloads['deliverNotification'],
): Promise<void> {
  const notification = await findNotification(context, notificationId);
  if (!notification) {
    return;
  }
  const { category, isUrgent } = DELIVERY_RULES[notification.type];
  const acceptedCount = await pushToUsers(context, [notification.userId], {
    ...notification,
    category,
    collapseId: notificationId,
  });
  if (isUrgent && acceptedCount === 0) {
    // A separate job, so that retrying a failed mail does not repeat the push.
    await enqueueJob(
      context,
      'emailNotification',
      { notificationId },
      { jobKey: `emailNotification:${notificationId}` },
    );
  }
}

export async function emailNotification(
  context: ServiceContext,
  { notificationId }: JobPayloads['emailNotification'],
): Promise<void> {
  const notification = await findNotification(context, notificationId);
  if (!notification) {
    return;
  }
  const { userId, type, title, path, actorName } = notification;
  const user = await findUser(context, userId);
  const prefs = await getNotificationPrefs(context, userId);
  if (user?.status !== 'active' || !user.email || !prefs[DELIVERY_RULES[type].category]) {
    return;
  }
  await context.mailer.sendMail({
    to: user.email,
    subject: `Update: ${title}`,
    text: [
      title,
      renderBody(notification.body, { actorName, uses24HourClock: false }),
      `Open in Sidefoot: ${context.config.PUBLIC_URL}${WEB_LINK_PREFIX}${path}`,
      'We email urgent changes when a notification may not reach your phone in time. You can turn them off in the app’s settings.',
    ].join('\n\n'),
  });
}

export function deleteExpiredNotifications(context: ServiceContext): Promise<void> {
  return deleteNotificationsCreatedBefore(
    context,
    subDays(context.clock.now(), NOTIFICATION_TTL_DAYS),
  );
}
