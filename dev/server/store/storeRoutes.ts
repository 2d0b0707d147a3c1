import { BILLING_PERIODS } from '@sidefoot/api-contract';
import { z } from 'zod';

import { ApiError } from '../../../server/src/http/ApiError';
import type { ApiServer } from '../../../server/src/http/ApiServer';
import { STORE_EVENTS } from '../../storeEvents';
import type { DevContext } from '../devContext';
import { deliverStoreEvent } from './storeActions';

const accountSchema = z.object({ appAccountToken: z.guid() });
const purchaseBodySchema = accountSchema.partial().extend({ plan: z.enum(BILLING_PERIODS) });
const eventBodySchema = z.object({ event: z.enum(STORE_EVENTS) });

export function registerDevStoreRoutes(server: ApiServer, context: DevContext): void {
  const { clock, devStore } = context;
  // FakeBilling, like StoreKit, has no Sidefoot session and sends an appAccountToken instead.
  const config = { isPublic: true };

  server.post('/dev/store/purchases', { config, schema: { body: purchaseBodySchema } }, request => {
    const { plan, appAccountToken = request.userId } = request.body;
    if (!appAccountToken) {
      throw new ApiError('unauthorized');
    }
    return devStore.purchaseSubscription(appAccountToken, plan, clock.now());
  });

  server.get(
    '/dev/store/entitlements',
    { config, schema: { querystring: accountSchema } },
    request => devStore.listEntitlements(request.query.appAccountToken, clock.now()),
  );

  server.get(
    '/dev/store/latest-transactions',
    { config, schema: { querystring: accountSchema } },
    request => devStore.listLatestTransactions(request.query.appAccountToken, clock.now()),
  );

  server.post('/dev/store/events', { schema: { body: eventBodySchema } }, async request => {
    await deliverStoreEvent(context, request.userId, request.body.event);
    return devStore.signLatestTransaction(request.userId, clock.now());
  });
}
