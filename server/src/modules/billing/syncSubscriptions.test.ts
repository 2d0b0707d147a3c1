import { afterEach, beforeEach, expect, it } from 'vitest';

import {
  context,
  createTestUser,
  setUpTestServer,
  subscribeTestUser,
} from '../../../../test/server';
import { startAppStoreServer } from '../../../../test/server/appStoreServer';
import { APPLE_ROOT_CERTIFICATE } from '../../adapters/appleRootCertificate';
import { createAppStoreApiClient } from '../../adapters/appStoreApi';
import { getMembership } from '../membership/service';
import { lockSubscription } from './repository';
import { syncSubscriptions } from './syncSubscriptions';

setUpTestServer();

let appStore;
beforeEach(async () => {
  appStore = await startAppStoreServer();
});
afterEach(() => appStore.close());

/** The event happens at the store, and its notification is not delivered. */
async function createSubscriberWithMissedEvent(event) {
  const { id: userId } = await createTestUser();
  const { transactionId } = await subscribeTestUser(userId, 'monthly');
  await context.devStore.simulateEvent(userId, event, context.clock.now());
  return { userId, transactionId };
}

it.each([
  { event: 'renewal', expected: { planExpiresAt: '2027-03-07T12:00:00.000Z' } },
  { event: 'refund', expected: { plan: 'free' } },
  { event: 'gracePeriod', expected: { subscription: { renewalStatus: 'grace_period' } } },
])('applies a missed $event', async ({ event, expected }) => {
  const { userId } = await createSubscriberWithMissedEvent(event);

  await syncSubscriptions(context, appStore.client);

  expect(await getMembership(context, userId)).toMatchObject(expected);
});

it('continues after a request that fails', async () => {
  const failing = await createSubscriberWithMissedEvent('refund');
  const { userId } = await createSubscriberWithMissedEvent('refund');
  appStore.unavailableIds.add(failing.transactionId);

  const result = await syncSubscriptions(context, appStore.client);

  expect(result.failedCount).toBe(1);
  expect((await getMembership(context, userId)).plan).toBe('free');
});

it('does not count a subscription that the App Store lacks as failed', async () => {
  await lockSubscription(context, 'sandbox-transaction');

  expect(await syncSubscriptions(context, appStore.client)).toMatchObject({ failedCount: 0 });
});

it('ignores a response that is signed under another root', async () => {
  const { userId } = await createSubscriberWithMissedEvent('renewal');
  const productionContext = { ...context, appStoreRootCertificate: APPLE_ROOT_CERTIFICATE };

  await syncSubscriptions(productionContext, appStore.client);

  expect((await getMembership(context, userId)).planExpiresAt).toBe('2027-02-07T12:00:00.000Z');
});

it('names the missing variables when the key is not configured', () => {
  expect(() => createAppStoreApiClient(context.config, context.logger)).toThrow(
    'Set APP_STORE_ISSUER_ID, APP_STORE_KEY_ID, APP_STORE_PRIVATE_KEY',
  );
});
