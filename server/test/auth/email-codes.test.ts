import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { createUserFixture, generateEmail, PASSWORD } from '../support/account-fixtures.js';
import { createApiClient } from '../support/api-client.js';
import { createTestApp } from '../support/test-app.js';

const app = await createTestApp();

async function readCode(recipient: string) {
  const email = await app.mailSink.waitForEmail(recipient);
  return email.text?.match(/\d{6}/)?.[0] ?? '';
}

function getWrongCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

async function signUp() {
  const email = generateEmail();
  const { body } = await app.anonymousApi.post('/auth/signup', { email, password: PASSWORD });
  return {
    userId: body.user.id,
    email,
    api: createApiClient(app.url, body.token),
    code: await readCode(email),
  };
}

async function requestReset() {
  const user = await createUserFixture(app);
  await app.anonymousApi.post('/auth/forgot-password', { email: user.email });
  return { ...user, code: await readCode(user.email) };
}

function resetPassword({ email, code }: { email: string; code: string }) {
  return app.anonymousApi.post('/auth/reset-password', { email, code, password: 'new password' });
}

describe('email verification', () => {
  it('verifies the address with the code that sign-up emails', async () => {
    const { api, code } = await signUp();

    await api.post('/auth/verify-email', { code });

    expect((await api.get('/account')).body.user.emailVerified).toBe(true);
  });

  it('accepts a code typed with spaces', async () => {
    const { api, code } = await signUp();

    const response = await api.post('/auth/verify-email', {
      code: ` ${code.slice(0, 3)} ${code.slice(3)}`,
    });

    expect(response.status).toBe(204);
  });

  it.each([
    [4, 204],
    [5, 400],
  ])(
    'answers the right code after %i wrong attempts with %i',
    async (attemptCount, expectedStatus) => {
      const { api, code } = await signUp();
      for (let attempt = 0; attempt < attemptCount; attempt += 1) {
        await api.post('/auth/verify-email', { code: getWrongCode(code) });
      }

      const response = await api.post('/auth/verify-email', { code });

      expect(response.status).toBe(expectedStatus);
    },
  );

  it('rejects a code after 15 minutes', async () => {
    const { api, code, userId } = await signUp();
    await app.database.executeStatement(sql`
      UPDATE email_codes SET expires_at = expires_at - interval '15 minutes' WHERE user_id = ${userId}`);

    const response = await api.post('/auth/verify-email', { code });

    expect(response.body.code).toBe('INVALID_CODE');
  });

  it('emails another code on request', async () => {
    const { api, email } = await signUp();

    await api.post('/auth/resend-verification');

    await expect.poll(() => app.mailSink.listEmails(email)).toHaveLength(2);
  });
});

describe('password reset', () => {
  it('sets the new password', async () => {
    const user = await requestReset();

    await resetPassword(user);

    const response = await app.anonymousApi.post('/auth/login', {
      email: user.email,
      password: 'new password',
    });
    expect(response.status).toBe(200);
  });

  it('revokes existing sessions', async () => {
    const user = await requestReset();

    await resetPassword(user);

    expect((await user.api.get('/account')).status).toBe(401);
  });

  it('verifies the address', async () => {
    const response = await resetPassword(await requestReset());

    expect(response.body.user.emailVerified).toBe(true);
  });

  it('accepts a code once', async () => {
    const user = await requestReset();
    await resetPassword(user);

    const response = await resetPassword(user);

    expect(response.body.code).toBe('INVALID_CODE');
  });

  it('rejects a verification code', async () => {
    const response = await resetPassword(await signUp());

    expect(response.body.code).toBe('INVALID_CODE');
  });

  it('returns 204 to a request for an unknown email', async () => {
    const response = await app.anonymousApi.post('/auth/forgot-password', {
      email: generateEmail(),
    });

    expect(response.status).toBe(204);
  });

  it('returns INVALID_CODE for an unknown email', async () => {
    const response = await resetPassword({ email: generateEmail(), code: '123456' });

    expect(response.body.code).toBe('INVALID_CODE');
  });
});
