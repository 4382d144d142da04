import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import {
  createOwnerFixture,
  createUserFixture,
  generateEmail,
  PASSWORD,
} from '../support/account-fixtures.js';
import { type ApiClient, createApiClient } from '../support/api-client.js';
import {
  createBookingFixture,
  createBusyTimeFixture,
  getBooking,
} from '../support/booking-fixtures.js';
import { createPublishedReportFixture } from '../support/report-fixtures.js';
import { createTeamFixture, listMemberships } from '../support/team-fixtures.js';
import { createTestApp } from '../support/test-app.js';

const app = await createTestApp();

function signIn(email: string, password = PASSWORD) {
  return app.anonymousApi.post('/auth/login', { email, password });
}

it('updates displayName', async () => {
  const user = await createUserFixture(app);

  await user.api.patch('/account', { displayName: ' Capt.  Sam ' });

  expect((await user.api.get('/account')).body.user.displayName).toBe('Capt. Sam');
});

describe('pushToken', () => {
  async function createUserWithToken(pushToken: string) {
    const user = await createUserFixture(app);
    await user.api.put('/account/push-token', { pushToken }).expect(204);
    return user;
  }

  async function getPushToken({ email }: { email: string }) {
    return (await signIn(email)).body.user.pushToken;
  }

  it('can be set to null', async () => {
    const user = await createUserWithToken('device-1');

    await user.api.put('/account/push-token', { pushToken: null });

    expect(await getPushToken(user)).toBeNull();
  });

  it('is cleared on sign-out', async () => {
    const user = await createUserWithToken('device-2');

    await user.api.post('/auth/logout');

    expect(await getPushToken(user)).toBeNull();
  });

  it('moves to the user who registered it last', async () => {
    const firstUser = await createUserWithToken('device-3');

    const secondUser = await createUserWithToken('device-3');

    expect([await getPushToken(firstUser), await getPushToken(secondUser)]).toEqual([
      null,
      'device-3',
    ]);
  });
});

it.each([
  ['put', '/account/email', { email: 'new@example.com' }],
  ['put', '/account/password', { newPassword: 'another password' }],
  ['delete', '/account', {}],
] as const)('refuses %s %s with a wrong password', async (method, path, body) => {
  const user = await createUserFixture(app);

  const response = await user.api[method](path, { ...body, password: 'wrong' });

  expect(response.body).toMatchObject({ statusCode: 400, code: 'WRONG_PASSWORD' });
});

describe('changing the password', () => {
  const request = { password: PASSWORD, newPassword: 'another password' };

  it('makes the new password valid', async () => {
    const user = await createUserFixture(app);

    await user.api.put('/account/password', request);

    expect((await signIn(user.email, 'another password')).status).toBe(200);
  });

  it('keeps the current session', async () => {
    const user = await createUserFixture(app);

    await user.api.put('/account/password', request).expect(204);

    expect((await user.api.get('/account')).status).toBe(200);
  });

  it('revokes other sessions', async () => {
    const user = await createUserFixture(app);
    const otherApi = createApiClient(app.url, (await signIn(user.email).expect(200)).body.token);

    await user.api.put('/account/password', request);

    expect((await otherApi.get('/account')).status).toBe(401);
  });
});

describe('changing the email', () => {
  /** Returns the code that is sent to the new address. */
  async function changeEmail(api: ApiClient) {
    const email = generateEmail();
    await api.put('/account/email', { email, password: PASSWORD }).expect(200);
    return (await app.mailSink.waitForEmail(email)).subject?.slice(-6);
  }

  it('resets emailVerified', async () => {
    const { api } = await createUserFixture(app);
    await api.post('/auth/verify-email', { code: await changeEmail(api) }).expect(204);

    await changeEmail(api);

    expect((await api.get('/account')).body.user.emailVerified).toBe(false);
  });

  it('invalidates a reset code that was sent to the previous address', async () => {
    const user = await createUserFixture(app);
    await app.anonymousApi.post('/auth/forgot-password', { email: user.email });
    const code = (await app.mailSink.waitForEmail(user.email)).subject?.slice(-6);
    const credentials = { email: generateEmail(), password: PASSWORD };
    await user.api.put('/account/email', credentials).expect(200);

    const response = await app.anonymousApi.post('/auth/reset-password', { ...credentials, code });

    expect(response.body.code).toBe('INVALID_CODE');
  });

  it('returns 409 for the email of another user', async () => {
    const user = await createUserFixture(app);
    const { email } = await createUserFixture(app);

    const response = await user.api.put('/account/email', { email, password: PASSWORD });

    expect(response.body).toMatchObject({ statusCode: 409, code: 'EMAIL_TAKEN' });
  });
});

describe('deleting the account', () => {
  function deleteAccount(user: { api: ApiClient }) {
    return user.api.delete('/account', { password: PASSWORD });
  }

  it('returns 409 for an owner and keeps the membership', async () => {
    const owner = await createOwnerFixture(app);

    await deleteAccount(owner).expect(409);

    expect(await listMemberships(owner)).toMatchObject([{ role: 'owner' }]);
  });

  it('revokes the session', async () => {
    const user = await createUserFixture(app);

    await deleteAccount(user);

    expect((await user.api.get('/account')).status).toBe(401);
  });

  it('refuses a later sign-in', async () => {
    const user = await createUserFixture(app);

    await deleteAccount(user);

    expect((await signIn(user.email)).status).toBe(401);
  });

  it('frees the email for a new account', async () => {
    const user = await createUserFixture(app);
    await deleteAccount(user);

    const response = await app.anonymousApi.post('/auth/signup', {
      email: user.email,
      password: PASSWORD,
    });

    expect(response.status).toBe(201);
  });

  it('removes the user from the team', async () => {
    const { owner, guide } = await createTeamFixture(app);

    await deleteAccount(guide);

    expect((await owner.api.get('/members')).body).toMatchObject([{ role: 'owner' }]);
  });

  it('keeps a past booking without the name of the user', async () => {
    const { owner, guide, trip } = await createTeamFixture(app);
    const booking = await createBookingFixture(guide, trip, { localStart: '2020-06-10T08:00' });

    await deleteAccount(guide);

    expect((await getBooking(owner, booking.id)).assignedUserName).toBe('Former member');
  });

  it('keeps a published report', async () => {
    const { owner, guide } = await createTeamFixture(app);
    const report = await createPublishedReportFixture(guide, {}, ['feed']);

    await deleteAccount(guide).expect(204);

    expect((await owner.api.get(`/reports/${report.id}`)).body.status).toBe('published');
  });

  it('deletes calendar connections', async () => {
    const { guide } = await createTeamFixture(app);
    await createBusyTimeFixture(app, guide);

    await deleteAccount(guide);

    const sources = await app.database.queryRows(sql`
      SELECT id FROM calendar_sources WHERE user_id = ${guide.userId}`);
    expect(sources).toEqual([]);
  });
});
