import { expect, it } from 'vitest';

import {
  createTestSession,
  createTestUser,
  findSignInCode,
  sendRequest,
  setUpTestServer,
} from '../../test/server';
import { createLogger } from './logger';

let logOutput = '';
const logger = createLogger('debug', { write: line => (logOutput += line) });

setUpTestServer({ dependencies: { logger } });

it('logs no email address, code or token of a sign-in', async () => {
  const { email } = await createTestUser();
  await sendRequest('POST /auth/request-code', { body: { email } });
  const code = findSignInCode(email);
  const { body: tokens } = await sendRequest('POST /auth/verify', { body: { email, code } });

  expect(logOutput).toContain('/auth/verify');
  expect(logOutput).not.toMatch(
    new RegExp([email, `\\b${code}\\b`, tokens.accessToken, tokens.refreshToken].join('|')),
  );
});

it('logs no query string or Authorization header', async () => {
  const { accessToken } = await createTestSession((await createTestUser()).id);

  await sendRequest('GET /cities?q=beaverton', {
    headers: { authorization: `Bearer ${accessToken}` },
  });

  expect(logOutput).toContain('/cities');
  expect(logOutput).not.toMatch(new RegExp(`beaverton|${accessToken}`));
});

it('omits the detail of a database error', () => {
  logger.error({
    err: Object.assign(new Error('duplicate key'), { detail: 'Key (email)=(a@example.com)' }),
  });

  expect(logOutput).toContain('duplicate key');
  expect(logOutput).not.toContain('a@example.com');
});
