import { describe, expect, it } from 'vitest';
import { countStatuses } from '../support/api-client.js';
import { createOpenBusinessFixture } from '../support/availability-fixtures.js';
import {
  buildBookingRequest,
  createBookingFixture,
  createBusinessFixture,
  createTripFixture,
  getBooking,
  postBooking,
} from '../support/booking-fixtures.js';
import { createTestApp } from '../support/test-app.js';

const app = await createTestApp();

it('prices a party of four at 500 with a deposit of 125', async () => {
  const { owner, trip } = await createBusinessFixture(app);

  const booking = await createBookingFixture(owner, trip, { partySize: 4 });

  expect(booking).toMatchObject({ totalPrice: 50_000, depositDue: 12_500 });
});

it('ends after a fractional durationHours', async () => {
  const { owner } = await createBusinessFixture(app);
  const trip = await createTripFixture(owner, { durationHours: 2.5 });

  const booking = await createBookingFixture(owner, trip);

  expect(booking.localEnd).toBe('2099-06-10T10:30');
});

it('returns 400 when partySize exceeds the capacity', async () => {
  const { owner, trip } = await createBusinessFixture(app);

  const response = await postBooking(owner, trip, { partySize: 5 });

  expect(response.body).toMatchObject({
    statusCode: 400,
    code: 'CAPACITY_EXCEEDED',
    message: 'partySize 5 exceeds trip capacity 4',
  });
});

it.each([
  { partySize: 0 },
  { localStart: '2099-02-30T08:00' },
  { localStart: '2099-06-10T08:00Z' },
  { guest: { name: '  ' } },
  { guest: null },
  { guest: [] },
  { cashAmount: 100 },
])('returns 400 for %o', async (overrides) => {
  const { owner, trip } = await createBusinessFixture(app);

  expect((await postBooking(owner, trip, overrides)).status).toBe(400);
});

it.each([
  ['card_link', 'pending'],
  ['cash', 'confirmed'],
  ['none', 'confirmed'],
])('maps paymentChoice %s to status %s', async (paymentChoice, expectedStatus) => {
  const { owner, trip } = await createBusinessFixture(app);

  const booking = await createBookingFixture(owner, trip, { paymentChoice });

  expect(booking.status).toBe(expectedStatus);
});

it.each([
  [undefined, 'app_quick'],
  ['external', 'external'],
])('stores source %s as %s', async (source, expectedSource) => {
  const { owner, trip } = await createBusinessFixture(app);

  expect((await createBookingFixture(owner, trip, { source })).source).toBe(expectedSource);
});

it('ignores the weekly hours, bufferMinutes and maxAdvanceDays', async () => {
  const { owner, trip } = await createOpenBusinessFixture(app, { bufferMinutes: 60 });
  await createBookingFixture(owner, trip, { localStart: '2099-06-10T14:00' });

  const response = await postBooking(owner, trip, { localStart: '2099-06-10T18:00' });

  expect(response.status).toBe(201);
});

it('accepts an inactive trip', async () => {
  const { owner } = await createBusinessFixture(app);
  const trip = await createTripFixture(owner, { active: false });

  expect((await postBooking(owner, trip)).status).toBe(201);
});

it('records cashAmount as paid', async () => {
  const { owner, trip } = await createBusinessFixture(app);

  const booking = await createBookingFixture(owner, trip, {
    paymentChoice: 'cash',
    cashAmount: 10_000,
  });

  expect(booking.amountPaid).toBe(10_000);
});

it('saves no booking when cashAmount exceeds the total', async () => {
  const { owner, trip } = await createBusinessFixture(app);

  await postBooking(owner, trip, { paymentChoice: 'cash', cashAmount: 40_001 }).expect(400);

  expect((await owner.api.get('/bookings')).body.items).toEqual([]);
});

describe('a repeated id', () => {
  async function postTenCopies() {
    const { owner, trip } = await createBusinessFixture(app);
    const request = buildBookingRequest(trip, { paymentChoice: 'cash', cashAmount: 10_000 });
    const copies = Array.from({ length: 10 }, () => owner.api.post('/bookings', request));
    return { owner, request, responses: await Promise.all(copies) };
  }

  it('succeeds every time', async () => {
    const { responses } = await postTenCopies();

    expect(countStatuses(responses)).toEqual({ 201: 10 });
  });

  it('creates one booking', async () => {
    const { owner } = await postTenCopies();

    expect((await owner.api.get('/bookings')).body.items).toHaveLength(1);
  });

  it('creates one payment', async () => {
    const { owner, request } = await postTenCopies();

    expect((await getBooking(owner, request.id)).payments).toMatchObject([{ amount: 10_000 }]);
  });

  it('returns 422 with another localStart', async () => {
    const { owner, trip } = await createBusinessFixture(app);
    const { id } = await createBookingFixture(owner, trip);

    const response = await postBooking(owner, trip, { id, localStart: '2099-06-11T08:00' });

    expect(response.body).toMatchObject({ statusCode: 422, code: 'REPLAY_MISMATCH' });
  });
});
