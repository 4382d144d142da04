import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createMemberFixture } from '../support/account-fixtures.js';
import { countStatuses } from '../support/api-client.js';
import {
  createOpenBusinessFixture,
  OPEN_DATE,
  putOverride,
  saveHours,
} from '../support/availability-fixtures.js';
import {
  createBookingFixture,
  createBusyTimeFixture,
  postBooking,
} from '../support/booking-fixtures.js';
import { getRelativeDate, MIDDAY_ZONE } from '../support/relative-dates.js';
import { getPage, listBookings, postPublicBooking } from '../support/site-fixtures.js';
import { createTestApp } from '../support/test-app.js';

const app = await createTestApp();

describe('an open slot', () => {
  it.each([
    { instantBook: true, status: 'confirmed' },
    { instantBook: false, status: 'pending' },
  ])('is $status when instantBook is $instantBook', async ({ instantBook, status }) => {
    const { trip } = await createOpenBusinessFixture(app, { instantBook });

    const response = await postPublicBooking(app, trip);

    expect(response.body).toEqual({ status, url: expect.stringMatching(/\/bookings\/[\w-]{43}$/) });
  });

  it('is stored with the price of its party', async () => {
    const { owner, trip } = await createOpenBusinessFixture(app);

    await postPublicBooking(app, trip, { partySize: 4 });

    expect(await listBookings(owner)).toMatchObject([
      {
        source: 'public_site',
        localEnd: `${OPEN_DATE}T12:00`,
        totalPrice: 50_000,
        depositDue: 12_500,
      },
    ]);
  });

  it('goes to a guide with hours when the owner is booked', async () => {
    const { owner, trip } = await createOpenBusinessFixture(app);
    const guide = await createMemberFixture(app, owner, 'guide');
    await saveHours(guide);
    await createBookingFixture(owner, trip, { localStart: `${OPEN_DATE}T07:00` });

    await postPublicBooking(app, trip);

    expect(await listBookings(owner)).toContainEqual(
      expect.objectContaining({ source: 'public_site', assignedUserId: guide.userId }),
    );
  });
});

describe('a refused request', () => {
  const SLOT_UNAVAILABLE = { statusCode: 409, code: 'SLOT_UNAVAILABLE' };

  it.each([
    ['starts before the hours', {}, `${OPEN_DATE}T05:00`],
    ['ends after the hours', {}, `${OPEN_DATE}T15:00`],
    ['is between two departures', {}, `${OPEN_DATE}T08:30`],
    ['is in the past', {}, `${getRelativeDate(-1)}T08:00`],
    ['is inside minNoticeHours', { minNoticeHours: 72 }, `${getRelativeDate(2)}T08:00`],
    ['is past maxAdvanceDays', { maxAdvanceDays: 9 }, `${OPEN_DATE}T08:00`],
  ])('returns 409 when the time %s', async (_description, settings, localStart) => {
    const { trip } = await createOpenBusinessFixture(app, settings);

    const response = await postPublicBooking(app, trip, { localStart });

    expect(response.body).toMatchObject(SLOT_UNAVAILABLE);
  });

  it('returns 409 inside bufferMinutes of another booking', async () => {
    const { owner, trip } = await createOpenBusinessFixture(app, { bufferMinutes: 30 });
    await createBookingFixture(owner, trip, { localStart: `${OPEN_DATE}T12:00` });

    expect((await postPublicBooking(app, trip)).body).toMatchObject(SLOT_UNAVAILABLE);
  });

  it('returns 409 on a closed date', async () => {
    const { owner, trip } = await createOpenBusinessFixture(app);
    await putOverride(owner).expect(200);

    expect((await postPublicBooking(app, trip)).body).toMatchObject(SLOT_UNAVAILABLE);
  });

  it('returns 409 during a busy time', async () => {
    const { owner, trip } = await createOpenBusinessFixture(app);
    await createBusyTimeFixture(app, owner, {
      start: `${OPEN_DATE}T11:00${MIDDAY_ZONE.offset}`,
      end: `${OPEN_DATE}T13:00${MIDDAY_ZONE.offset}`,
    });

    expect((await postPublicBooking(app, trip)).body).toMatchObject(SLOT_UNAVAILABLE);
  });

  it('returns 400 when partySize exceeds the capacity', async () => {
    const { trip } = await createOpenBusinessFixture(app);

    const response = await postPublicBooking(app, trip, { partySize: 5 });

    expect(response.body).toMatchObject({ statusCode: 400, code: 'CAPACITY_EXCEEDED' });
  });

  it('returns 404 for an inactive trip', async () => {
    const { owner, trip } = await createOpenBusinessFixture(app);
    await owner.api.patch(`/trips/${trip.id}`, { active: false }).expect(200);

    expect((await postPublicBooking(app, trip)).status).toBe(404);
  });

  it('returns 400 for an idempotencyKey that is short enough to guess', async () => {
    const { trip } = await createOpenBusinessFixture(app);

    expect((await postPublicBooking(app, trip, { idempotencyKey: '1' })).status).toBe(400);
  });
});

describe('a replay', () => {
  async function createReplayFixture() {
    const { owner, trip } = await createOpenBusinessFixture(app);
    const idempotencyKey = randomUUID();
    const { body } = await postPublicBooking(app, trip, { idempotencyKey }).expect(201);
    return { owner, trip, idempotencyKey, url: body.url };
  }

  it('returns the booking after the guide moved it', async () => {
    const { owner, trip, idempotencyKey, url } = await createReplayFixture();
    const [booking] = await listBookings(owner);
    await owner.api
      .patch(`/bookings/${booking.id}`, { localStart: `${OPEN_DATE}T13:00` })
      .expect(200);

    const response = await postPublicBooking(app, trip, { idempotencyKey });

    expect(response.body.url).toBe(url);
  });

  it('returns 422 with another localStart', async () => {
    const { trip, idempotencyKey } = await createReplayFixture();

    const response = await postPublicBooking(app, trip, {
      idempotencyKey,
      localStart: `${OPEN_DATE}T13:00`,
    });

    expect(response.body).toMatchObject({ statusCode: 422, code: 'REPLAY_MISMATCH' });
  });
});

describe('concurrent requests', () => {
  it('return one booking for ten copies, although a second guide is free', async () => {
    const { owner, trip } = await createOpenBusinessFixture(app);
    await saveHours(await createMemberFixture(app, owner, 'guide'));
    const idempotencyKey = randomUUID();

    const responses = await Promise.all(
      Array.from({ length: 10 }, () => postPublicBooking(app, trip, { idempotencyKey })),
    );

    expect(countStatuses(responses)).toEqual({ 201: 10 });
    expect(await listBookings(owner)).toHaveLength(1);
  });

  it('give one booking when 20 guests and 20 Quick Books race for a slot', async () => {
    const { owner, trip } = await createOpenBusinessFixture(app);

    const responses = await Promise.all(
      Array.from({ length: 20 }).flatMap(() => [
        postPublicBooking(app, trip),
        postBooking(owner, trip, { localStart: `${OPEN_DATE}T08:00` }),
      ]),
    );

    expect(countStatuses(responses)).toEqual({ 201: 1, 409: 39 });
  });

  it('keep bufferMinutes between adjacent slots', async () => {
    const { trip } = await createOpenBusinessFixture(app, { bufferMinutes: 30 });

    const responses = await Promise.all(
      ['08:00', '12:00'].map((time) =>
        postPublicBooking(app, trip, { localStart: `${OPEN_DATE}T${time}` }),
      ),
    );

    expect(countStatuses(responses)).toEqual({ 201: 1, 409: 1 });
  });
});

describe("a request with a stored guest's email", () => {
  async function createStoredGuestFixture() {
    const { owner, trip } = await createOpenBusinessFixture(app);
    const guest = { name: 'Elena Marsh', phone: '239 555 0199', email: 'dana@example.com' };
    const { guestId } = await createBookingFixture(owner, trip, { guest });
    return { owner, trip, guestId };
  }

  it('reuses the guest without overwriting it', async () => {
    const { owner, trip, guestId } = await createStoredGuestFixture();

    await postPublicBooking(app, trip, {
      guest: { name: 'Dana', phone: '555 0100', email: ' DANA@example.com' },
    });

    const { body: guest } = await owner.api.get(`/guests/${guestId}`);
    expect(guest).toMatchObject({ name: 'Elena Marsh', phone: '239 555 0199', bookingCount: 2 });
  });

  it('shows the guide the submitted name and phone', async () => {
    const { owner, trip } = await createStoredGuestFixture();

    await postPublicBooking(app, trip, {
      guest: { name: 'Dana', phone: '555 0100', email: 'dana@example.com' },
    });

    expect(await listBookings(owner)).toMatchObject([
      { source: 'app_quick', guestName: 'Elena Marsh', guestPhone: '239 555 0199' },
      { source: 'public_site', guestName: 'Dana', guestPhone: '555 0100' },
    ]);
  });

  it('does not reveal the stored details on the booking page', async () => {
    const { trip } = await createStoredGuestFixture();
    const { body } = await postPublicBooking(app, trip);

    const page = await getPage(app, new URL(body.url).pathname).expect(200);

    expect(page.text).not.toMatch(/Elena|555 0199/);
  });
});
