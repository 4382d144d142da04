import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { createUserFixture, generateEmail, PASSWORD } from '../support/account-fixtures.js';
import { createApiClient } from '../support/api-client.js';
import { createTestApp } from '../support/test-app.js';

const app = await createTestApp();

function signIn(email: string, password: string) {
  return app.anonymousApi.post('/auth/login', { email, password });
}

function signUp(email: string, password = PASSWORD) {
  return app.anonymousApi.post('/auth/signup', { email, password });
}

function ageSessions(userId: string, dayCount: number) {
  return app.database.executeStatement(sql`
    UPDATE sessions SET last_used_at = last_used_at - make_interval(days => ${dayCount})
    WHERE user_id = ${userId}`);
}

describe('sign-up', () => {
  it('returns a token that opens the account', async () => {
    const { body } = await signUp('first@example.com');

    const response = await createApiClient(app.url, body.token).get('/account');

    expect(response.body).toMatchObject({ user: { email: 'first@example.com' }, memberships: [] });
  });

  it('returns 409 for a registered email in another case', async () => {
    const user = await createUserFixture(app);

    const response = await signUp(user.email.toUpperCase());

    expect(response.body).toMatchObject({ statusCode: 409, code: 'EMAIL_TAKEN' });
  });

  it.each([
    [7, 400],
    [8, 201],
    [128, 201],
    [129, 400],
  ])('answers a password of %i characters with %i', async (length, expectedStatus) => {
    const response = await signUp(generateEmail(), 'x'.repeat(length));

    expect(response.status).toBe(expectedStatus);
  });

  it('stores an argon2id hash of the password', async () => {
    const { body } = await signUp(generateEmail());

    const row = await app.database.queryRow(
      sql`SELECT password_hash FROM users WHERE id = ${body.user.id}`,
    );

    expect(row.password_hash).toMatch(/^\$argon2id\$/);
  });
});

describe('sign-in', () => {
  it('ignores the case of the email and the spaces around it', async () => {
    const user = await createUserFixture(app);

    const response = await signIn(` ${user.email.toUpperCase()} `, PASSWORD);

    expect(response.status).toBe(200);
  });

  it('ignores the direction marks around a pasted email', async () => {
    const user = await createUserFixture(app);

    const response = await signIn(`\u202D${user.email}\u202C`, PASSWORD);

    expect(response.status).toBe(200);
  });

  it('accepts a password whose accent is encoded differently', async () => {
    const email = generateEmail();
    await signUp(email, 'contrase\u00F1a');

    const response = await signIn(email, 'contrasen\u0303a');

    expect(response.status).toBe(200);
  });

  it('returns INVALID_CREDENTIALS for a wrong password', async () => {
    const user = await createUserFixture(app);

    const response = await signIn(user.email, 'wrong password');

    expect(response.body).toMatchObject({ statusCode: 401, code: 'INVALID_CREDENTIALS' });
  });

  it('returns INVALID_CREDENTIALS for an unknown email', async () => {
    const response = await signIn(generateEmail(), PASSWORD);

    expect(response.body).toMatchObject({ statusCode: 401, code: 'INVALID_CREDENTIALS' });
  });
});

describe('session', () => {
  it('is required by default', async () => {
    const response = await app.anonymousApi.get('/trips');

    expect(response.status).toBe(401);
  });

  it('is stored as the hash of its token', async () => {
    const { userId, token } = await createUserFixture(app);

    const rows = await app.database.queryRows(sql`
      SELECT user_id FROM sessions WHERE token_hash = sha256(${Buffer.from(token)})`);

    expect(rows).toEqual([{ user_id: userId }]);
  });

  it('ends on sign-out', async () => {
    const user = await createUserFixture(app);

    await user.api.post('/auth/logout');

    expect((await user.api.get('/account')).status).toBe(401);
  });

  it('expires after 90 days without use', async () => {
    const user = await createUserFixture(app);

    await ageSessions(user.userId, 91);

    expect((await user.api.get('/account')).status).toBe(401);
  });

  it('is extended by use', async () => {
    const user = await createUserFixture(app);
    await ageSessions(user.userId, 89);
    await user.api.get('/account');

    await ageSessions(user.userId, 89);

    expect((await user.api.get('/account')).status).toBe(200);
  });
});
