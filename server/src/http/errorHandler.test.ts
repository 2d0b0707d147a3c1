import { expect, it } from 'vitest';

import { sendRequest, setUpTestServer } from '../../../test/server';

setUpTestServer();

const headers = { 'content-type': 'application/json' };

it.each([
  { name: 'an unknown route', route: 'GET /unknown', code: 'not_found' },
  { name: 'a missing token', route: 'GET /me', code: 'unauthorized' },
  { name: 'a malformed URL', route: 'GET /cities/%zz', code: 'invalid_request' },
  { name: 'malformed JSON', route: 'POST /auth/verify', body: '{"email"', code: 'invalid_request' },
  {
    name: 'an oversized body',
    route: 'POST /auth/verify',
    body: `"${'x'.repeat(70_000)}"`,
    code: 'request_too_large',
  },
])('returns $code in the error format for $name', async ({ route, body, code }) => {
  expect((await sendRequest(route, { headers, body })).body).toEqual({
    error: { code, message: expect.any(String), userMessage: expect.any(String) },
  });
});
