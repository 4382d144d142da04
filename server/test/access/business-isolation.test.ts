import { expect, it } from 'vitest';
import { createApiClient } from '../support/api-client.js';
import {
  createBlockFixture,
  createBookingFixture,
  createBusinessFixture,
  getCalendarDay,
  postBlock,
  postBooking,
} from '../support/booking-fixtures.js';
import { createTestApp } from '../support/test-app.js';

const app = await createTestApp();

// Every request below is refused or only reads, so the tests can share these records.
const other = await createBusinessFixture(app);
const booking = await createBookingFixture(other.owner, other.trip);
await createBlockFixture(other.owner);
const { owner, trip } = await createBusinessFixture(app);

it.each([
  ['tripId', { tripId: other.trip.id }, 'NOT_FOUND'],
  ['guest', { guest: { id: booking.guestId, name: 'Dana' } }, 'NOT_FOUND'],
  ['assignedUserId', { assignedUserId: other.owner.userId }, 'INVALID_ASSIGNEE'],
  ['mateUserId', { mateUserId: other.owner.userId }, 'INVALID_ASSIGNEE'],
  ['id', { id: booking.id }, 'DUPLICATE_RECORD'],
])('refuses a booking with the %s of another business', async (_field, overrides, expectedCode) => {
  expect((await postBooking(owner, trip, overrides)).body.code).toBe(expectedCode);
});

it('refuses a block for a member of another business', async () => {
  expect((await postBlock(owner, { userId: other.owner.userId })).status).toBe(404);
});

it.each(['/bookings', '/guests'])('lists no record of another business on %s', async (path) => {
  expect((await owner.api.get(path)).body.items).toEqual([]);
});

it('shows nothing of another business on the calendar', async () => {
  expect(await getCalendarDay(owner)).toMatchObject({ bookings: [], blocks: [], busyTimes: [] });
});

it('returns 403 when X-Business-Id names another business', async () => {
  const response = await createApiClient(app.url, owner.token, other.owner.business.id).get(
    '/trips',
  );

  expect(response.body).toMatchObject({ statusCode: 403, code: 'MEMBERSHIP_REQUIRED' });
});
