import ICAL from 'ical.js';
import { expect, it } from 'vitest';
import {
  type BookingDriver,
  createLinkBooking,
  createQuickBooking,
} from '../support/guest-booking-fixtures.js';
import { createTestApp } from '../support/test-app.js';

const app = await createTestApp();

async function listAttachedEvents(booking: BookingDriver, subject: RegExp) {
  const { attachments } = await app.mailSink.waitForEmail(booking.guestEmail, subject);
  return attachments
    .flatMap(({ content }) => ICAL.Component.fromString(content.toString()).getAllSubcomponents())
    .map((event) => ({
      uid: event.getFirstPropertyValue('uid'),
      start: String(event.getFirstPropertyValue('dtstart')),
      status: event.getFirstPropertyValue('status'),
    }));
}

it('attaches the trip to a confirmation', async () => {
  const booking = await createQuickBooking(app);

  expect(await listAttachedEvents(booking, /^Booking confirmed/)).toEqual([
    { uid: booking.id, start: '2099-06-10T12:00:00Z', status: 'CONFIRMED' },
  ]);
});

it('attaches the same event with its new start to a reschedule', async () => {
  const booking = await createQuickBooking(app);

  await booking.updateBooking({ localStart: '2099-06-11T13:00' });

  expect(await listAttachedEvents(booking, /^Booking rescheduled/)).toEqual([
    { uid: booking.id, start: '2099-06-11T17:00:00Z', status: 'CONFIRMED' },
  ]);
});

it('attaches the cancelled event to the cancellation of a confirmed booking', async () => {
  const booking = await createQuickBooking(app);

  await booking.postAction('cancel');

  expect(await listAttachedEvents(booking, /^Booking canceled/)).toEqual([
    { uid: booking.id, start: '2099-06-10T12:00:00Z', status: 'CANCELLED' },
  ]);
});

it('attaches nothing to the cancellation of a pending booking', async () => {
  const booking = await createLinkBooking(app);

  await booking.postAction('cancel');

  expect(await listAttachedEvents(booking, /^Booking canceled/)).toEqual([]);
});
