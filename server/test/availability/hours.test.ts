import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  createMemberFixture,
  createOwnerFixture,
  type MemberFixture,
} from '../support/account-fixtures.js';
import {
  buildDailyRules,
  createOpenBusinessFixture,
  OPEN_DATE,
  putOverride,
  saveHours,
} from '../support/availability-fixtures.js';
import { createBookingFixture, getBooking, getCalendarDay } from '../support/booking-fixtures.js';
import { getRelativeDate } from '../support/relative-dates.js';
import { createTestApp } from '../support/test-app.js';

const app = await createTestApp();
const MORNING = { start: '06:00', end: '12:00' };
const MONDAY_MORNING = { weekday: 1, ...MORNING };
const SEASON = { startDate: getRelativeDate(5), endDate: getRelativeDate(200) };
const OTHER_WEEKDAYS = buildDailyRules('07:00', '15:00').filter(
  (rule) => rule.weekday !== new Date(OPEN_DATE).getUTCDay(),
);

async function createTeamFixture(changes: object = {}) {
  const { owner, trip } = await createOpenBusinessFixture(app, changes);
  return { owner, trip, guide: await createMemberFixture(app, owner, 'guide') };
}

async function getAvailability(member: MemberFixture) {
  return (await member.api.get('/availability').expect(200)).body;
}

/** Returns the member's hours on the calendar, such as `['06:00-18:00']`. */
async function listOpenHours(member: MemberFixture, date = OPEN_DATE) {
  const hours: { userId: string; windows: (typeof MORNING)[] }[] = (
    await getCalendarDay(member, date)
  ).hours;
  const windows = hours.find(({ userId }) => userId === member.userId)?.windows;
  return windows?.map(({ start, end }) => `${start}-${end}`);
}

describe('PUT /availability', () => {
  it('starts from no hours and Instant Book off', async () => {
    expect(await getAvailability(await createOwnerFixture(app))).toEqual({
      instantBook: false,
      bufferMinutes: 0,
      minNoticeHours: 12,
      maxAdvanceDays: 365,
      rules: [],
      overrides: [],
    });
  });

  it('replaces the week', async () => {
    const { owner } = await createOpenBusinessFixture(app);

    const { body } = await saveHours(owner, { instantBook: true, rules: [MONDAY_MORNING] });

    expect(body).toMatchObject({ instantBook: true, rules: [MONDAY_MORNING] });
  });

  it('keeps what the request omits', async () => {
    const initialValues = { instantBook: true, rules: [MONDAY_MORNING] };
    const { owner } = await createOpenBusinessFixture(app, initialValues);

    const { body } = await owner.api.put('/availability', { bufferMinutes: 30 });

    expect(body).toMatchObject({ ...initialValues, bufferMinutes: 30 });
  });

  it('leaves one week after concurrent requests', async () => {
    const owner = await createOwnerFixture(app);

    await Promise.all(Array.from({ length: 8 }, () => saveHours(owner)));

    expect((await getAvailability(owner)).rules).toHaveLength(7);
  });

  it.each([
    [
      'OVERLAPPING_WINDOWS',
      { rules: [{ weekday: 1, start: '11:59', end: '18:00' }, MONDAY_MORNING] },
    ],
    ['OVERLAPPING_WINDOWS', { rules: [MONDAY_MORNING, MONDAY_MORNING] }],
    ['INVALID_TIME_RANGE', { rules: [{ ...MONDAY_MORNING, end: '06:00' }] }],
    ['VALIDATION_FAILED', { rules: [{ ...MONDAY_MORNING, end: '24:30' }] }],
    ['VALIDATION_FAILED', { rules: [{ ...MONDAY_MORNING, weekday: 7 }] }],
    ['VALIDATION_FAILED', { rules: [[]] }],
    ['VALIDATION_FAILED', { rules: [null] }],
    ['VALIDATION_FAILED', { rules: null }],
    ['VALIDATION_FAILED', { maxAdvanceDays: 541 }],
  ])('returns %s for %j', async (expectedCode, request) => {
    const owner = await createOwnerFixture(app);

    const { body } = await owner.api.put('/availability', request);

    expect(body).toMatchObject({ statusCode: 400, code: expectedCode });
  });
});

describe('roles', () => {
  it('keep the hours of a guide apart from the business hours', async () => {
    const { owner, guide } = await createTeamFixture();

    await saveHours(guide, { rules: [MONDAY_MORNING] });

    expect((await getAvailability(owner)).rules).toHaveLength(7);
  });

  it('let the owner edit the hours of a guide', async () => {
    const { owner, guide } = await createTeamFixture();

    await saveHours(owner, { userId: guide.userId, rules: [MONDAY_MORNING] });

    expect((await getAvailability(guide)).rules).toEqual([MONDAY_MORNING]);
  });

  it('refuse a guide the business hours', async () => {
    const { owner, guide } = await createTeamFixture();

    const response = await guide.api.put('/availability', { userId: owner.userId, rules: [] });

    expect(response.status).toBe(403);
  });

  it('refuse a guide the booking settings', async () => {
    const { guide } = await createTeamFixture();

    expect((await guide.api.put('/availability', { instantBook: true })).status).toBe(403);
  });

  it('refuse a guide the removal of a business override', async () => {
    const { owner, guide } = await createTeamFixture();
    const { body: override } = await putOverride(owner);

    expect((await guide.api.delete(`/availability/overrides/${override.id}`)).status).toBe(403);
  });

  it('give a mate no hours', async () => {
    const owner = await createOwnerFixture(app);
    const { userId } = await createMemberFixture(app, owner, 'mate');

    expect((await owner.api.put('/availability', { userId, rules: [] })).status).toBe(404);
  });

  it('hide an override from another business', async () => {
    const { owner } = await createOpenBusinessFixture(app);
    const { body: override } = await putOverride(owner);

    const response = await putOverride(await createOwnerFixture(app), {}, override.id);

    expect(response.status).toBe(404);
  });
});

describe('a date override', () => {
  it.each([
    [4, ['06:00-18:00']],
    [5, ['06:00-12:00']],
    [200, ['06:00-12:00']],
    [201, ['06:00-18:00']],
  ])('from day 5 to day 200 gives day %i the hours %j', async (dayOffset, expectedHours) => {
    const { owner } = await createOpenBusinessFixture(app);

    await putOverride(owner, { ...SEASON, windows: [MORNING] });

    expect(await listOpenHours(owner, getRelativeDate(dayOffset))).toEqual(expectedHours);
  });

  it('wins over a longer one that is saved later', async () => {
    const { owner } = await createOpenBusinessFixture(app);
    await putOverride(owner);

    await putOverride(owner, { ...SEASON, windows: [MORNING] });

    expect(await listOpenHours(owner)).toEqual([]);
  });

  it('replaces one with the same dates', async () => {
    const { owner } = await createOpenBusinessFixture(app);
    await putOverride(owner);

    await putOverride(owner, { windows: [MORNING] });

    expect((await getAvailability(owner)).overrides).toMatchObject([{ windows: [MORNING] }]);
  });

  it('moves when its id is saved again', async () => {
    const { owner } = await createOpenBusinessFixture(app);
    const id = randomUUID();
    await putOverride(owner, {}, id);

    await putOverride(owner, SEASON, id);

    expect((await getAvailability(owner)).overrides).toMatchObject([{ id, ...SEASON }]);
  });

  it('opens a business that has no weekly hours', async () => {
    const owner = await createOwnerFixture(app);

    await putOverride(owner, { windows: [{ start: '18:00', end: '24:00' }] });

    expect(await listOpenHours(owner)).toEqual(['18:00-24:00']);
  });

  it('does not open a guide who has no weekly hours', async () => {
    const { guide } = await createTeamFixture();

    await putOverride(guide, { windows: [MORNING] });

    expect(await listOpenHours(guide)).toBeUndefined();
  });

  it.each([
    ['INVALID_DATE_RANGE', { endDate: getRelativeDate(9) }],
    ['OVERLAPPING_WINDOWS', { windows: [MORNING, MORNING] }],
  ])('is refused with %s', async (expectedCode, changes) => {
    const { body } = await putOverride(await createOwnerFixture(app), changes);

    expect(body.code).toBe(expectedCode);
  });
});

describe('closing a date', () => {
  async function closeBookedDate() {
    const { owner, trip } = await createOpenBusinessFixture(app);
    const booking = await createBookingFixture(owner, trip, { localStart: `${OPEN_DATE}T08:00` });
    const { body: override } = await owner.api.post('/availability/close-date', {
      date: OPEN_DATE,
    });
    return { owner, booking, override };
  }

  it('counts its bookings', async () => {
    expect((await closeBookedDate()).override.bookingCount).toBe(1);
  });

  it('keeps its bookings', async () => {
    const { owner, booking } = await closeBookedDate();

    expect((await getBooking(owner, booking.id)).status).toBe('confirmed');
  });
});

describe('reopening a date', () => {
  function reopenDate(member: MemberFixture) {
    return member.api.post('/availability/reopen-date', { date: OPEN_DATE });
  }

  it('restores the hours of its season', async () => {
    const { owner } = await createOpenBusinessFixture(app);
    await putOverride(owner, { ...SEASON, windows: [MORNING] });
    await putOverride(owner);

    await reopenDate(owner);

    expect(await listOpenHours(owner)).toEqual(['06:00-12:00']);
  });

  it('gives it the weekly hours inside a closed season', async () => {
    const { owner } = await createOpenBusinessFixture(app, { rules: buildDailyRules('05:00') });
    await putOverride(owner, SEASON);

    await reopenDate(owner);

    expect(await listOpenHours(owner)).toEqual(['05:00-18:00']);
  });

  it('gives a closed weekday the hours of an open one', async () => {
    const { owner } = await createOpenBusinessFixture(app, { rules: OTHER_WEEKDAYS });

    await reopenDate(owner);

    expect(await listOpenHours(owner)).toEqual(['07:00-15:00']);
  });

  it('leaves the owner closed on a weekday that only a guide works', async () => {
    const { owner, guide } = await createTeamFixture({ rules: OTHER_WEEKDAYS });
    await saveHours(guide);
    await putOverride(owner);

    await reopenDate(owner).expect(204);

    expect(await listOpenHours(owner)).toEqual([]);
  });

  it('is refused to a guide when the business is closed', async () => {
    const { owner, guide } = await createTeamFixture();
    await saveHours(guide);
    await putOverride(owner);

    expect((await reopenDate(guide)).body.code).toBe('DATE_STAYS_CLOSED');
  });
});
