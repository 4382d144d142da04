import { describe, expect, it } from 'vitest';
import {
  createBlockFixture,
  createBookingFixture,
  createBusinessFixture,
  createTripFixture,
  getBooking,
} from '../support/booking-fixtures.js';
import { createTestApp } from '../support/test-app.js';

const app = await createTestApp();

async function createEditableBooking() {
  const { owner, trip } = await createBusinessFixture(app);
  const booking = await createBookingFixture(owner, trip);
  const patchBooking = (changes: object) => owner.api.patch(`/bookings/${booking.id}`, changes);
  return { owner, trip, booking, patchBooking };
}

it('moves a booking to a time that overlaps its own old time', async () => {
  const { patchBooking } = await createEditableBooking();

  const response = await patchBooking({ localStart: '2099-06-10T09:00' });

  expect(response.body).toMatchObject({
    localStart: '2099-06-10T09:00',
    localEnd: '2099-06-10T13:00',
  });
});

it('takes the price and duration of another trip', async () => {
  const { owner, patchBooking } = await createEditableBooking();
  const fullDay = await createTripFixture(owner, { basePrice: 95_000, durationHours: 8 });

  const response = await patchBooking({ tripId: fullDay.id });

  expect(response.body).toMatchObject({ totalPrice: 95_000, localEnd: '2099-06-10T16:00' });
});

it('returns 409 when a longer trip reaches the next booking', async () => {
  const { owner, trip, patchBooking } = await createEditableBooking();
  await createBookingFixture(owner, trip, { localStart: '2099-06-10T13:00' });
  const fullDay = await createTripFixture(owner, { durationHours: 8 });

  const response = await patchBooking({ tripId: fullDay.id });

  expect(response.body.code).toBe('BOOKING_CONFLICT');
});

it('returns 400 when the new partySize exceeds the capacity', async () => {
  const { patchBooking } = await createEditableBooking();

  expect((await patchBooking({ partySize: 5 })).body.code).toBe('CAPACITY_EXCEEDED');
});

it('edits the notes of a booking on which a block has landed', async () => {
  const { owner, patchBooking } = await createEditableBooking();
  await createBlockFixture(owner);

  const response = await patchBooking({ notes: 'Left-handed reel' });

  expect(response.body.notes).toBe('Left-handed reel');
});

it('refuses to edit a cancelled booking', async () => {
  const { owner, booking, patchBooking } = await createEditableBooking();
  await owner.api.post(`/bookings/${booking.id}/cancel`);

  expect((await patchBooking({ partySize: 3 })).body.code).toBe('ACTION_NOT_ALLOWED');
});

describe('after the price and duration of the trip change', () => {
  async function changeTrip() {
    const fixture = await createEditableBooking();
    const changes = { basePrice: 90_000, extraGuestPrice: 9000, durationHours: 6 };
    await fixture.owner.api.patch(`/trips/${fixture.trip.id}`, changes).expect(200);
    return fixture;
  }

  it('keeps the booking as it was', async () => {
    const { owner, booking } = await changeTrip();

    expect(await getBooking(owner, booking.id)).toMatchObject({
      totalPrice: 40_000,
      localEnd: '2099-06-10T12:00',
    });
  });

  it('reprices a new partySize at the stored rates', async () => {
    const { patchBooking } = await changeTrip();

    expect((await patchBooking({ partySize: 4 })).body.totalPrice).toBe(50_000);
  });

  it('moves the booking with its stored duration', async () => {
    const { patchBooking } = await changeTrip();

    const response = await patchBooking({ localStart: '2099-06-11T08:00' });

    expect(response.body.localEnd).toBe('2099-06-11T12:00');
  });
});
