import { randomUUID } from 'node:crypto';

import { addMinutes } from 'date-fns/addMinutes';
import { afterAll, afterEach, describe, expect, it, vi } from 'vitest';

import { DevIdentityProvider } from '../../../../dev/server/DevIdentityProvider';
import {
  context,
  findSignInCode,
  sendRequest,
  setServerTime,
  setUpTestServer,
} from '../../../../test/server';
import { startIdentityServer } from '../../../../test/server/identityServer';
import { createUser } from '../users/service';
import { deleteExpiredCredentials } from './jobs';

const BIRTH_DATE = '1990-06-15';

const { dependencies, unavailablePaths, close } = await startIdentityServer();
setUpTestServer({ dependencies, environment: { LOG_LEVEL: 'silent' } });
afterEach(() => {
  unavailablePaths.clear();
  vi.restoreAllMocks();
});
afterAll(close);

function issueCredentials(provider, claims = {}, issuer = context.devIdentityProvider) {
  return issuer.issueCredentials(provider, { sub: randomUUID(), ...claims }, context.clock.now());
}

async function signIn(credentials, fields: object = { birthDate: BIRTH_DATE }) {
  const { body } = await sendRequest('POST /auth/verify', { body: { ...credentials, ...fields } });
  return { user: body.user, errorCode: body.error?.code };
}

function createUserAt(domain: string) {
  return createUser(context, `${randomUUID()}@${domain}`, BIRTH_DATE);
}

describe.each(['apple', 'google'])('a token from %s', provider => {
  it('signs in to the same account after the age gate', async () => {
    const sub = randomUUID();
    const credentials = await issueCredentials(provider, { sub });
    expect((await signIn(credentials, {})).errorCode).toBe('birth_date_required');
    const { user } = await signIn(credentials);

    const nextSignIn = await signIn(await issueCredentials(provider, { sub }), {});

    expect(nextSignIn.user.id).toBe(user.id);
  });

  it.each([{ aud: 'another.app' }, { iss: 'https://issuer.example' }, { sub: undefined }])(
    'is rejected with %o',
    async claims => {
      expect((await signIn(await issueCredentials(provider, claims))).errorCode).toBe(
        'invalid_id_token',
      );
    },
  );

  it('is rejected when another key signed it', async () => {
    const credentials = await issueCredentials(provider);
    const other = await issueCredentials(provider, {}, new DevIdentityProvider());
    const idToken = credentials.idToken.replace(/[^.]+$/, other.idToken.split('.')[2]);

    expect((await signIn({ ...credentials, idToken })).errorCode).toBe('invalid_id_token');
  });

  it('is rejected after it expires', async () => {
    const credentials = await issueCredentials(provider);
    setServerTime(addMinutes(context.clock.now(), 11));

    expect((await signIn(credentials)).errorCode).toBe('invalid_id_token');
  });

  it('is rejected when it is not a JWT', async () => {
    expect((await signIn({ provider, idToken: 'text' })).errorCode).toBe('invalid_id_token');
  });

  it('gets service_unavailable while the key server is down', async () => {
    unavailablePaths.add('/auth/keys');

    expect((await signIn(await issueCredentials(provider))).errorCode).toBe('service_unavailable');
  });

  it('creates one account for parallel first sign-ins', async () => {
    const sub = randomUUID();

    const results = await Promise.all(
      [1, 2, 3].map(async () => signIn(await issueCredentials(provider, { sub }))),
    );

    expect(new Set(results.map(({ user }) => user.id)).size).toBe(1);
  });
});

describe('an existing account', () => {
  it.each([
    ['google', 'gmail.com', {}],
    ['google', 'club.example', { hd: 'club.example' }],
    ['apple', 'icloud.com', { email_verified: 'true' }],
  ])('is joined by %s through an address at %s', async (provider, domain, claims) => {
    const { id, email } = await createUserAt(domain);

    const { user } = await signIn(
      await issueCredentials(provider, { email: email.toUpperCase(), ...claims }),
    );

    expect(user.id).toBe(id);
  });

  it.each([
    ['google', 'gmail.com', false],
    ['apple', 'icloud.com', 'false'],
  ])('is not joined by %s through an unverified address', async (provider, domain, isVerified) => {
    const { id, email } = await createUserAt(domain);

    const { user } = await signIn(
      await issueCredentials(provider, { email, email_verified: isVerified }),
    );

    expect(user.id).not.toBe(id);
    expect(user.email).toBeNull();
  });

  it.each(['apple', 'google'])(
    'needs one email code when %s does not host its address',
    async provider => {
      const { id, email } = await createUserAt('example.com');
      const claims = { sub: randomUUID(), email };
      const credentials = await issueCredentials(provider, claims);
      expect((await signIn(credentials)).errorCode).toBe('email_code_required');
      await sendRequest('POST /auth/request-code', { body: { email } });
      expect((await signIn(credentials, { email, code: 'wrong' })).errorCode).toBe('invalid_code');

      await signIn(credentials, { email, code: findSignInCode(email) });

      expect((await signIn(await issueCredentials(provider, claims))).user.id).toBe(id);
    },
  );
});

describe('an Apple authorization', () => {
  it('accepts its nonce once, also in parallel', async () => {
    const credentials = await issueCredentials('apple');
    await signIn(credentials, {});

    const results = await Promise.all([signIn(credentials), signIn(credentials)]);

    expect(results.map(result => result.errorCode).sort()).toEqual(['invalid_id_token', undefined]);
  });

  it.each(['nonce', 'authorizationCode'])('is rejected with the %s of another one', async field => {
    const credentials = await issueCredentials('apple');
    credentials[field] = (await issueCredentials('apple'))[field];

    expect((await signIn(credentials)).errorCode).toBe('invalid_id_token');
  });

  it('stays valid through an outage of the token endpoint', async () => {
    const credentials = await issueCredentials('apple');
    unavailablePaths.add('/auth/token');
    expect((await signIn(credentials)).errorCode).toBe('service_unavailable');
    unavailablePaths.clear();

    expect((await signIn(credentials)).user).toBeDefined();
  });

  it('is revoked and not stored when the user is underage', async () => {
    const { database } = context;
    await database.deleteFrom('appleAuthorizations').execute();
    const credentials = await issueCredentials('apple', { sub: 'minor' });
    await signIn(credentials, {});

    expect((await signIn(credentials, { birthDate: '2020-01-01' })).errorCode).toBe('underage');

    expect(context.devIdentityProvider.revokedTokens).toContain(
      `refresh-${credentials.authorizationCode}`,
    );
    expect(
      await database.selectFrom('identities').selectAll().where('subject', '=', 'minor').execute(),
    ).toEqual([]);
    expect(await database.selectFrom('appleAuthorizations').selectAll().execute()).toMatchObject([
      { encryptedRefreshToken: null },
    ]);
  });

  it('is deleted after its ID token expires', async () => {
    await signIn(await issueCredentials('apple'), {});
    setServerTime(addMinutes(context.clock.now(), 11));

    await deleteExpiredCredentials(context);

    expect(await context.database.selectFrom('appleAuthorizations').selectAll().execute()).toEqual(
      [],
    );
  });
});

it('neither lists nor accepts a provider that is not configured', async () => {
  vi.spyOn(context.identityProviders, 'apple', 'get').mockReturnValue(null);

  expect((await sendRequest('GET /auth/providers')).body).toEqual({ providers: ['google'] });
  expect((await signIn(await issueCredentials('apple'))).errorCode).toBe('provider_not_configured');
});
