import {
  notificationBadgeSchema,
  notificationPageSchema,
  notificationPrefsSchema,
  notificationsQuerySchema,
  pushMessageListSchema,
  readNotificationsBodySchema,
  registerDeviceBodySchema,
  unregisterDeviceBodySchema,
} from '@sidefoot/api-contract';

import type { ServiceContext } from '../../context';
import type { ApiServer } from '../../http/ApiServer';
import { pollPushMessages, registerDevice, unregisterDevice } from './devices';
import {
  getNotificationBadge,
  getNotificationPrefs,
  listNotifications,
  markNotificationsRead,
  saveNotificationPrefs,
} from './service';

export function registerNotificationRoutes(server: ApiServer, context: ServiceContext): void {
  server.get(
    '/notifications',
    {
      schema: { querystring: notificationsQuerySchema, response: { 200: notificationPageSchema } },
    },
    request => listNotifications(context, request.userId, request.query),
  );

  server.get(
    '/notifications/badge',
    { schema: { response: { 200: notificationBadgeSchema } } },
    request => getNotificationBadge(context, request.userId),
  );

  server.post(
    '/notifications/read',
    { schema: { body: readNotificationsBodySchema } },
    async (request, reply) => {
      await markNotificationsRead(context, request.userId, request.body.newestNotificationId);
      return reply.status(204).send();
    },
  );

  server.get(
    '/me/notification-prefs',
    { schema: { response: { 200: notificationPrefsSchema } } },
    request => getNotificationPrefs(context, request.userId),
  );

  server.put(
    '/me/notification-prefs',
    { schema: { body: notificationPrefsSchema, response: { 200: notificationPrefsSchema } } },
    request => saveNotificationPrefs(context, request.userId, request.body),
  );

  server.put(
    '/me/device',
    { schema: { body: registerDeviceBodySchema } },
    async (request, reply) => {
      await registerDevice(context, request.sessionId, request.body);
      return reply.status(204).send();
    },
  );

  server.post(
    '/me/device/poll',
    { schema: { response: { 200: pushMessageListSchema } } },
    request => pollPushMessages(context, request.userId, request.sessionId),
  );

  // Public because a device that got a 401 has no valid session token. The device token is the proof.
  server.post(
    '/auth/unregister-device',
    { config: { isPublic: true }, schema: { body: unregisterDeviceBodySchema } },
    async (request, reply) => {
      await unregisterDevice(context, request.body.token);
      return reply.status(204).send();
    },
  );
}
