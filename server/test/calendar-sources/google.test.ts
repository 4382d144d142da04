import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { decryptToken } from '../../src/calendar-sources/google/token-cipher.js';
import { createOwnerFixture, type MemberFixture } from '../support/account-fixtures.js';
import { getRelativeDate } from '../support/relative-dates.js';
import { createTestApp } from '../support/test-app.js';
import {
  createStandIn,
  EVENT_DATE,
  listBusyStarts,
  listSources,
  syncSource,
} from './support/calendar-fixtures.js';

const { googleAccounts, calendarOptions } = await createStandIn();
const app = await createTestApp({ options: { calendars: calendarOptions } });

const TIMED_EVENT = {
  start: { dateTime: `${EVENT_DATE}T14:00:00-07:00` },
  end: { dateTime: `${EVENT_DATE}T16:00:00-07:00` },
};
const FREE_DAY = {
  transparency: 'transparent',
  start: { date: EVENT_DATE },
  end: { date: getRelativeDate(21) },
};

function postAuthorization(
  member: MemberFixture,
  redirectUri = 'skiffbook://calendar-connections',
) {
  return member.api.post('/google-calendar/authorizations', { redirectUri });
}

/** Submits the consent form, and returns the parameters with which the callback opens the app. */
async function submitConsent(member: MemberFixture, formOverrides: object = {}) {
  const { url } = (await postAuthorization(member).expect(201)).body;
  const scope = new URL(url).searchParams.get('scope') ?? '';
  const body = new URLSearchParams({
    email: member.email,
    decision: 'allow',
    scope,
    ...formOverrides,
  });
  const consent = await fetch(url, { method: 'POST', body, redirect: 'manual' });
  const { search } = new URL(consent.headers.get('Location') ?? '');
  const callback = await app.anonymousApi.get(`/google-calendar/callback${search}`).expect(302);
  return Object.fromEntries(new URL(callback.get('Location') ?? '').searchParams);
}

async function connectGoogle(member: MemberFixture, formOverrides: object = {}) {
  await member.api.put('/google-calendar', await submitConsent(member, formOverrides)).expect(200);
  await app.waitForJobs();
}

/** An owner in UTC-7, connected to an account whose primary calendar has `events`. */
async function createGoogleFixture(events: object[] = [TIMED_EVENT]) {
  const owner = await createOwnerFixture(app, { timeZone: 'America/Phoenix' });
  const account = googleAccounts.getAccount(owner.email);
  account.calendars = [
    { id: 'family#1@calendar.test', summary: 'Family', events: [TIMED_EVENT] },
    { id: owner.email, summary: 'Personal', primary: true, events },
  ];
  await connectGoogle(owner);
  const [primary, family] = await listSources(owner);
  return { owner, account, primary, family };
}

async function updateSource(member: MemberFixture, source: { id: string }, changes: object) {
  await member.api.patch(`/calendar-sources/${source.id}`, changes).expect(200);
  await app.waitForJobs();
}

describe('consent', () => {
  it('requests offline access', async () => {
    const { body } = await postAuthorization(await createOwnerFixture(app));

    expect(body.url).toContain('access_type=offline&prompt=consent');
  });

  it('refuses a redirectUri outside the allow-list', async () => {
    const response = await postAuthorization(await createOwnerFixture(app), 'otherapp://calendar');

    expect(response.status).toBe(400);
  });

  it('relays a refusal to the app', async () => {
    const parameters = await submitConsent(await createOwnerFixture(app), { decision: 'deny' });

    expect(parameters.error).toBe('access_denied');
  });

  it('requires both scopes', async () => {
    const owner = await createOwnerFixture(app);
    const scope = 'https://www.googleapis.com/auth/calendar.events.readonly';

    const response = await owner.api.put('/google-calendar', await submitConsent(owner, { scope }));

    expect(response.body.code).toBe('GOOGLE_SCOPES_MISSING');
  });

  it('accepts a state once', async () => {
    const owner = await createOwnerFixture(app);
    const parameters = await submitConsent(owner);
    await owner.api.put('/google-calendar', parameters).expect(200);

    const response = await owner.api.put('/google-calendar', parameters);

    expect(response.body.code).toBe('GOOGLE_AUTHORIZATION_EXPIRED');
  });

  it('refuses the state of another user', async () => {
    const parameters = await submitConsent(await createOwnerFixture(app));
    const otherOwner = await createOwnerFixture(app);

    const response = await otherOwner.api.put('/google-calendar', parameters);

    expect(response.body.code).toBe('GOOGLE_AUTHORIZATION_EXPIRED');
  });
});

describe('a connected account', () => {
  it('has only its primary calendar on', async () => {
    const { owner } = await createGoogleFixture();

    expect(await listSources(owner)).toMatchObject([
      { name: 'Personal', enabled: true, busyTimeCount: 1 },
      { name: 'Family', enabled: false, busyTimeCount: 0 },
    ]);
  });

  it('stores its refresh token encrypted', async () => {
    const { owner } = await createGoogleFixture();
    const { token } = await app.database.queryRow<{ token: string }>(sql`
      SELECT encrypted_refresh_token AS token FROM google_accounts WHERE user_id = ${owner.userId}`);

    const refreshToken = decryptToken(token, Buffer.alloc(32));

    expect(googleAccounts.verifyToken(refreshToken, 'refresh')?.email).toBe(owner.email);
  });

  it('syncs a calendar when it is switched on', async () => {
    const { owner, family } = await createGoogleFixture([]);

    await updateSource(owner, family, { enabled: true });

    expect(await listBusyStarts(owner)).toEqual(['14:00']);
  });

  it('reloads its list of calendars on a full sync', async () => {
    const { owner, account } = await createGoogleFixture();
    account.calendars[0] = { id: 'lodge', summary: 'Lodge', events: [] };

    const response = await owner.api.post('/calendar-sources/sync');

    expect(response.body).toMatchObject([{ name: 'Personal' }, { name: 'Lodge' }]);
  });

  it('needs reconnecting after invalid_grant', async () => {
    const { owner, account, primary } = await createGoogleFixture();
    account.isRevoked = true;

    await syncSource(owner, primary);

    expect((await owner.api.get('/google-calendar')).body.status).toBe('needs_reconnect');
  });

  it('sends one failure email for all its calendars', async () => {
    const { owner, account, family } = await createGoogleFixture();
    await updateSource(owner, family, { enabled: true });
    account.isRevoked = true;
    await app.database.executeStatement(sql`
      UPDATE calendar_sources SET failing_since = now() - interval '1 hour'
      WHERE user_id = ${owner.userId}`);

    await owner.api.post('/calendar-sources/sync').expect(200);
    await app.waitForJobs();

    expect(app.mailSink.listEmails(owner.email, /stopped syncing/)).toHaveLength(1);
  });

  it('keeps its switches and token when a reconnection issues no refresh token', async () => {
    const { owner, account, family } = await createGoogleFixture();
    await updateSource(owner, family, { enabled: true });
    account.issuesRefreshToken = false;

    await connectGoogle(owner);

    expect(await syncSource(owner, family)).toMatchObject({ enabled: true, lastError: null });
  });

  it('is revoked when another account replaces it', async () => {
    const { owner, account } = await createGoogleFixture();

    await connectGoogle(owner, { email: `other.${owner.email}` });

    expect(account.isRevoked).toBe(true);
  });

  it('is revoked when it is disconnected', async () => {
    const { owner, account } = await createGoogleFixture();

    await owner.api.delete('/google-calendar');
    await app.waitForJobs();

    expect(account.isRevoked).toBe(true);
  });

  it('frees its time when it is disconnected', async () => {
    const { owner } = await createGoogleFixture();

    await owner.api.delete('/google-calendar');

    expect(await listBusyStarts(owner)).toEqual([]);
  });
});

describe('a sync', () => {
  it('reads past an empty page', async () => {
    const { owner } = await createGoogleFixture([FREE_DAY, TIMED_EVENT]);

    expect(await listBusyStarts(owner)).toEqual(['00:00', '14:00']);
  });

  it.each([
    [{ status: 'cancelled' }, 0],
    [{ transparency: 'transparent' }, 0],
    [{ eventType: 'birthday' }, 0],
    [{ eventType: 'workingLocation' }, 0],
    [{ attendees: [{ self: true, responseStatus: 'declined' }] }, 0],
    [{ attendees: [{ responseStatus: 'declined' }] }, 1],
    [{ eventType: 'outOfOffice', status: 'tentative' }, 1],
  ])('turns an event with %j into %i busy times', async (fields, busyTimeCount) => {
    const { primary } = await createGoogleFixture([{ ...TIMED_EVENT, ...fields }]);

    expect(primary).toMatchObject({ busyTimeCount, lastError: null });
  });

  it('omits a free all-day event with ignoreFreeAllDay', async () => {
    const { owner, primary } = await createGoogleFixture([FREE_DAY]);

    await updateSource(owner, primary, { ignoreFreeAllDay: true });

    expect(await listBusyStarts(owner)).toEqual([]);
  });

  it.each([
    [429, 'rateLimitExceeded', null],
    [503, 'backendError', null],
    [403, 'userRateLimitExceeded', null],
    [403, 'forbidden', 'Your Google account no longer has access to this calendar.'],
  ])('after one %i %s has lastError %s', async (status, reason, expectedError) => {
    const { owner, account, primary } = await createGoogleFixture();
    account.queuedFailures = [{ status, reason }];

    expect((await syncSource(owner, primary)).lastError).toBe(expectedError);
  });

  it('fails when Google answers with an HTML page', async () => {
    const { owner, account, primary } = await createGoogleFixture();
    account.queuedFailures = [{ status: 200, reason: '<html>Sign in</html>' }];

    expect((await syncSource(owner, primary)).lastError).toContain('isn’t answering');
  });

  it('fails after three retries', async () => {
    const { owner, account, primary } = await createGoogleFixture();
    account.queuedFailures = Array(4).fill({ status: 429, reason: 'rateLimitExceeded' });

    expect((await syncSource(owner, primary)).lastError).toContain('isn’t answering');
  });
});
