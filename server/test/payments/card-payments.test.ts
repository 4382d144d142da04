import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import type { PaymentNotification } from '../../src/payments/payment-provider.js';
import { FakePaymentProvider } from '../support/fake-payment-provider.js';
import { type BookingDriver, createLinkBooking } from '../support/guest-booking-fixtures.js';
import { createTestApp } from '../support/test-app.js';

const provider = new FakePaymentProvider();
const app = await createTestApp({ options: { paymentProvider: provider } });

/** Submits the booking page's payment form, and returns the last segment of the redirect. */
async function startCheckout(booking: BookingDriver) {
  const { headers } = await booking.page.post('/checkout').expect(303);
  return String(headers.location).replace(/.*\//, '');
}

function sendNotification(providerRef: string, status: PaymentNotification['status'] = 'paid') {
  return provider.sendNotification(app.url, { providerRef, status });
}

async function createCheckoutFixture(businessOverrides: object = {}) {
  const booking = await createLinkBooking(app, businessOverrides);
  await app.waitForJobs();
  return { booking, providerRef: await startCheckout(booking) };
}

describe('a checkout', () => {
  it('is shared by simultaneous requests for one link', async () => {
    const booking = await createLinkBooking(app);

    const providerRefs = await Promise.all([startCheckout(booking), startCheckout(booking)]);

    expect(new Set(providerRefs).size).toBe(1);
  });

  it('is expired at the provider together with its link', async () => {
    const { booking, providerRef } = await createCheckoutFixture();

    await booking.postAction('cancel');
    await app.waitForJobs();

    expect(provider.checkouts.get(providerRef)?.status).toBe('expired');
  });

  it('is replaced by the booking page once the link has expired', async () => {
    const booking = await createLinkBooking(app);
    await booking.postAction('cancel');

    const response = await booking.page.post('/checkout');

    expect(response.headers.location).toBe(new URL(booking.guestPageUrl).pathname);
  });

  it('reports a provider outage on the booking page', async () => {
    const booking = await createLinkBooking(app);
    vi.spyOn(provider, 'createCheckout').mockRejectedValueOnce(new Error('Request timed out'));

    const response = await booking.page.post('/checkout').redirects(1);

    expect(response.text).toContain('Card payment isn’t available right now');
  });

  it('shows a payment as in progress until its notification arrives', async () => {
    const { booking, providerRef } = await createCheckoutFixture();
    const { search } = new URL(String(provider.checkouts.get(providerRef)?.successUrl));

    expect(await booking.getPageHtml(search)).toContain('Your payment is being confirmed');
  });
});

describe('a notification', () => {
  it('marks the link paid and confirms the booking', async () => {
    const { booking, providerRef } = await createCheckoutFixture();

    await sendNotification(providerRef);

    expect(await booking.getDetail()).toMatchObject({
      status: 'confirmed',
      amountPaid: 12_500,
      payments: [{ status: 'paid', isLate: false }],
    });
  });

  it('is counted once when repeated', async () => {
    const { booking, providerRef } = await createCheckoutFixture();

    await Promise.all(Array.from({ length: 5 }, () => sendNotification(providerRef)));

    expect((await booking.getDetail()).amountPaid).toBe(12_500);
  });

  it('emails the guest and the guide once when repeated', async () => {
    const { booking, providerRef } = await createCheckoutFixture();

    await Promise.all([sendNotification(providerRef), sendNotification(providerRef)]);

    expect(await booking.listSubjects()).toEqual([
      'Booking confirmed',
      'Payment link for your $125 deposit',
      'Receipt for $125',
    ]);
    expect(await booking.listSubjects(booking.owner.email)).toEqual(['$125 received']);
  });

  it('does not undo a refund when repeated', async () => {
    const { booking, providerRef } = await createCheckoutFixture();
    await sendNotification(providerRef);
    const [payment] = await booking.listPayments();
    await booking.postAction(`payments/${payment?.id}/refund`);

    await sendNotification(providerRef);

    expect(await booking.listPaymentStates()).toEqual(['refunded 12500']);
  });

  it.each(['failed', 'expired'] as const)('with status %s replaces the link', async (status) => {
    const { booking, providerRef } = await createCheckoutFixture();

    await sendNotification(providerRef, status);

    expect(await booking.listPaymentStates()).toEqual([`${status} 12500`, 'open 12500']);
  });

  it('returns 400 without a valid signature', async () => {
    const { providerRef } = await createCheckoutFixture();

    const response = await app.anonymousApi.post('/payment-notifications', {
      providerRef,
      status: 'paid',
    });

    expect(response.body).toMatchObject({ statusCode: 400, code: 'INVALID_NOTIFICATION' });
  });

  it('returns 204 for an unknown providerRef', async () => {
    expect((await sendNotification('unknown')).status).toBe(204);
  });
});

describe('a late payment', () => {
  it('is recorded on a booking whose cancellation it races', async () => {
    const { booking, providerRef } = await createCheckoutFixture();

    await Promise.all([booking.postAction('cancel'), sendNotification(providerRef)]);

    expect(await booking.getDetail()).toMatchObject({ status: 'cancelled', amountPaid: 12_500 });
  });

  it('leaves a cancelled booking cancelled', async () => {
    const { booking, providerRef } = await createCheckoutFixture();
    await booking.postAction('cancel');

    await sendNotification(providerRef);

    expect(await booking.getDetail()).toMatchObject({
      status: 'cancelled',
      payments: [{ status: 'paid', isLate: true }],
    });
  });

  it('alerts the owner', async () => {
    const { booking, providerRef } = await createCheckoutFixture();
    await booking.postAction('cancel');

    await sendNotification(providerRef);

    expect(await booking.listSubjects(booking.owner.email)).toEqual([
      'Check a late payment of $125',
    ]);
  });

  it('lists its cancelled booking on the owner’s Home', async () => {
    const { booking, providerRef } = await createCheckoutFixture();
    await booking.postAction('cancel');

    await sendNotification(providerRef);

    const { body: home } = await booking.owner.api.get('/home');
    expect(home.refundDueBookings).toMatchObject([{ status: 'cancelled', amountPaid: 12_500 }]);
  });

  it('leaves Home once it is marked refunded', async () => {
    const { booking, providerRef } = await createCheckoutFixture();
    await booking.postAction('cancel');
    await sendNotification(providerRef);
    const [payment] = await booking.listPayments();

    await booking.postAction(`payments/${payment?.id}/refund`);

    const { body: home } = await booking.owner.api.get('/home');
    expect(home.refundDueBookings).toEqual([]);
  });

  it('shows as a refund due when cash has covered the total', async () => {
    const { booking, providerRef } = await createCheckoutFixture();
    await booking.recordCash(50_000);

    await sendNotification(providerRef);

    expect(await booking.getPageHtml()).toMatch(/Refund due\D+\$125/);
  });
});

describe('a zero-decimal currency', () => {
  it('reaches the provider unscaled', async () => {
    const { providerRef } = await createCheckoutFixture({ currency: 'JPY' });

    expect(provider.checkouts.get(providerRef)).toMatchObject({
      amount: 12_500,
      currency: 'JPY',
      currencyExponent: 0,
    });
  });

  it('is not divided by 100 in the receipt', async () => {
    const { booking, providerRef } = await createCheckoutFixture({ currency: 'JPY' });

    await sendNotification(providerRef);

    expect(await booking.listSubjects()).toContain('Receipt for ¥12,500');
  });
});

it('keeps amountPaid equal to the sum of paid payments under concurrent operations', async () => {
  const operations = {
    resendLink: (booking: BookingDriver) => booking.postAction('payment-link'),
    recordCash: (booking: BookingDriver) => booking.recordCash(7000),
    cancelBooking: (booking: BookingDriver) => booking.postAction('cancel'),
    payOpenLink: async (booking: BookingDriver) => sendNotification(await startCheckout(booking)),
    failOpenLink: async (booking: BookingDriver) =>
      sendNotification(await startCheckout(booking), 'failed'),
    payFirstLink: async (booking: BookingDriver) =>
      sendNotification(String((await booking.listPayments())[0]?.providerRef)),
    refundLastPayment: async (booking: BookingDriver) =>
      booking.postAction(`payments/${(await booking.listPayments()).at(-1)?.id}/refund`),
  };
  const batchArbitrary = fc.array(fc.constantFrom(...Object.values(operations)), {
    minLength: 1,
    maxLength: 3,
  });

  await fc.assert(
    fc.asyncProperty(fc.array(batchArbitrary, { minLength: 3, maxLength: 5 }), async (batches) => {
      const { booking } = await createCheckoutFixture();

      for (const batch of batches) {
        const responses = await Promise.all(batch.map((runOperation) => runOperation(booking)));
        expect(responses.map(({ status }) => status)).not.toContain(500);
      }

      const paidPayments = (await booking.listPayments()).filter(({ status }) => status === 'paid');
      const paidSum = paidPayments.reduce((sum, { amount }) => sum + amount, 0);
      expect((await booking.getDetail()).amountPaid).toBe(paidSum);
    }),
    { seed: 6, numRuns: 12 },
  );
});
