import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { createMemberFixture, createOwnerFixture } from '../support/account-fixtures.js';
import {
  createLinkBooking,
  createPublicBooking,
  createQuickBooking,
} from '../support/guest-booking-fixtures.js';
import { createTestApp } from '../support/test-app.js';

// Like the production entry point, this app has no payment provider.
const app = await createTestApp();

describe('the booking page', () => {
  it('shows the meeting point, instructions and cancellation policy', async () => {
    const { owner, tripId, getPageHtml } = await createQuickBooking(app);
    await owner.api
      .patch(`/trips/${tripId}`, { meetingPoint: 'Dock B', guestInstructions: 'Bring a hat' })
      .expect(200);
    await owner.api.put('/payment-setup', { cancellationPolicy: 'Seven days' });

    expect(await getPageHtml()).toMatch(/Dock B.*Bring a hat.*Seven days/);
  });

  it('shows no stored guest details for a public booking', async () => {
    const storedGuest = { name: 'Stored Name', phone: '555-0199' };
    const booking = await createPublicBooking(app, { storedGuest });

    expect(await booking.getPageHtml()).not.toMatch(/Stored Name|555-0199/);
  });

  it('shows no private notes', async () => {
    const booking = await createQuickBooking(app, { notes: 'Tips poorly' });

    expect(await booking.getPageHtml()).not.toContain('Tips poorly');
  });

  it('is neither cached nor indexed, and sends no referrer', async () => {
    const booking = await createQuickBooking(app);

    expect((await booking.page.get('')).headers).toMatchObject({
      'cache-control': 'no-store',
      'x-robots-tag': 'noindex, nofollow',
      'referrer-policy': 'no-referrer',
    });
  });

  it.each(['a'.repeat(43), '%00', 'unknown/trip.ics'])(
    'returns 404 for /bookings/%s',
    async (path) => {
      const response = await supertest(app.url).get(`/bookings/${path}`);

      expect(response).toMatchObject({ status: 404, type: 'text/html' });
    },
  );

  it('serves the trip as a calendar file in UTC', async () => {
    const booking = await createQuickBooking(app);

    const response = await booking.page.get('/trip.ics').expect('Content-Type', /^text\/calendar/);

    expect(response.text).toContain('DTSTART:20990610T120000Z\r\nDTEND:20990610T160000Z');
  });
});

describe('the payment state', () => {
  it('is due while a link is open', async () => {
    const booking = await createLinkBooking(app);

    expect(await booking.getPageHtml()).toMatch(/Due now.*\$125 deposit/);
  });

  it('is not due for an unanswered request', async () => {
    const booking = await createPublicBooking(app);

    expect(await booking.getPageHtml()).toContain('Nothing due now');
  });

  it.each([
    [5000, /Your time is held.*\$450 due/],
    [12_500, /Deposit paid.*\$375 due/],
    [50_000, /Paid in full/],
  ])('after a payment of %i matches %s', async (amount, expectedText) => {
    const booking = await createLinkBooking(app);

    await booking.recordCash(amount);

    expect(await booking.getPageHtml()).toMatch(expectedText);
  });

  it('is expired after repricing', async () => {
    const booking = await createLinkBooking(app);

    await booking.updateBooking({ partySize: 3 });

    expect(await booking.getPageHtml()).toContain('Link expired');
  });

  it('is cancelled with the booking', async () => {
    const booking = await createLinkBooking(app);

    await booking.postAction('cancel');

    expect(await booking.getPageHtml()).toContain('No payment is needed');
  });
});

describe('payment setup', () => {
  it('reports that card payment is unavailable without a provider', async () => {
    const owner = await createOwnerFixture(app);

    expect((await owner.api.get('/payment-setup')).body.isCardPaymentAvailable).toBe(false);
  });

  it('puts the escaped instructions and the address on a page with an open link', async () => {
    const booking = await createLinkBooking(app);

    await booking.owner.api.put('/payment-setup', {
      paymentInstructions: 'Zelle <b>Sam</b>',
      paymentUrl: 'https://pay.example.com/sam',
    });

    expect(await booking.getPageHtml()).toMatch(
      /Zelle &lt;b>Sam.*href="https:\/\/pay\.example\.com\/sam"/,
    );
  });

  it.each([
    [' pay.example.com/sam ', 'https://pay.example.com/sam'],
    ['https://pay.example.com/$sam', 'https://pay.example.com/$sam'],
    [' ', null],
  ])('stores paymentUrl %j as %j', async (paymentUrl, expectedUrl) => {
    const owner = await createOwnerFixture(app);

    expect((await owner.api.put('/payment-setup', { paymentUrl })).body.paymentUrl).toBe(
      expectedUrl,
    );
  });

  it.each(['http://pay.example.com', 'javascript:alert(1)', 'sam@example.com', '@sam', 7])(
    'returns 400 for paymentUrl %j',
    async (paymentUrl) => {
      const owner = await createOwnerFixture(app);

      expect((await owner.api.put('/payment-setup', { paymentUrl })).status).toBe(400);
    },
  );

  it.each(['get', 'put'] as const)('returns 403 to a %s by a guide', async (method) => {
    const guide = await createMemberFixture(app, await createOwnerFixture(app), 'guide');

    expect((await guide.api[method]('/payment-setup', {})).status).toBe(403);
  });
});
