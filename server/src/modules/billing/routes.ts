import {
  membershipSchema,
  storeNotificationBodySchema,
  transactionBodySchema,
} from '@sidefoot/api-contract';

import type { ServiceContext } from '../../context';
import type { ApiServer } from '../../http/ApiServer';
import { handleStoreNotification, submitTransaction } from './service';

export function registerBillingRoutes(server: ApiServer, context: ServiceContext): void {
  server.post(
    '/billing/transactions',
    { schema: { body: transactionBodySchema, response: { 200: membershipSchema } } },
    request => submitTransaction(context, request.userId, request.body.signedTransaction),
  );

  // The payload's signature authenticates the App Store.
  server.post(
    '/billing/app-store-notifications',
    { config: { isPublic: true }, schema: { body: storeNotificationBodySchema } },
    async (request, reply) => {
      await handleStoreNotification(context, request.body.signedPayload);
      return reply.status(200).send();
    },
  );
}
