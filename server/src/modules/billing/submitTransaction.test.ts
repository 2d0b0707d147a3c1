import { X509Certificate } from 'node:crypto';

import fc from 'fast-check';
import { decodeJwt } from 'jose';
import { expect, it } from 'vitest';

import { createStoreSigner } from '../../../../dev/server/store/StoreSigner';
import {
  context,
  createTestUser,
  createTestUsers,
  sendRequest,
  sendStoreEvent,
  setUpTestServer,
  subscribeTestUser,
} from '../../../../test/server';
import { APPLE_ROOT_CERTIFICATE } from '../../adapters/appleRootCertificate';
import { getMembership } from '../membership/service';
import { updateUser } from '../users/repository';
import { submitTransaction } from './service';

setUpTestServer();

const INVALID_TRANSACTION = { status: 400, body: { error: { code: 'invalid_transaction' } } };
const LINKED_TO_OTHER_ACCOUNT = {
  status: 409,
  body: { error: { code: 'purchase_linked_to_other_account' } },
};

async function signPurchase(user, overrides = {}, signer = context.devStore.signer) {
  const purchase = await context.devStore.purchaseSubscription(
    user.id,
    'monthly',
    context.clock.now(),
  );
  return signer.signPayload({ ...decodeJwt(purchase.signedTransaction), ...overrides });
}

function postTransaction(user, signedTransaction) {
  return sendRequest('POST /billing/transactions', { user, body: { signedTransaction } });
}

function editSegment(segment, overrides) {
  const fields = JSON.parse(Buffer.from(segment, 'base64url').toString());
  return Buffer.from(JSON.stringify({ ...fields, ...overrides })).toString('base64url');
}

it('grants the paid plan until the expiresDate of a verified transaction', async () => {
  const user = await createTestUser();

  const response = await postTransaction(user, await signPurchase(user));

  expect(response.body).toMatchObject({
    plan: 'paid',
    planExpiresAt: '2027-02-07T12:00:00.000Z',
    subscription: { billingPeriod: 'monthly', renewalStatus: 'renewing' },
  });
});

it('pins the certificate with the SHA-256 of Apple Root CA - G3', () => {
  const { fingerprint256 } = new X509Certificate(APPLE_ROOT_CERTIFICATE);

  expect(fingerprint256.replaceAll(':', '').toLowerCase()).toBe(
    '63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179',
  );
});

it('rejects a transaction that is signed under another root', async () => {
  const user = await createTestUser();
  const signedTransaction = await signPurchase(user, {}, await createStoreSigner());

  expect(await postTransaction(user, signedTransaction)).toMatchObject(INVALID_TRANSACTION);
});

it("rejects a dev store transaction under Apple's root", async () => {
  const user = await createTestUser();
  const productionContext = { ...context, appStoreRootCertificate: APPLE_ROOT_CERTIFICATE };

  await expect(
    submitTransaction(productionContext, user.id, await signPurchase(user)),
  ).rejects.toMatchObject({ code: 'invalid_transaction' });
});

it('rejects a payload that was edited after signing', async () => {
  const user = await createTestUser();
  const [header, payload, signature] = (await signPurchase(user)).split('.');
  const editedPayload = editSegment(payload, { expiresDate: Date.UTC(2099, 0) });

  expect(await postTransaction(user, `${header}.${editedPayload}.${signature}`)).toMatchObject(
    INVALID_TRANSACTION,
  );
});

it('rejects an unsigned transaction', async () => {
  const user = await createTestUser();
  const [header, payload] = (await signPurchase(user)).split('.');

  expect(
    await postTransaction(user, `${editSegment(header, { alg: 'none' })}.${payload}.`),
  ).toMatchObject(INVALID_TRANSACTION);
});

it.each([
  ['bundleId', 'com.example.other'],
  ['productId', 'app.sidefoot.other'],
  ['environment', 'Sandbox'],
  ['environment', 'Xcode'],
  ['environment', 'LocalTesting'],
  ['expiresDate', undefined],
  ['signedDate', Date.UTC(2019, 0)],
])('rejects a transaction whose %s is %s', async (field, value) => {
  const user = await createTestUser();

  expect(await postTransaction(user, await signPurchase(user, { [field]: value }))).toMatchObject(
    INVALID_TRANSACTION,
  );
});

it('rejects any malformed signedTransaction with invalid_transaction', async () => {
  const user = await createTestUser();
  const segment = fc.json().map(json => Buffer.from(json).toString('base64url'));
  const malformedJws = fc.oneof(
    fc.string(),
    fc.tuple(segment, segment, segment).map(segments => segments.join('.')),
  );

  await fc.assert(
    fc.asyncProperty(malformedJws, async jws => {
      await expect(submitTransaction(context, user.id, jws)).rejects.toMatchObject({
        code: 'invalid_transaction',
      });
    }),
  );
});

it.each(['Sandbox', 'Production'])('accepts %s with APP_STORE_ALLOW_SANDBOX', async environment => {
  const user = await createTestUser();
  const config = { ...context.config, APP_STORE_ALLOW_SANDBOX: true };

  const membership = await submitTransaction(
    { ...context, config },
    user.id,
    await signPurchase(user, { environment }),
  );

  expect(membership.plan).toBe('paid');
});

it('accepts an appAccountToken in upper case', async () => {
  const user = await createTestUser();

  const response = await postTransaction(
    user,
    await signPurchase(user, { appAccountToken: user.id.toUpperCase() }),
  );

  expect(response.body.plan).toBe('paid');
});

it("rejects another account's transaction before that account has posted it", async () => {
  const [buyer, otherUser] = await createTestUsers(2);

  expect(await postTransaction(otherUser, await signPurchase(buyer))).toMatchObject(
    LINKED_TO_OTHER_ACCOUNT,
  );
});

it('links a transaction without appAccountToken to one of 5 parallel accounts', async () => {
  const users = await createTestUsers(5);
  const signedTransaction = await signPurchase(users[0], { appAccountToken: undefined });

  const responses = await Promise.all(users.map(user => postTransaction(user, signedTransaction)));

  expect(responses.map(response => response.status).sort()).toEqual([200, 409, 409, 409, 409]);
});

it('keeps a subscription linked to a suspended account', async () => {
  const [buyer, otherUser] = await createTestUsers(2);
  const { signedTransaction } = await subscribeTestUser(buyer.id);
  await updateUser(context, buyer.id, { status: 'suspended' });

  expect(await postTransaction(otherUser, signedTransaction)).toMatchObject(
    LINKED_TO_OTHER_ACCOUNT,
  );
});

it('renews for the account that restored the subscription of a deleted account', async () => {
  const [buyer, newUser] = await createTestUsers(2);
  const { signedTransaction } = await subscribeTestUser(buyer.id, 'monthly');
  await updateUser(context, buyer.id, { status: 'deleted' });

  await postTransaction(newUser, signedTransaction);
  await sendStoreEvent(buyer.id, 'renewal');

  expect((await getMembership(context, newUser.id)).planExpiresAt).toBe('2027-03-07T12:00:00.000Z');
});

it('grants nothing for a transaction that an upgrade replaced', async () => {
  const user = await createTestUser();

  const response = await postTransaction(user, await signPurchase(user, { isUpgraded: true }));

  expect(response.body.plan).toBe('free');
});
