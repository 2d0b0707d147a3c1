import { beforeEach, describe, expect, it, vi } from 'vitest';

import {
  context,
  createTestUser,
  findSignInCode,
  findStoredUser,
  generateEmail,
  sendRequest,
  setUpTestServer,
} from '../../../../test/server';

setUpTestServer({ environment: { LOG_LEVEL: 'silent' } });
beforeEach(async () => {
  await context.database.deleteFrom('signInCodes').execute();
});

async function requestCode(email: string) {
  const response = await sendRequest('POST /auth/request-code', { body: { email } });
  return { ...response, code: findSignInCode(email) };
}

function verifyCode(body: object) {
  return sendRequest('POST /auth/verify', { body });
}

describe('POST /auth/request-code', () => {
  it('gives the same response for a known and an unknown address', async () => {
    const known = await requestCode((await createTestUser()).email);
    const unknown = await requestCode(generateEmail());

    expect([known.status, known.body]).toEqual([unknown.status, unknown.body]);
  });

  it('accepts 5 of 8 parallel requests for one address', async () => {
    const email = generateEmail();

    const responses = await Promise.all(Array.from({ length: 8 }, () => requestCode(email)));

    expect(responses.map(response => response.status).sort()).toEqual([
      204, 204, 204, 204, 204, 429, 429, 429,
    ]);
  });

  it('returns 429 rate_limited for the 31st code from one IP address', async () => {
    await Promise.all(Array.from({ length: 30 }, () => requestCode(generateEmail())));

    expect((await requestCode(generateEmail())).body.error.code).toBe('rate_limited');
  });

  it('accepts a request again after an hour', async () => {
    const email = generateEmail();
    await Promise.all(Array.from({ length: 5 }, () => requestCode(email)));
    context.clock.advanceTime({ hours: 1 });

    expect((await requestCode(email)).status).toBe(204);
  });

  it('keeps the earlier code valid when the mail cannot be sent', async () => {
    const { email } = await createTestUser();
    const { code } = await requestCode(email);
    vi.spyOn(context.mailer, 'sendMail').mockRejectedValueOnce(new Error('SMTP is down'));

    expect((await requestCode(email)).status).toBe(503);
    expect((await verifyCode({ email, code })).status).toBe(200);
  });
});

describe('POST /auth/verify', () => {
  it('ignores case and surrounding spaces in email, and spaces in code', async () => {
    const user = await createTestUser();
    const { code } = await requestCode(user.email);

    const response = await verifyCode({
      email: ` ${user.email.toUpperCase()} `,
      code: ` ${code.slice(0, 3)} ${code.slice(3)}`,
    });

    expect(response.body.user.id).toBe(user.id);
  });

  it('rejects a code that was already used', async () => {
    const { email } = await createTestUser();
    const { code } = await requestCode(email);
    await verifyCode({ email, code });

    expect((await verifyCode({ email, code })).body.error.code).toBe('invalid_code');
  });

  it('rejects a code after 10 minutes', async () => {
    const { email } = await createTestUser();
    const { code } = await requestCode(email);
    context.clock.advanceTime({ minutes: 10 });

    expect((await verifyCode({ email, code })).body.error.code).toBe('invalid_code');
  });

  it.each([
    { failedAttemptCount: 4, expectedStatus: 200 },
    { failedAttemptCount: 5, expectedStatus: 400 },
  ])(
    'returns $expectedStatus for the right code after $failedAttemptCount wrong ones',
    async ({ failedAttemptCount, expectedStatus }) => {
      const { email } = await createTestUser();
      const { code } = await requestCode(email);
      await Promise.all(
        Array.from({ length: failedAttemptCount }, () => verifyCode({ email, code: 'wrong' })),
      );

      expect((await verifyCode({ email, code })).status).toBe(expectedStatus);
    },
  );

  it('keeps the code valid after 422 birth_date_required', async () => {
    const email = generateEmail();
    const { code } = await requestCode(email);

    expect((await verifyCode({ email, code })).body.error.code).toBe('birth_date_required');
    expect((await verifyCode({ email, code, birthDate: '1990-01-01' })).status).toBe(200);
  });

  it('acceptance check 10: returns 403 underage and stores nothing for a user of 17', async () => {
    const email = generateEmail();
    const { code } = await requestCode(email);

    const response = await verifyCode({ email, code, birthDate: '2009-06-01' });

    expect(response).toMatchObject({ status: 403, body: { error: { code: 'underage' } } });
    expect(await findStoredUser(email)).toBeUndefined();
    expect(await context.database.selectFrom('signInCodes').selectAll().execute()).toEqual([]);
  });

  it.each(['2001-02-29', '0000-01-01', '15/06/1990'])(
    'returns a field error for birthDate %s',
    async birthDate => {
      const response = await verifyCode({ email: generateEmail(), code: '123456', birthDate });

      expect(response.body.error.fieldErrors).toEqual({ birthDate: 'Choose a valid date.' });
    },
  );
});
