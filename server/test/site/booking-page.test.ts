import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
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

  it('tells a guest with an email to reply to it about changes', async () => {
    const booking = await createQuickBooking(app);

    expect(await booking.getPageHtml()).toContain('Reply to any email about this booking');
  });

  it('refers a guest without an email to the guide', async () => {
    const booking = await createQuickBooking(app, { guest: { name: 'Dana' } });

    expect(await booking.getPageHtml()).toContain('Get in touch with Sam Rivera directly.');
  });

  it('shows no reply address', async () => {
    const booking = await createPublicBooking(app);

    expect(await booking.getPageHtml()).not.toContain('@reply.skiffbook.test');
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

  it('offers no calendar file for a pending booking', async () => {
    const booking = await createPublicBooking(app);

    expect(await booking.getPageHtml()).not.toContain('Add to calendar');
  });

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

  it('has the escaped instructions and the payment address while a link is open', async () => {
    const booking = await createLinkBooking(app);

    await booking.owner.api.put('/payment-setup', {
      paymentInstructions: 'Zelle <b>Sam</b>',
      paymentUrl: 'https://pay.example.com/sam',
    });

    expect(await booking.getPageHtml()).toMatch(
      /Zelle &lt;b>Sam.*href="https:\/\/pay\.example\.com\/sam"/,
    );
  });

  it('lists a refund', async () => {
    const booking = await createQuickBooking(app, { paymentChoice: 'cash', cashAmount: 12_500 });
    const [payment] = await booking.listPayments();

    await booking.postAction(`payments/${payment?.id}/refund`).expect(200);

    expect(await booking.getPageHtml()).toContain('Refunded</dt><dd><strong>$125<');
  });
});
