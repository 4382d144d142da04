import { addHours } from 'date-fns/addHours';
import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { BookingEmailsService } from '../../src/booking-emails/booking-emails.service.js';
import { RequestExpiryService } from '../../src/bookings/request-expiry.service.js';
import {
  type BookingDriver,
  createLinkBooking,
  createPublicBooking,
  createQuickBooking,
} from '../support/guest-booking-fixtures.js';
import { createTestApp } from '../support/test-app.js';

const app = await createTestApp();

describe('the reminder of a trip on 2099-06-10 in America/New_York', () => {
  function enqueueReminders(localTime: string) {
    return app.nestApp.get(BookingEmailsService).enqueueReminders(new Date(`${localTime}-04:00`));
  }

  async function countReminders(booking: BookingDriver) {
    return (await booking.listSubjects()).filter((subject) => subject === 'Reminder').length;
  }

  it.each([
    ['2099-06-08T23:59', 0],
    ['2099-06-09T08:59', 0],
    ['2099-06-09T09:00', 1],
    ['2099-06-09T23:59', 1],
  ])('at %s is sent %i times', async (localTime, expectedCount) => {
    const booking = await createQuickBooking(app);

    await enqueueReminders(localTime);

    expect(await countReminders(booking)).toBe(expectedCount);
  });

  it('is sent once by simultaneous runs', async () => {
    const booking = await createQuickBooking(app);

    await Promise.all([enqueueReminders('2099-06-09T09:00'), enqueueReminders('2099-06-09T09:15')]);

    expect(await countReminders(booking)).toBe(1);
  });

  it('is sent again after a reschedule', async () => {
    const booking = await createQuickBooking(app);
    await enqueueReminders('2099-06-09T09:00');
    await app.waitForJobs();
    await booking.updateBooking({ localStart: '2099-06-20T08:00' });

    await enqueueReminders('2099-06-19T09:00');

    expect(await countReminders(booking)).toBe(2);
  });

  it('is not sent for a pending booking', async () => {
    const booking = await createLinkBooking(app);

    await enqueueReminders('2099-06-09T09:00');

    expect(await countReminders(booking)).toBe(0);
  });

  it('has the meeting point, instructions and cancellation policy', async () => {
    const { owner, tripId, guestEmail } = await createQuickBooking(app);
    await owner.api.patch(`/trips/${tripId}`, {
      meetingPoint: 'Dock B',
      guestInstructions: 'A hat',
    });
    await owner.api.put('/payment-setup', { cancellationPolicy: 'Seven days' });

    await enqueueReminders('2099-06-09T09:00');

    expect((await app.mailSink.waitForEmail(guestEmail, /^Reminder/)).text).toContain(
      'Meeting point\nDock B\n\nBefore you come\nA hat\n\nCancellation policy\nSeven days',
    );
  });
});

describe('request expiry', () => {
  function expireRequests(hoursFromNow: number) {
    return app.nestApp.get(RequestExpiryService).expireRequests(addHours(new Date(), hoursFromNow));
  }

  it.each([
    [47, 'pending'],
    [49, 'cancelled'],
  ])('after %i hours leaves a request %s', async (hourCount, expectedStatus) => {
    const booking = await createPublicBooking(app);

    await expireRequests(hourCount);

    expect((await booking.getDetail()).status).toBe(expectedStatus);
  });

  it('cancels a recent request at its start', async () => {
    const booking = await createPublicBooking(app);
    await app.database.executeStatement(sql`
      UPDATE bookings SET start_at = now(), end_at = now() + interval '4 hours'
      WHERE id = ${booking.id}`);

    await expireRequests(1);

    expect((await booking.getDetail()).status).toBe('cancelled');
  });

  it('emails the guest and the guide once', async () => {
    const booking = await createPublicBooking(app);
    await app.waitForJobs();

    await Promise.all([expireRequests(49), expireRequests(49)]);

    expect(await booking.listSubjects()).toEqual(['Request expired', 'Request received']);
    expect(await booking.listSubjects(booking.owner.email)).toEqual([
      'New request',
      'Request expired',
    ]);
  });

  it.each([
    ['an open link', (booking: BookingDriver) => booking.postAction('payment-link')],
    ['a payment', (booking: BookingDriver) => booking.recordCash(100)],
  ])('keeps a request with %s', async (_name, answerRequest) => {
    const booking = await createPublicBooking(app);
    await answerRequest(booking);

    await expireRequests(49);

    expect((await booking.getDetail()).status).toBe('pending');
  });

  it('keeps a pending Quick Book whose link has expired', async () => {
    const booking = await createLinkBooking(app);
    await booking.updateBooking({ partySize: 3 });

    await expireRequests(49);

    expect((await booking.getDetail()).status).toBe('pending');
  });
});
