import {
  buildCalendarFile,
  CALENDAR_CONTENT_TYPE,
  CALENDAR_FILE_NAME,
} from '../bookings/guest-view/build-calendar-file.js';
import type { GuestBooking } from '../bookings/guest-view/guest-booking.js';
import type { EmailAttachment } from '../mail/email.js';
import type { BookingEvent } from './booking-event.js';

/** The confirmation adds the trip to the guest's calendar, and each later change updates it. */
export function hasCalendarFile(booking: GuestBooking, event: BookingEvent): boolean {
  if (event.type === 'cancelled') return event.wasConfirmed;
  return (
    booking.status === 'confirmed' && ['booked', 'confirmed', 'rescheduled'].includes(event.type)
  );
}

export function listAttachments(booking: GuestBooking, event: BookingEvent): EmailAttachment[] {
  if (!hasCalendarFile(booking, event)) return [];
  const content = buildCalendarFile(booking);
  return [{ filename: CALENDAR_FILE_NAME, contentType: CALENDAR_CONTENT_TYPE, content }];
}
