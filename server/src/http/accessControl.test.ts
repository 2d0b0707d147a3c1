import { expect, it } from 'vitest';

import { createTestUser, sendRequest, setUpTestServer } from '../../../test/server';

setUpTestServer({ environment: { RATE_LIMIT_PER_MINUTE: '1', TRUSTED_PROXIES: '127.0.0.9' } });

function sendForwardedRequest(remoteAddress: string, forwardedAddress: string) {
  return sendRequest('GET /cities', {
    remoteAddress,
    headers: { 'x-forwarded-for': forwardedAddress },
  });
}

it('returns 429 rate_limited with Retry-After past the limit', async () => {
  const user = await createTestUser();
  await sendRequest('GET /me', { user });

  expect(await sendRequest('GET /membership', { user })).toMatchObject({
    status: 429,
    headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
    body: { error: { code: 'rate_limited' } },
  });
});

it('limits two users at one IP address separately', async () => {
  await sendRequest('GET /me', { user: await createTestUser() });

  expect((await sendRequest('GET /me', { user: await createTestUser() })).status).toBe(200);
});

it('ignores X-Forwarded-For from an address outside TRUSTED_PROXIES', async () => {
  await sendForwardedRequest('127.0.0.2', '127.0.1.1');

  expect((await sendForwardedRequest('127.0.0.2', '127.0.1.2')).status).toBe(429);
});

it('uses X-Forwarded-For from an address in TRUSTED_PROXIES', async () => {
  await sendForwardedRequest('127.0.0.9', '127.0.2.1');

  expect((await sendForwardedRequest('127.0.0.9', '127.0.2.2')).status).toBe(200);
});
