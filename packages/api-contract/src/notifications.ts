import { z } from 'zod';

import { createPageSchema, idSchema, instantSchema, pageQuerySchema } from './common';
import { NOTIFICATION_CATEGORIES, NOTIFICATION_TYPES } from './constants';

/** What a device displays. */
const pushMessageSchema = z.object({
  /** A message replaces a displayed one with the same id. */
  id: z.string(),
  title: z.string(),
  body: z.string(),
  /** The deep link path of the subject, such as /matches/<id>. */
  path: z.string(),
});
export type PushMessage = z.infer<typeof pushMessageSchema>;

export const pushMessageListSchema = z.object({ items: z.array(pushMessageSchema) });
export type PushMessageList = z.infer<typeof pushMessageListSchema>;

const notificationSchema = pushMessageSchema.extend({
  type: z.enum(NOTIFICATION_TYPES),
  isRead: z.boolean(),
  createdAt: instantSchema,
});
export type Notification = z.infer<typeof notificationSchema>;

export const notificationPageSchema = createPageSchema(notificationSchema);

export const notificationsQuerySchema = pageQuerySchema.extend({
  uses24HourClock: z.stringbool().default(false),
});
export type NotificationsQuery = z.infer<typeof notificationsQuerySchema>;

/** unreadCount stops one above MAX_EXACT_NOTIFICATION_COUNT. */
export const notificationBadgeSchema = z.object({ unreadCount: z.number() });
export type NotificationBadge = z.infer<typeof notificationBadgeSchema>;

/** Marks this notification and all older ones. */
export const readNotificationsBodySchema = z.object({ newestNotificationId: idSchema });

export const notificationPrefsSchema = z.record(z.enum(NOTIFICATION_CATEGORIES), z.boolean());
export type NotificationPrefs = z.infer<typeof notificationPrefsSchema>;

const apnsTokenSchema = z
  .string()
  .regex(/^[\da-f]{32,400}$/i)
  .toLowerCase();

const deviceTokenSchema = z.discriminatedUnion('platform', [
  z.object({
    platform: z.literal('ios'),
    token: apnsTokenSchema,
    environment: z.enum(['production', 'sandbox']),
  }),
  // Android has no push service, so its token is an id that the app generates.
  z.object({ platform: z.literal('android'), token: idSchema }),
]);
export type DeviceToken = z.infer<typeof deviceTokenSchema>;

export const registerDeviceBodySchema = z.object({
  deviceToken: deviceTokenSchema,
  uses24HourClock: z.boolean(),
});
export type RegisterDeviceBody = z.infer<typeof registerDeviceBodySchema>;

export const unregisterDeviceBodySchema = z.object({ token: z.union([apnsTokenSchema, idSchema]) });
