import { describe, expect, it } from 'vitest';
import { createMemberFixture, createOwnerFixture } from '../support/account-fixtures.js';
import {
  createBookingFixture,
  createTripFixture,
  getBooking,
} from '../support/booking-fixtures.js';
import {
  createLinkBooking,
  createPublicBooking,
  createQuickBooking,
} from '../support/guest-booking-fixtures.js';
import { createTestApp } from '../support/test-app.js';

const app = await createTestApp();

describe('opening a link', () => {
  it('opens a deposit link for paymentChoice card_link', async () => {
    const booking = await createLinkBooking(app);

    expect(await booking.listPayments()).toMatchObject([
      { method: 'card_link', status: 'open', purpose: 'deposit', amount: 12_500 },
    ]);
  });

  it.each([
    [5000, { purpose: 'deposit', amount: 7500 }],
    [12_500, { purpose: 'balance', amount: 37_500 }],
  ])('asks a guest who paid %i for %o', async (cashAmount, expectedLink) => {
    const booking = await createQuickBooking(app, { paymentChoice: 'cash', cashAmount });

    expect((await booking.postAction('payment-link')).body).toMatchObject(expectedLink);
  });

  it('returns 409 for a booking that is paid in full', async () => {
    const booking = await createQuickBooking(app, { paymentChoice: 'cash', cashAmount: 50_000 });

    expect((await booking.postAction('payment-link')).status).toBe(409);
  });

  it('opens no link for a trip with totalPrice 0', async () => {
    const owner = await createOwnerFixture(app);
    const trip = await createTripFixture(owner, { basePrice: 0 });

    const { id } = await createBookingFixture(owner, trip, { paymentChoice: 'card_link' });

    expect((await getBooking(owner, id)).payments).toEqual([]);
  });

  it('sends no email for delivery manual', async () => {
    const booking = await createQuickBooking(app);

    await booking.postAction('payment-link', { delivery: 'manual' }).expect(201);

    expect(await booking.listSubjects()).toEqual(['Booking confirmed']);
  });

  it.each([
    ['guide', 'assignedUserId', 201],
    ['guide', 'mateUserId', 403],
    ['mate', 'mateUserId', 403],
  ] as const)('answers a %s assigned as %s with %i', async (role, field, expectedStatus) => {
    const booking = await createQuickBooking(app);
    const member = await createMemberFixture(app, booking.owner, role);
    await booking.updateBooking({ [field]: member.userId });

    const response = await member.api.post(`/bookings/${booking.id}/payment-link`);

    expect(response.status).toBe(expectedStatus);
  });
});

describe('a public booking', () => {
  it.each([
    [true, ['open 12500']],
    [false, []],
  ])('with instantBook %s starts with the payments %j', async (instantBook, expectedStates) => {
    const booking = await createPublicBooking(app, { instantBook });

    expect(await booking.listPaymentStates()).toEqual(expectedStates);
  });

  it('gets a deposit link when the guide confirms it', async () => {
    const booking = await createPublicBooking(app);

    await booking.postAction('confirm');

    expect(await booking.listPaymentStates()).toEqual(['open 12500']);
  });

  it('keeps a link that was sent before the guide confirmed it', async () => {
    const booking = await createPublicBooking(app);
    await booking.postAction('payment-link');

    await booking.postAction('confirm').expect(200);

    expect(await booking.listPaymentStates()).toEqual(['open 12500']);
  });
});

describe('an open link', () => {
  it('stays the only one under simultaneous resends', async () => {
    const booking = await createLinkBooking(app);

    await Promise.all([booking.postAction('payment-link'), booking.postAction('payment-link')]);

    expect(await booking.listPaymentStates()).toEqual([
      'expired 12500',
      'expired 12500',
      'open 12500',
    ]);
  });

  it('expires when cash is recorded', async () => {
    const booking = await createLinkBooking(app);

    await booking.recordCash(5000);

    expect(await booking.listPaymentStates()).toEqual(['expired 12500', 'paid 5000']);
  });

  it('expires when the booking is cancelled', async () => {
    const booking = await createLinkBooking(app);

    await booking.postAction('cancel');

    expect(await booking.listPaymentStates()).toEqual(['expired 12500']);
  });

  it.each([
    [{ partySize: 3 }, 'expired 12500'],
    [{ localStart: '2099-06-11T08:00' }, 'open 12500'],
  ])('after the edit %o is %s', async (changes, expectedState) => {
    const booking = await createLinkBooking(app);

    await booking.updateBooking(changes);

    expect(await booking.listPaymentStates()).toEqual([expectedState]);
  });
});

describe('a refund', () => {
  async function createPaidBooking() {
    const booking = await createQuickBooking(app);
    const { body: payment } = await booking.recordCash(12_500);
    return { booking, refundPath: `/bookings/${booking.id}/payments/${payment.id}/refund` };
  }

  it('lowers amountPaid once, however often it is requested', async () => {
    const { booking, refundPath } = await createPaidBooking();
    await booking.recordCash(20_000);

    await Promise.all([booking.owner.api.post(refundPath), booking.owner.api.post(refundPath)]);

    expect(await booking.getDetail()).toMatchObject({
      amountPaid: 20_000,
      payments: [{ status: 'refunded' }, { status: 'paid' }],
    });
  });

  it('returns 409 for an unpaid link', async () => {
    const booking = await createLinkBooking(app);
    const [link] = await booking.listPayments();

    expect((await booking.postAction(`payments/${link?.id}/refund`)).status).toBe(409);
  });

  it('returns 403 for a guide', async () => {
    const { booking, refundPath } = await createPaidBooking();
    const guide = await createMemberFixture(app, booking.owner, 'guide');

    expect((await guide.api.post(refundPath)).status).toBe(403);
  });

  it('returns 404 for the owner of another business', async () => {
    const { refundPath } = await createPaidBooking();
    const otherOwner = await createOwnerFixture(app);

    expect((await otherOwner.api.post(refundPath)).status).toBe(404);
  });
});
