import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { ConflictsService } from '../../src/conflicts/conflicts.service.js';
import {
  createMemberFixture,
  createOwnerFixture,
  type MemberFixture,
} from '../support/account-fixtures.js';
import {
  createBlockFixture,
  createBookingFixture,
  createBusinessFixture,
  getBooking,
} from '../support/booking-fixtures.js';
import { getRelativeDate, MIDDAY_ZONE } from '../support/relative-dates.js';
import { createTestApp } from '../support/test-app.js';

const app = await createTestApp();

async function getHome(member: MemberFixture) {
  return (await member.api.get('/home').expect(200)).body;
}

it('reports that a new business has no trips', async () => {
  expect((await getHome(await createOwnerFixture(app))).hasTrips).toBe(false);
});

it('lists the bookings of the current date in the business time zone', async () => {
  const { owner, trip } = await createBusinessFixture(app, { timeZone: MIDDAY_ZONE.id });
  await createBookingFixture(owner, trip, { localStart: `${getRelativeDate(-1)}T20:00` });
  const { id } = await createBookingFixture(owner, trip, {
    localStart: `${getRelativeDate(0)}T20:00`,
  });
  await createBookingFixture(owner, trip, { localStart: `${getRelativeDate(1)}T00:00` });

  expect((await getHome(owner)).todayBookings).toMatchObject([{ id }]);
});

it('lists pending bookings', async () => {
  const { owner, trip } = await createBusinessFixture(app);
  const { id } = await createBookingFixture(owner, trip, { paymentChoice: 'card_link' });

  expect(await getHome(owner)).toMatchObject({ pendingCount: 1, pendingBookings: [{ id }] });
});

it('lists confirmed bookings that have ended', async () => {
  const { owner, trip } = await createBusinessFixture(app);
  await createBookingFixture(owner, trip);
  const { id } = await createBookingFixture(owner, trip, { localStart: '2020-06-10T08:00' });

  expect((await getHome(owner)).finishedBookings).toMatchObject([{ id }]);
});

it.each([
  [-7, '23:59', 0],
  [-6, '00:00', 500],
])(
  'counts a payment of day %i at %s as revenue of %i',
  async (dayOffset, time, expectedRevenue) => {
    const { owner, trip } = await createBusinessFixture(app, { timeZone: MIDDAY_ZONE.id });
    const { id } = await createBookingFixture(owner, trip);
    const paidAt = `${getRelativeDate(dayOffset)}T${time}${MIDDAY_ZONE.offset}`;

    await owner.api
      .post(`/bookings/${id}/payments`, { id: randomUUID(), method: 'cash', amount: 500, paidAt })
      .expect(201);

    expect((await getHome(owner)).revenueLast7Days).toBe(expectedRevenue);
  },
);

it('lists the future bookings of a revoked guide for the owner', async () => {
  const { owner, trip } = await createBusinessFixture(app);
  const guide = await createMemberFixture(app, owner, 'guide');
  const { id } = await createBookingFixture(guide, trip);

  await app.database.executeStatement(sql`
    UPDATE memberships SET status = 'revoked' WHERE user_id = ${guide.userId}`);

  expect((await getHome(owner)).unstaffedBookings).toMatchObject([{ id }]);
});

it.each([
  [71, 0],
  [73, 1],
])('flags a deposit requested %i hours ago %i times', async (hourCount, expectedCount) => {
  const { owner, trip } = await createBusinessFixture(app);
  const { id } = await createBookingFixture(owner, trip, { paymentChoice: 'card_link' });

  await app.database.executeStatement(sql`
    WITH booking AS (
      UPDATE bookings SET created_at = now() - make_interval(hours => ${hourCount})
      WHERE id = ${id} RETURNING id, created_at
    )
    UPDATE payments SET created_at = booking.created_at FROM booking WHERE booking_id = booking.id`);

  expect((await getHome(owner)).overdueDepositBookings).toHaveLength(expectedCount);
});

it('lists a guide’s own next booking ahead of three earlier ones of a colleague', async () => {
  const { owner, trip } = await createBusinessFixture(app);
  const guide = await createMemberFixture(app, owner, 'guide');
  for (const dayOffset of [3, 4, 5]) {
    await createBookingFixture(owner, trip, { localStart: `${getRelativeDate(dayOffset)}T08:00` });
  }
  const { id } = await createBookingFixture(guide, trip);

  expect((await getHome(guide)).nextBookings).toMatchObject([{ id }]);
});

it('hides revenue from a guide', async () => {
  const guide = await createMemberFixture(app, await createOwnerFixture(app), 'guide');

  expect((await getHome(guide)).revenueLast7Days).toBeNull();
});

describe('a block that lands on a booking', () => {
  async function createOverlap() {
    const { owner, trip } = await createBusinessFixture(app);
    const booking = await createBookingFixture(owner, trip);
    return { owner, booking, block: await createBlockFixture(owner) };
  }

  it('raises an alert', async () => {
    const { owner } = await createOverlap();

    expect((await getHome(owner)).conflictAlerts).toMatchObject([
      { guestName: 'Dana Whitfield', conflict: { kind: 'block', title: 'Dentist' } },
    ]);
  });

  it('is listed on the booking, which stays confirmed', async () => {
    const { owner, booking, block } = await createOverlap();

    expect(await getBooking(owner, booking.id)).toMatchObject({
      status: 'confirmed',
      conflicts: [{ id: block.id }],
    });
  });

  it('loses its alert when it is deleted', async () => {
    const { owner, block } = await createOverlap();

    await owner.api.delete(`/blocks/${block.id}`);

    expect((await getHome(owner)).conflictAlerts).toEqual([]);
  });

  it('keeps its alert through the periodic clean-up', async () => {
    const { owner } = await createOverlap();

    await app.nestApp.get(ConflictsService).removeResolvedAlerts();

    expect((await getHome(owner)).conflictAlerts).toHaveLength(1);
  });

  it('leaves no stored alert after it is deleted and the clean-up runs', async () => {
    const { owner, booking, block } = await createOverlap();
    await owner.api.delete(`/blocks/${block.id}`);

    await app.nestApp.get(ConflictsService).removeResolvedAlerts();

    const alerts = await app.database.queryRows(sql`
      SELECT FROM conflict_alerts WHERE booking_id = ${booking.id}`);
    expect(alerts).toEqual([]);
  });

  it('loses its alert when the alert is dismissed', async () => {
    const { owner } = await createOverlap();
    const [alert] = (await getHome(owner)).conflictAlerts;

    await owner.api.post(`/conflict-alerts/${alert.id}/dismiss`);

    expect((await getHome(owner)).conflictAlerts).toEqual([]);
  });
});
