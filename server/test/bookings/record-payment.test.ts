import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { countStatuses } from '../support/api-client.js';
import {
  createBookingFixture,
  createBusinessFixture,
  getBooking,
} from '../support/booking-fixtures.js';
import { createTestApp } from '../support/test-app.js';

const app = await createTestApp();

/** A pending booking with a total of 40,000 and a deposit of 10,000. */
async function createUnpaidBooking() {
  const { owner, trip } = await createBusinessFixture(app);
  const { id } = await createBookingFixture(owner, trip, { paymentChoice: 'card_link' });
  return {
    reloadBooking: () => getBooking(owner, id),
    cancelBooking: () => owner.api.post(`/bookings/${id}/cancel`),
    recordCash: (amount: number, paymentId = randomUUID()) =>
      owner.api.post(`/bookings/${id}/payments`, { id: paymentId, method: 'cash', amount }),
  };
}

it('sums payments into amountPaid', async () => {
  const { recordCash, reloadBooking } = await createUnpaidBooking();

  await Promise.all([recordCash(10_000), recordCash(5000)]);

  expect((await reloadBooking()).amountPaid).toBe(15_000);
});

it.each([
  [9999, 'pending'],
  [10_000, 'confirmed'],
])('leaves a booking with %i paid %s', async (amount, expectedStatus) => {
  const { recordCash, reloadBooking } = await createUnpaidBooking();

  await recordCash(amount);

  expect((await reloadBooking()).status).toBe(expectedStatus);
});

it('returns 400 for more than the balance', async () => {
  const { recordCash } = await createUnpaidBooking();

  const response = await recordCash(40_001);

  expect(response.body).toMatchObject({ statusCode: 400, code: 'BALANCE_EXCEEDED' });
});

it('accepts one of two simultaneous payments that together exceed the balance', async () => {
  const { recordCash } = await createUnpaidBooking();

  const responses = await Promise.all([recordCash(30_000), recordCash(30_000)]);

  expect(countStatuses(responses)).toEqual({ 201: 1, 400: 1 });
});

it('returns the stored payment for a repeated id', async () => {
  const { recordCash } = await createUnpaidBooking();
  const { body: payment } = await recordCash(40_000);

  const response = await recordCash(40_000, payment.id);

  expect(response.body).toEqual(payment);
});

it('returns 422 for a repeated id with another amount', async () => {
  const { recordCash } = await createUnpaidBooking();
  const { body: payment } = await recordCash(100);

  expect((await recordCash(200, payment.id)).status).toBe(422);
});

it('refuses a payment for a cancelled booking', async () => {
  const { recordCash, cancelBooking } = await createUnpaidBooking();
  await cancelBooking();

  expect((await recordCash(100)).body.code).toBe('ACTION_NOT_ALLOWED');
});

it('records a future paidAt as the present', async () => {
  const { owner, trip } = await createBusinessFixture(app);
  const { id } = await createBookingFixture(owner, trip);
  const request = { id: randomUUID(), method: 'cash', amount: 100, paidAt: '2099-06-10T12:00Z' };

  const { body: payment } = await owner.api.post(`/bookings/${id}/payments`, request);

  expect(Date.parse(payment.paidAt)).toBeLessThanOrEqual(Date.parse(payment.createdAt));
});
