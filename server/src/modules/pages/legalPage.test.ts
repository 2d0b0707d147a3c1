import { expect, it } from 'vitest';

import { sendRequest, setUpTestServer } from '../../../../test/server';

setUpTestServer({ environment: { SUPPORT_EMAIL: 'help@example.com' } });

it.each([
  ['/terms', 'zero tolerance'],
  ['/privacy', 'What we store'],
  ['/delete-account', 'Request deletion by email'],
])('serves %s with SUPPORT_EMAIL and without a token', async (path, expectedText) => {
  const { status, body } = await sendRequest(`GET ${path}`);

  expect(status).toBe(200);
  expect(body).toContain(expectedText);
  expect(body).toContain('mailto:help@example.com');
});
