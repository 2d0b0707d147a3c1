import { randomUUID } from 'node:crypto';

import { afterAll, expect, it } from 'vitest';

import { context, runDueJobs, sendRequest, setUpTestServer } from '../../../../test/server';
import { startIdentityServer } from '../../../../test/server/identityServer';

const { dependencies, unavailablePaths, close } = await startIdentityServer();
const { devIdentityProvider } = dependencies;
setUpTestServer({ dependencies });
afterAll(close);

async function signUp(provider, sub = randomUUID()) {
  const credentials = await devIdentityProvider.issueCredentials(
    provider,
    { sub },
    context.clock.now(),
  );
  const { body } = await sendRequest('POST /auth/verify', {
    body: { ...credentials, birthDate: '1990-06-15' },
  });
  return { sub, user: body.user, appleToken: `refresh-${credentials.authorizationCode}` };
}

it("stores Apple's refresh token encrypted", async () => {
  const { sub, appleToken } = await signUp('apple');

  const identity = await context.database
    .selectFrom('identities')
    .selectAll()
    .where('subject', '=', sub)
    .executeTakeFirstOrThrow();

  expect(identity.encryptedRefreshToken.includes(appleToken)).toBe(false);
});

it.each(['apple', 'google'])('gives a deleted %s identity a new account', async provider => {
  const { sub, user } = await signUp(provider);

  await sendRequest('DELETE /account', { user });

  expect((await signUp(provider, sub)).user.id).not.toBe(user.id);
});

it("revokes Apple's token when the account is deleted", async () => {
  const { user, appleToken } = await signUp('apple');

  await sendRequest('DELETE /account', { user });
  await runDueJobs();

  expect(devIdentityProvider.revokedTokens).toContain(appleToken);
});

it('deletes the account during an outage at Apple, and revokes the token afterwards', async () => {
  const { user, appleToken } = await signUp('apple');
  unavailablePaths.add('/auth/revoke');
  expect((await sendRequest('DELETE /account', { user })).status).toBe(204);
  await expect(runDueJobs()).rejects.toThrow('status=503');
  unavailablePaths.clear();

  await runDueJobs();

  expect(devIdentityProvider.revokedTokens).toContain(appleToken);
});
