import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { decodeJwt } from 'jose';
import { expect, it } from 'vitest';

import { createStoreSigner } from '../../../../dev/server/store/StoreSigner';
import { STORE_EVENTS } from '../../../../dev/storeEvents';
import {
  context,
  createTestUser,
  sendRequest,
  sendStoreEvent,
  setServerTime,
  setUpTestServer,
  subscribeTestUser,
} from '../../../../test/server';
import { getMembership } from '../membership/service';
import { updateUser } from '../users/repository';
import { handleStoreNotification, submitTransaction } from './service';

setUpTestServer({ environment: { APP_STORE_APP_ID: '1234' } });

const FIRST_EXPIRY = '2027-02-07T12:00:00.000Z';

async function createMonthlySubscriber() {
  const { id: userId } = await createTestUser();
  return { userId, ...(await subscribeTestUser(userId, 'monthly')) };
}

async function createRenewalPayload() {
  const { userId } = await createMonthlySubscriber();
  const [signedPayload] = await context.devStore.simulateEvent(
    userId,
    'renewal',
    context.clock.now(),
  );
  return decodeJwt(signedPayload);
}

async function postNotification(payload, signer = context.devStore.signer) {
  return sendRequest('POST /billing/app-store-notifications', {
    body: { signedPayload: await signer.signPayload(payload) },
  });
}

it('extends planExpiresAt by a renewal', async () => {
  const { userId } = await createMonthlySubscriber();

  await sendStoreEvent(userId, 'renewal');

  expect((await getMembership(context, userId)).planExpiresAt).toBe('2027-03-07T12:00:00.000Z');
});

it('grants the plan by appAccountToken when the app never posted the purchase', async () => {
  const user = await createTestUser();
  await context.devStore.purchaseSubscription(user.id, 'monthly', context.clock.now());

  await sendStoreEvent(user.id, 'renewal');

  expect((await getMembership(context, user.id)).plan).toBe('paid');
});

it('keeps access until expiry after a cancellation', async () => {
  const { userId } = await createMonthlySubscriber();

  await sendStoreEvent(userId, 'cancellation');

  expect(await getMembership(context, userId)).toMatchObject({
    plan: 'paid',
    planExpiresAt: FIRST_EXPIRY,
    subscription: { renewalStatus: 'cancelled' },
  });
});

it('extends access to the end of a grace period', async () => {
  const { userId } = await createMonthlySubscriber();
  setServerTime(FIRST_EXPIRY);

  await sendStoreEvent(userId, 'gracePeriod');

  expect(await getMembership(context, userId)).toMatchObject({
    plan: 'paid',
    planExpiresAt: '2027-02-23T12:00:00.000Z',
    subscription: { renewalStatus: 'grace_period' },
  });
});

it.each(['expiry', 'refund'])('ends a grace period at the %s', async event => {
  const { userId } = await createMonthlySubscriber();
  await sendStoreEvent(userId, 'gracePeriod');

  await sendStoreEvent(userId, event);

  expect((await getMembership(context, userId)).plan).toBe('free');
});

it('ends access at a refund', async () => {
  const { userId } = await createMonthlySubscriber();

  await sendStoreEvent(userId, 'refund');

  expect(await getMembership(context, userId)).toMatchObject({ plan: 'free', planExpiresAt: null });
});

it('does not restore access when the transaction from before a refund is posted again', async () => {
  const { userId, signedTransaction } = await createMonthlySubscriber();
  await sendStoreEvent(userId, 'refund');

  expect((await submitTransaction(context, userId, signedTransaction)).plan).toBe('free');
});

it('restores access when a refund is reversed', async () => {
  const { userId } = await createMonthlySubscriber();
  await sendStoreEvent(userId, 'refund');

  await sendStoreEvent(userId, 'refundReversal');

  expect((await getMembership(context, userId)).planExpiresAt).toBe(FIRST_EXPIRY);
});

it("keeps a user's first subscription when their second is refunded", async () => {
  const { userId } = await createMonthlySubscriber();
  await subscribeTestUser(userId, 'yearly');

  await sendStoreEvent(userId, 'refund');

  expect((await getMembership(context, userId)).planExpiresAt).toBe(FIRST_EXPIRY);
});

it('responds 200 to both deliveries of one notification', async () => {
  const payload = await createRenewalPayload();

  const responses = await Promise.all([postNotification(payload), postNotification(payload)]);

  expect(responses.map(response => response.status)).toEqual([200, 200]);
});

it('responds 200 to a TEST notification, which has no transaction', async () => {
  const response = await postNotification({
    notificationType: 'TEST',
    notificationUUID: randomUUID(),
    signedDate: context.clock.now().getTime(),
    data: { appAppleId: 1234, bundleId: 'app.sidefoot', environment: 'Production' },
  });

  expect(response.status).toBe(200);
});

it('rejects a notification that is signed under another root', async () => {
  const response = await postNotification(await createRenewalPayload(), await createStoreSigner());

  expect(response.status).toBe(400);
});

it.each(['signedTransactionInfo', 'signedRenewalInfo'])(
  'rejects a notification whose %s is signed under another root',
  async field => {
    const payload = await createRenewalPayload();
    const otherSigner = await createStoreSigner();
    payload.data[field] = await otherSigner.signPayload(decodeJwt(payload.data[field]));

    expect((await postNotification(payload)).status).toBe(400);
  },
);

it.each([
  ['bundleId', 'com.example.other'],
  ['appAppleId', 9999],
  ['environment', 'Sandbox'],
])('rejects a notification whose %s is %s', async (field, value) => {
  const payload = await createRenewalPayload();
  payload.data[field] = value;

  expect((await postNotification(payload)).status).toBe(400);
});

/** Returns one function for the purchase and for each notification of the events, which delivers it. */
async function createDeliveries(userId, events) {
  const { devStore, clock } = context;
  const { signedTransaction } = await devStore.purchaseSubscription(userId, 'monthly', clock.now());
  const deliveries = [() => submitTransaction(context, userId, signedTransaction)];
  for (const { event, days } of events) {
    clock.advanceTime({ days });
    for (const signedPayload of await devStore.simulateEvent(userId, event, clock.now())) {
      deliveries.push(() => handleStoreNotification(context, signedPayload));
    }
  }
  return deliveries;
}

async function replayFromEmptyState(userId, deliveries) {
  for (const table of ['storeNotifications', 'storeTransactions', 'subscriptions']) {
    await context.database.deleteFrom(table).execute();
  }
  await updateUser(context, userId, { planExpiresAt: null });
  for (const runDelivery of deliveries) {
    await runDelivery();
  }
  return getMembership(context, userId);
}

it('derives the same planExpiresAt from any order and repetition of the same store events', async () => {
  const storeEvents = fc.array(
    fc.record({ event: fc.constantFrom(...STORE_EVENTS), days: fc.nat(40) }),
    { minLength: 2, maxLength: 5 },
  );

  await fc.assert(
    fc.asyncProperty(storeEvents, fc.gen(), async (events, generateValue) => {
      const user = await createTestUser();
      const ordered = await createDeliveries(user.id, events);
      const repeated = [...ordered, ...generateValue(fc.subarray, ordered)];
      const shuffled = generateValue(fc.shuffledSubarray, repeated, { minLength: repeated.length });

      expect(await replayFromEmptyState(user.id, shuffled)).toEqual(
        await replayFromEmptyState(user.id, ordered),
      );
    }),
    { numRuns: 20 },
  );
});
