import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { createMemberFixture } from '../support/account-fixtures.js';
import {
  createBlockFixture,
  createBookingFixture,
  createBusinessFixture,
  createBusyTimeFixture,
  postBooking,
} from '../support/booking-fixtures.js';
import { createTestApp } from '../support/test-app.js';

const app = await createTestApp();

describe('with a booking from 08:00 to 12:00', () => {
  it.each([
    ['04:00', 201],
    ['04:01', 409],
    ['08:00', 409],
    ['10:00', 409],
    ['11:59', 409],
    ['12:00', 201],
  ])('answers a four-hour trip at %s with %i', async (time, expectedStatus) => {
    const { owner, trip } = await createBusinessFixture(app);
    await createBookingFixture(owner, trip);

    const response = await postBooking(owner, trip, { localStart: `2099-06-10T${time}` });

    expect(response.status).toBe(expectedStatus);
  });

  it('describes the overlapping booking', async () => {
    const { owner, trip } = await createBusinessFixture(app);
    const { id } = await createBookingFixture(owner, trip);

    const response = await postBooking(owner, trip, { guest: { name: 'Lee Park' } });

    expect(response.body.details.conflicts).toMatchObject([
      { kind: 'booking', id, title: 'Dana Whitfield', localEnd: '2099-06-10T12:00' },
    ]);
  });

  it('saves no guest for a refused booking', async () => {
    const { owner, trip } = await createBusinessFixture(app);
    await createBookingFixture(owner, trip);

    await postBooking(owner, trip, { guest: { name: 'Lee Park' } });

    expect((await owner.api.get('/guests')).body.items).toHaveLength(1);
  });

  it('returns 409 while that booking is pending', async () => {
    const { owner, trip } = await createBusinessFixture(app);
    await createBookingFixture(owner, trip, { paymentChoice: 'card_link' });

    expect((await postBooking(owner, trip)).body.code).toBe('BOOKING_CONFLICT');
  });

  it('frees the time when that booking is cancelled', async () => {
    const { owner, trip } = await createBusinessFixture(app);
    const { id } = await createBookingFixture(owner, trip);

    await owner.api.post(`/bookings/${id}/cancel`);

    expect((await postBooking(owner, trip)).status).toBe(201);
  });

  it('books another guide at the same time', async () => {
    const { owner, trip } = await createBusinessFixture(app);
    const guide = await createMemberFixture(app, owner, 'guide');
    await createBookingFixture(owner, trip);

    expect((await postBooking(guide, trip)).status).toBe(201);
  });

  it('refuses an overlap written without the service', async () => {
    const { owner, trip } = await createBusinessFixture(app);
    const { start, end } = await createBookingFixture(owner, trip);
    const { id } = await createBookingFixture(owner, trip, { localStart: '2099-06-11T08:00' });

    const update = app.database.executeStatement(sql`
      UPDATE bookings SET start_at = ${start}, end_at = ${end} WHERE id = ${id}`);

    await expect(update).rejects.toMatchObject({ code: '23P01' });
  });
});

describe('a mate', () => {
  it('cannot work two overlapping trips', async () => {
    const { owner, trip } = await createBusinessFixture(app);
    const guide = await createMemberFixture(app, owner, 'guide');
    const { userId: mateUserId } = await createMemberFixture(app, owner, 'mate');
    await createBookingFixture(owner, trip, { mateUserId });

    const response = await postBooking(owner, trip, { assignedUserId: guide.userId, mateUserId });

    expect(response.body.details.conflicts).toMatchObject([{ userId: mateUserId }]);
  });

  it('cannot run another trip as its guide', async () => {
    const { owner, trip } = await createBusinessFixture(app);
    const guide = await createMemberFixture(app, owner, 'guide');
    await createBookingFixture(owner, trip, { mateUserId: guide.userId });

    expect((await postBooking(guide, trip)).status).toBe(409);
  });
});

it('reports a booking in another business as an anonymous busy time', async () => {
  const first = await createBusinessFixture(app);
  const second = await createBusinessFixture(app);
  const guide = await createMemberFixture(app, second.owner, 'guide', { user: first.owner });
  await createBookingFixture(first.owner, first.trip);

  const response = await postBooking(second.owner, second.trip, { assignedUserId: guide.userId });

  expect(response.body.details.conflicts).toMatchObject([
    { kind: 'busy', id: null, title: null, tripId: null },
  ]);
});

describe('a block', () => {
  it('is reported with its reason', async () => {
    const { owner, trip } = await createBusinessFixture(app);
    await createBlockFixture(owner);

    const response = await postBooking(owner, trip);

    expect(response.body.details.conflicts).toMatchObject([{ kind: 'block', title: 'Dentist' }]);
  });

  it('covers every member when it has no userId', async () => {
    const { owner, trip } = await createBusinessFixture(app);
    const guide = await createMemberFixture(app, owner, 'guide');
    await createBlockFixture(owner, { userId: null });

    expect((await postBooking(guide, trip)).status).toBe(409);
  });

  it('covers no other member when it has a userId', async () => {
    const { owner, trip } = await createBusinessFixture(app);
    const guide = await createMemberFixture(app, owner, 'guide');
    await createBlockFixture(owner);

    expect((await postBooking(guide, trip)).status).toBe(201);
  });
});

describe('a busy time', () => {
  it('is reported to its owner with the name of its calendar', async () => {
    const { owner, trip } = await createBusinessFixture(app);
    await createBusyTimeFixture(app, owner);

    const response = await postBooking(owner, trip);

    expect(response.body.details.conflicts).toMatchObject([{ kind: 'busy', title: 'Family' }]);
  });

  it('is reported to another member without that name', async () => {
    const { owner, trip } = await createBusinessFixture(app);
    const guide = await createMemberFixture(app, owner, 'guide');
    await createBusyTimeFixture(app, guide);

    const response = await postBooking(owner, trip, { assignedUserId: guide.userId });

    expect(response.body.details.conflicts).toMatchObject([{ kind: 'busy', title: null }]);
  });

  it('is ignored while its source is disabled', async () => {
    const { owner, trip } = await createBusinessFixture(app);
    await createBusyTimeFixture(app, owner, { enabled: false });

    expect((await postBooking(owner, trip)).status).toBe(201);
  });
});
