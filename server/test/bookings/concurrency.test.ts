import { expect, it } from 'vitest';
import { createMemberFixture } from '../support/account-fixtures.js';
import { countStatuses } from '../support/api-client.js';
import {
  createBookingFixture,
  createBusinessFixture,
  postBooking,
} from '../support/booking-fixtures.js';
import { createTestApp } from '../support/test-app.js';

const app = await createTestApp();

/** 08:00 to 08:49. Every two of these overlap on a four-hour trip. */
const OVERLAPPING_STARTS = Array.from(
  { length: 50 },
  (_, minute) => `2099-06-10T08:${String(minute).padStart(2, '0')}`,
);

it('accepts one of 50 simultaneous overlapping bookings', async () => {
  const { owner, trip } = await createBusinessFixture(app);

  const responses = await Promise.all(
    OVERLAPPING_STARTS.map((localStart) => postBooking(owner, trip, { localStart })),
  );

  expect(countStatuses(responses)).toEqual({ 201: 1, 409: 49 });
});

it('accepts one of 50 simultaneous reschedules to overlapping times', async () => {
  const { owner, trip } = await createBusinessFixture(app);
  const bookings = await Promise.all(
    OVERLAPPING_STARTS.map((_, index) =>
      createBookingFixture(owner, trip, { localStart: `${2100 + index}-06-10T08:00` }),
    ),
  );

  const responses = await Promise.all(
    bookings.map(({ id }, index) =>
      owner.api.patch(`/bookings/${id}`, { localStart: OVERLAPPING_STARTS[index] }),
    ),
  );

  expect(countStatuses(responses)).toEqual({ 200: 1, 409: 49 });
});

it('accepts one of 50 simultaneous bookings of a guide by two businesses', async () => {
  const first = await createBusinessFixture(app);
  const second = await createBusinessFixture(app);
  const guide = await createMemberFixture(app, second.owner, 'guide', { user: first.owner });

  const responses = await Promise.all(
    OVERLAPPING_STARTS.map((localStart, index) => {
      const { owner, trip } = index % 2 === 0 ? first : second;
      return postBooking(owner, trip, { localStart, assignedUserId: guide.userId });
    }),
  );

  expect(countStatuses(responses)).toEqual({ 201: 1, 409: 49 });
});

it('accepts one of 50 simultaneous bookings that swap guide and mate', async () => {
  const { owner, trip } = await createBusinessFixture(app);
  const guide = await createMemberFixture(app, owner, 'guide');
  const crews = [
    { assignedUserId: owner.userId, mateUserId: guide.userId },
    { assignedUserId: guide.userId, mateUserId: owner.userId },
  ];

  const responses = await Promise.all(
    OVERLAPPING_STARTS.map((localStart, index) =>
      postBooking(owner, trip, { localStart, ...crews[index % 2] }),
    ),
  );

  expect(countStatuses(responses)).toEqual({ 201: 1, 409: 49 });
});
