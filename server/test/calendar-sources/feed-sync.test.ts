import { RRuleTemporal } from 'rrule-temporal';
import sql from 'sql-template-tag';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { SyncScheduler } from '../../src/calendar-sources/sync/sync-scheduler.js';
import { createMemberFixture, type MemberFixture } from '../support/account-fixtures.js';
import {
  createBookingFixture,
  createBusinessFixture,
  postBooking,
} from '../support/booking-fixtures.js';
import { getRelativeDate } from '../support/relative-dates.js';
import { createTestApp } from '../support/test-app.js';
import {
  buildDayEvent,
  createStandIn,
  EVENT_DATE,
  listBusyStarts,
  listSources,
  syncSource,
} from './support/calendar-fixtures.js';
import { buildEvent, buildFeed } from './support/feed-builders.js';

const { addRoute, publishFeed, calendarOptions } = await createStandIn();
const app = await createTestApp({ options: { calendars: calendarOptions } });

function postFeed(member: MemberFixture, url: string) {
  return member.api.post('/calendar-sources', { kind: 'ical', name: 'Charters', url });
}

/** A business whose owner has a synced feed with an event from 14:00 to 16:00 on EVENT_DATE. */
async function createFeedFixture() {
  const { owner, trip } = await createBusinessFixture(app);
  const url = await publishFeed(buildFeed(buildDayEvent()));
  const { body: source } = await postFeed(owner, url).expect(201);
  await app.waitForJobs();
  return { owner, trip, source, sourcePath: `/calendar-sources/${source.id}` };
}

/** Moves the source's timestamps back, as if `minuteCount` minutes had passed. */
function backdateSource(source: { id: string }, minuteCount: number) {
  const age = sql`${minuteCount} * interval '1 minute'`;
  return app.database.executeStatement(sql`
    UPDATE calendar_sources SET last_attempt_at = last_attempt_at - ${age},
      finished_attempt_at = finished_attempt_at - ${age}, failing_since = failing_since - ${age}
    WHERE id = ${source.id}`);
}

async function listEmails({ email }: MemberFixture, subject: RegExp) {
  await app.waitForJobs();
  return app.mailSink.listEmails(email, subject);
}

describe('a feed', () => {
  it('syncs when it is added', async () => {
    const { owner } = await createFeedFixture();

    expect(await listSources(owner)).toMatchObject([
      { busyTimeCount: 1, isSyncing: false, lastError: null, lastSyncAt: expect.any(String) },
    ]);
  });

  it('blocks Quick Book', async () => {
    const { owner, trip } = await createFeedFixture();

    const response = await postBooking(owner, trip, { localStart: `${EVENT_DATE}T15:00` });

    expect(response.body.code).toBe('BOOKING_CONFLICT');
  });

  it('replaces its busy times on each sync', async () => {
    const { owner, source } = await createFeedFixture();
    await publishFeed(buildFeed(buildDayEvent('0900', '1000')), source.url);

    await Promise.all([syncSource(owner, source), syncSource(owner, source)]);

    expect(await listBusyStarts(owner)).toEqual(['09:00']);
  });

  it.each([
    [-32, 0],
    [-28, 1],
    [540, 1],
    [555, 0],
  ])('turns an event %i days from today into %i busy times', async (dayOffset, expectedCount) => {
    const { owner, source } = await createFeedFixture();
    await publishFeed(buildFeed(buildEvent(`DTSTART:${getRelativeDate(dayOffset)}`)), source.url);

    expect((await syncSource(owner, source)).busyTimeCount).toBe(expectedCount);
  });

  it('discards the result of a sync that a later one has overtaken', async () => {
    const { owner, source, sourcePath } = await createFeedFixture();
    const handleRequest = vi.fn();
    await owner.api.patch(sourcePath, { url: addRoute(handleRequest) });
    const [, delayedResponse] = await vi.waitUntil(() => handleRequest.mock.lastCall, 20_000);
    await owner.api.patch(sourcePath, { url: source.url });
    await syncSource(owner, source);

    delayedResponse.send(buildFeed());
    await app.waitForJobs();

    expect(await listBusyStarts(owner)).toEqual(['14:00']);
  });

  it('frees its time when it is switched off', async () => {
    const { owner, sourcePath } = await createFeedFixture();

    await owner.api.patch(sourcePath, { enabled: false });

    expect(await listBusyStarts(owner)).toEqual([]);
  });

  it('frees its time when it is removed', async () => {
    const { owner, sourcePath } = await createFeedFixture();

    await owner.api.delete(sourcePath);

    expect(await listBusyStarts(owner)).toEqual([]);
  });

  it('can be renamed', async () => {
    const { owner, source, sourcePath } = await createFeedFixture();

    const response = await owner.api.patch(sourcePath, { name: 'Lodge', url: source.url });

    expect(response.body.name).toBe('Lodge');
  });

  it('cannot be added twice', async () => {
    const { owner, source } = await createFeedFixture();

    expect((await postFeed(owner, ` ${source.url} `)).body.code).toBe('FEED_ALREADY_CONNECTED');
  });

  it('is not listed for another member', async () => {
    const { owner } = await createFeedFixture();

    expect(await listSources(await createMemberFixture(app, owner, 'guide'))).toEqual([]);
  });

  it.each([
    ['patch', ''],
    ['delete', ''],
    ['post', '/sync'],
  ] as const)('answers 404 to another member who calls %s %s', async (method, suffix) => {
    const { owner, sourcePath } = await createFeedFixture();
    const guide = await createMemberFixture(app, owner, 'guide');

    expect((await guide.api[method](sourcePath + suffix, {})).status).toBe(404);
  });
});

describe('a failed sync', () => {
  async function createFailingFixture(failingMinuteCount: number) {
    const { owner, source } = await createFeedFixture();
    await publishFeed('<html>Sign in</html>', source.url);
    await syncSource(owner, source);
    await backdateSource(source, failingMinuteCount);
    return { owner, source: await syncSource(owner, source) };
  }

  it.each([
    ['only part of the calendar', buildFeed(buildDayEvent()).slice(0, -20)],
    ['The limit is 10 MB', buildFeed('X'.repeat(11_000_000))],
    [
      'The limit is 20,000',
      buildFeed(buildEvent('DTSTART:20200101T000000Z', 'DURATION:PT1S', 'RRULE:FREQ=SECONDLY')),
    ],
  ])('sets lastError to "%s"', async (expectedText, body) => {
    const { owner, source } = await createFeedFixture();
    await publishFeed(body, source.url);

    expect((await syncSource(owner, source)).lastError).toContain(expectedText);
  });

  it('keeps the old busy times', async () => {
    const { owner } = await createFailingFixture(0);

    expect(await listBusyStarts(owner)).toEqual(['14:00']);
  });

  it.each([
    [45, false],
    [60, true],
  ])('after %i minutes sets hasFailureAlert to %s', async (minuteCount, expectedValue) => {
    const { owner } = await createFailingFixture(minuteCount);
    await app.waitForJobs();

    expect(await listSources(owner)).toMatchObject([{ hasFailureAlert: expectedValue }]);
  });

  it('emails the guide once', async () => {
    const { owner, source } = await createFailingFixture(60);

    await syncSource(owner, source);

    expect(await listEmails(owner, /^Charters has stopped syncing$/)).toHaveLength(1);
  });

  it('is cleared by a successful one', async () => {
    const { owner, source } = await createFailingFixture(60);
    await publishFeed(buildFeed(), source.url);

    expect(await syncSource(owner, source)).toMatchObject({
      lastError: null,
      hasFailureAlert: false,
    });
  });
});

it('expands recurrence rules outside the main thread', async () => {
  const { owner, source } = await createFeedFixture();
  const event = buildEvent(`DTSTART:${EVENT_DATE}`, 'RRULE:FREQ=DAILY;COUNT=3');
  await publishFeed(buildFeed(event), source.url);
  // A worker thread has its own copy of the library, which this mock does not reach.
  const mainThreadMock = vi.spyOn(RRuleTemporal.prototype, 'between').mockReturnValue([]);
  onTestFinished(() => mainThreadMock.mockRestore());

  expect((await syncSource(owner, source)).busyTimeCount).toBe(3);
});

describe('a busy time over a booking', () => {
  async function createOverlapFixture(start: string, end: string) {
    const { owner, trip, source } = await createFeedFixture();
    await createBookingFixture(owner, trip, { localStart: `${EVENT_DATE}T08:00` });
    await publishFeed(buildFeed(buildDayEvent(start, end)), source.url);
    return { owner, source: await syncSource(owner, source) };
  }

  it('shows on Home', async () => {
    const { owner } = await createOverlapFixture('0900', '1000');

    expect((await owner.api.get('/home')).body.conflictAlerts).toMatchObject([
      { guestName: 'Dana Whitfield', conflict: { title: 'Charters' } },
    ]);
  });

  it('emails the guide once', async () => {
    const { owner, source } = await createOverlapFixture('0900', '1000');

    await syncSource(owner, source);

    expect(await listEmails(owner, /conflict/)).toMatchObject([
      { text: expect.stringMatching(/8:00 AM\nDana Whitfield/) },
    ]);
  });

  it('raises no alert if it has exactly the range of the booking', async () => {
    const { owner } = await createOverlapFixture('0800', '1200');

    expect(await listEmails(owner, /conflict/)).toEqual([]);
  });
});

describe('the scheduler', () => {
  const scheduler = app.nestApp.get(SyncScheduler);

  /** The feed has been emptied since its last sync, `minuteCount` minutes ago. */
  async function createStaleFixture(minuteCount: number) {
    const { owner, source } = await createFeedFixture();
    await publishFeed(buildFeed(), source.url);
    await backdateSource(source, minuteCount);
    return owner;
  }

  it.each([
    [13, ['14:00']],
    [15, []],
  ])('after %i minutes leaves the busy times %j', async (minuteCount, expectedStarts) => {
    const owner = await createStaleFixture(minuteCount);

    await scheduler.enqueueDueSources();
    await app.waitForJobs();

    expect(await listBusyStarts(owner)).toEqual(expectedStarts);
  });

  it('requests a feed once for concurrent polls', async () => {
    const { owner } = await createBusinessFixture(app);
    const handleRequest = vi.fn((_request, response) => response.send(buildFeed()));
    const { body: source } = await postFeed(owner, addRoute(handleRequest));
    await app.waitForJobs();
    handleRequest.mockClear();
    await backdateSource(source, 15);

    await Promise.all([scheduler.enqueueDueSources(), scheduler.enqueueDueSources()]);
    await app.waitForJobs();

    expect(handleRequest).toHaveBeenCalledTimes(1);
  });

  it('refreshes for a guest only the sources that are two minutes old', async () => {
    const freshOwner = await createStaleFixture(1);
    const staleOwner = await createStaleFixture(2);

    scheduler.refreshBusinessSources(freshOwner.business.id);
    scheduler.refreshBusinessSources(staleOwner.business.id);

    await expect.poll(() => listBusyStarts(staleOwner)).toEqual([]);
    await app.waitForJobs();
    expect(await listBusyStarts(freshOwner)).toEqual(['14:00']);
  });
});
