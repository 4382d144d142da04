import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import type { MemberFixture } from '../support/account-fixtures.js';
import { createBookingFixture, createBusinessFixture } from '../support/booking-fixtures.js';
import { createTestApp } from '../support/test-app.js';

const app = await createTestApp();

/** A booking on 2024-06-10 in America/New_York. */
async function createExportFixture(bookingOverrides: object = {}, businessOverrides: object = {}) {
  const { owner, trip } = await createBusinessFixture(app, businessOverrides);
  const booking = await createBookingFixture(owner, trip, {
    localStart: '2024-06-10T08:00',
    ...bookingOverrides,
  });
  const recordPayment = async (amount: number, paidAt: string) => {
    const request = { id: randomUUID(), method: 'cash', amount, paidAt };
    return (await owner.api.post(`/bookings/${booking.id}/payments`, request).expect(201)).body;
  };
  return { owner, booking, recordPayment };
}

async function exportYear(owner: MemberFixture, kind: string, year = 2024) {
  return (await owner.api.get('/insights/export', { kind, year }).expect(200)).body;
}

it('exports payments with a byte order mark, CRLF line ends and amounts in major units', async () => {
  const { owner, booking, recordPayment } = await createExportFixture();
  await recordPayment(12_550, '2024-05-01T12:00:00Z');
  const { id } = await recordPayment(5000, '2024-06-10T12:00:00Z');
  await owner.api.post(`/bookings/${booking.id}/payments/${id}/refund`);

  expect(await exportYear(owner, 'payments')).toEqual({
    fileName: 'skiffbook-payments-2024.csv',
    rowCount: 2,
    content:
      '\uFEFF"Paid on","Guest","Trip","Trip date","Method","Status","Amount","Revenue","Currency","Booking ID"\r\n' +
      `"2024-05-01","Dana Whitfield","Half-Day Inshore","2024-06-10","Cash","Paid","125.50","125.50","USD","${booking.id}"\r\n` +
      `"2024-06-10","Dana Whitfield","Half-Day Inshore","2024-06-10","Cash","Refunded","50.00","0.00","USD","${booking.id}"\r\n`,
  });
});

it('exports a booking with its guest, status and price', async () => {
  const guest = { name: 'José O’Brien', email: 'jose@example.com', phone: '07700900142' };
  const { owner } = await createExportFixture({ guest });

  expect((await exportYear(owner, 'bookings')).content).toContain(
    '\r\n"2024-06-10","08:00","Half-Day Inshore","José O’Brien","jose@example.com","0770090 0142","2","Sam Rivera","Confirmed","Quick Book","400.00","0.00","USD",',
  );
});

it.each([
  ['2024-01-01T04:59:59Z', 0],
  ['2024-01-01T05:00:00Z', 1],
  ['2025-01-01T04:59:59Z', 1],
  ['2025-01-01T05:00:00Z', 0],
])('lists a payment at %s %i times in the local year 2024', async (paidAt, expectedCount) => {
  const { owner, recordPayment } = await createExportFixture();
  await recordPayment(100, paidAt);

  expect((await exportYear(owner, 'payments')).rowCount).toBe(expectedCount);
});

it.each([
  ['=1+1', "'=1+1"],
  ['+1+1', "'+1+1"],
  ['-1+1', "'-1+1"],
  ['@SUM(A1)', "'@SUM(A1)"],
  ['  =1+1', "'=1+1"],
  ['Lee "Red" Park, Jr.', 'Lee ""Red"" Park, Jr.'],
  ['Two rods\n=1+1', "Two rods\n'=1+1"],
  ['Two rods;=1+1', "Two rods;'=1+1"],
])('writes the text %j as the cell %j', async (notes, expectedCell) => {
  const { owner, booking } = await createExportFixture({ notes });

  expect((await exportYear(owner, 'bookings')).content).toContain(
    `,"${expectedCell}","${booking.id}"`,
  );
});

it('writes amounts with the exponent of the currency', async () => {
  const { owner } = await createExportFixture({}, { currency: 'JPY' });

  expect((await exportYear(owner, 'bookings')).content).toContain(',"40000","0","JPY",');
});

it('offers every year from the first record to the last', async () => {
  const { owner, recordPayment } = await createExportFixture();
  await recordPayment(100, '2022-06-01T12:00:00Z');

  expect((await owner.api.get('/insights')).body.exportYears).toEqual([2024, 2023, 2022]);
});
