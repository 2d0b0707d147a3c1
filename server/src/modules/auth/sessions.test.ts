import { expect, it } from 'vitest';

import {
  context,
  createTestSession,
  createTestUser,
  sendRequest,
  setUpTestServer,
} from '../../../../test/server';
import { deleteExpiredCredentials } from './jobs';

setUpTestServer();

const signInNewUser = async () => createTestSession((await createTestUser()).id);
const refreshTokens = (refreshToken: string) =>
  sendRequest('POST /auth/refresh', { body: { refreshToken } });
const getCurrentUser = (accessToken: string) =>
  sendRequest('GET /me', { headers: { authorization: `Bearer ${accessToken}` } });

it('rejects an access token after 15 minutes', async () => {
  const { accessToken } = await signInNewUser();
  context.clock.advanceTime({ minutes: 15 });

  expect((await getCurrentUser(accessToken)).status).toBe(401);
});

it('rejects a refresh token that is sent as an access token', async () => {
  const { refreshToken } = await signInNewUser();

  expect((await getCurrentUser(refreshToken)).status).toBe(401);
});

it('issues a working access token on refresh', async () => {
  const { refreshToken, user } = await signInNewUser();
  context.clock.advanceTime({ days: 30 });

  const { body: tokens } = await refreshTokens(refreshToken);

  expect((await getCurrentUser(tokens.accessToken)).body.id).toBe(user.id);
});

it.each([
  { seconds: 59, expectedStatus: 200 },
  { seconds: 61, expectedStatus: 401 },
])(
  'returns $expectedStatus for a refresh repeated after $seconds seconds',
  async ({ seconds, expectedStatus }) => {
    const { refreshToken } = await signInNewUser();
    await refreshTokens(refreshToken);
    context.clock.advanceTime({ seconds });

    expect((await refreshTokens(refreshToken)).status).toBe(expectedStatus);
  },
);

it('rejects both tokens after sign-out', async () => {
  const { accessToken, refreshToken } = await signInNewUser();

  await sendRequest('POST /auth/sign-out', { body: { refreshToken } });

  expect((await getCurrentUser(accessToken)).status).toBe(401);
  expect((await refreshTokens(refreshToken)).status).toBe(401);
});

it('deletes only the expired sessions in the cleanup job', async () => {
  await signInNewUser();
  context.clock.advanceTime({ years: 1 });
  const { user } = await signInNewUser();

  await deleteExpiredCredentials(context);

  expect(await context.database.selectFrom('sessions').select('userId').execute()).toEqual([
    { userId: user.id },
  ]);
});
