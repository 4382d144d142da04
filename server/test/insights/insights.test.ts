import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { createMemberFixture, createOwnerFixture } from '../support/account-fixtures.js';
import {
  createBookingFixture,
  createBusinessFixture,
  createTripFixture,
  getBooking,
} from '../support/booking-fixtures.js';
import { getRelativeDate, MIDDAY_ZONE } from '../support/relative-dates.js';
import { createTestApp } from '../support/test-app.js';

const app = await createTestApp();

function getInstant(dayOffset: number, time = '08:00') {
  return `${getRelativeDate(dayOffset)}T${time}${MIDDAY_ZONE.offset}`;
}

const PERIOD_START = getInstant(-29, '00:00');
const BEFORE_PERIOD = getInstant(-30, '23:59:59.999');
const PREVIOUS_START = getInstant(-59, '00:00');
const BEFORE_PREVIOUS = getInstant(-60, '23:59:59.999');

/** Each booking is made, and paid `amount`, at `instant`. */
const HISTORY = [
  {
    trip: 'inshore',
    instant: PERIOD_START,
    status: 'completed',
    source: 'public_site',
    amount: 10_000,
  },
  {
    trip: 'inshore',
    instant: getInstant(0),
    status: 'confirmed',
    source: 'app_quick',
    amount: 2000,
  },
  {
    trip: 'offshore',
    instant: getInstant(-3),
    status: 'confirmed',
    source: 'external',
    amount: 30_000,
  },
  {
    trip: 'inshore',
    instant: getInstant(-4),
    status: 'confirmed',
    source: 'app_quick',
    amount: 7000,
    isRefunded: true,
  },
  {
    trip: 'offshore',
    instant: getInstant(-5),
    status: 'cancelled',
    source: 'app_quick',
    amount: 400,
  },
  {
    trip: 'inshore',
    instant: getInstant(-6),
    status: 'pending',
    source: 'public_site',
    amount: 50,
  },
  { trip: 'inshore', instant: getInstant(-7), status: 'no_show', source: 'app_quick', amount: 6 },
  {
    trip: 'inshore',
    instant: BEFORE_PERIOD,
    status: 'completed',
    source: 'app_quick',
    amount: 8000,
  },
  {
    trip: 'inshore',
    instant: PREVIOUS_START,
    status: 'completed',
    source: 'app_quick',
    amount: 900,
  },
  {
    trip: 'inshore',
    instant: BEFORE_PREVIOUS,
    status: 'completed',
    source: 'app_quick',
    amount: 10,
  },
] as const;

async function createHistoryFixture() {
  const { owner, trip } = await createBusinessFixture(app, { timeZone: MIDDAY_ZONE.id });
  const trips = { inshore: trip, offshore: await createTripFixture(owner, { title: 'Offshore' }) };
  for (const [index, entry] of HISTORY.entries()) {
    const { id } = await createBookingFixture(owner, trips[entry.trip], {
      localStart: `${getRelativeDate(index + 2)}T08:00`,
      paymentChoice: 'cash',
      cashAmount: entry.amount,
    });
    if ('isRefunded' in entry) {
      const { payments } = await getBooking(owner, id);
      await owner.api.post(`/bookings/${id}/payments/${payments[0].id}/refund`).expect(200);
    }
    await app.database.executeStatement(sql`
      WITH payment AS (UPDATE payments SET paid_at = ${entry.instant} WHERE booking_id = ${id})
      UPDATE bookings
      SET created_at = ${entry.instant}, status = ${entry.status}, source = ${entry.source}
      WHERE id = ${id}`);
  }
  await app.database.executeStatement(sql`
    WITH report AS (
      INSERT INTO reports (id, business_id, author_id, title, date)
      VALUES (${randomUUID()}, ${owner.business.id}, ${owner.userId}, 'Reds', ${getRelativeDate(0)})
      RETURNING *
    )
    INSERT INTO report_daily_counts (report_id, business_id, date, views, shares)
    SELECT id, business_id, date + counts.day_offset, counts.views, counts.shares
    FROM report, (VALUES (0, 5, 1), (-29, 20, 2), (-30, 300, 40)) AS counts (day_offset, views, shares)`);
  return owner;
}

describe('the figures of 30 days', async () => {
  const owner = await createHistoryFixture();
  const getInsights = async (periodDays = 30) =>
    (await owner.api.get('/insights', { periodDays }).expect(200)).body;

  it('count only confirmed and completed bookings', async () => {
    expect((await getInsights()).bookingCount).toBe(4);
  });

  it('include a deposit kept after a cancellation, and no refund, in the revenue', async () => {
    expect((await getInsights()).revenue).toBe(42_456);
  });

  it('compare with the 30 days before', async () => {
    expect((await getInsights()).previous).toEqual({ bookingCount: 2, revenue: 8900 });
  });

  it('rank trips by revenue', async () => {
    expect((await getInsights()).trips).toMatchObject([
      { title: 'Offshore', bookingCount: 1, revenue: 30_400 },
      { title: 'Half-Day Inshore', bookingCount: 3, revenue: 12_056 },
    ]);
  });

  it('split bookings by source', async () => {
    expect((await getInsights()).sourceCounts).toEqual({ publicSite: 1, appQuick: 2, external: 1 });
  });

  it('sum the report views and shares of the period', async () => {
    expect(await getInsights()).toMatchObject({ reportViews: 25, reportShares: 3 });
  });

  it.each([90, 365])('grow to the whole history for %i days', async (periodDays) => {
    expect(await getInsights(periodDays)).toMatchObject({
      startDate: getRelativeDate(1 - periodDays),
      bookingCount: 7,
      revenue: 51_366,
      reportViews: 325,
    });
  });

  it('are zero for another business', async () => {
    const otherOwner = await createOwnerFixture(app, { timeZone: MIDDAY_ZONE.id });

    expect((await otherOwner.api.get('/insights')).body).toEqual({
      periodDays: 30,
      startDate: getRelativeDate(-29),
      endDate: getRelativeDate(0),
      bookingCount: 0,
      revenue: 0,
      previous: { bookingCount: 0, revenue: 0 },
      trips: [],
      sourceCounts: { publicSite: 0, appQuick: 0, external: 0 },
      reportViews: 0,
      reportShares: 0,
      exportYears: [],
    });
  });
});

it('moves the revenue of a booking to the trip that it is changed to', async () => {
  const { owner, trip } = await createBusinessFixture(app);
  const otherTrip = await createTripFixture(owner);
  const { id } = await createBookingFixture(owner, trip, {
    paymentChoice: 'cash',
    cashAmount: 500,
  });

  await owner.api.patch(`/bookings/${id}`, { tripId: otherTrip.id }).expect(200);

  const { body } = await owner.api.get('/insights');
  expect(body.trips).toMatchObject([{ tripId: otherTrip.id, revenue: 500 }]);
});

it('refuses a period other than 30, 90 or 365 days', async () => {
  const owner = await createOwnerFixture(app);

  expect((await owner.api.get('/insights', { periodDays: 31 })).status).toBe(400);
});

it('refuses a guide', async () => {
  const guide = await createMemberFixture(app, await createOwnerFixture(app), 'guide');

  expect((await guide.api.get('/insights')).status).toBe(403);
});
