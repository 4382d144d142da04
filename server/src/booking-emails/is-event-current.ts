import { isActiveBooking } from '../bookings/booking-record.js';
import { findOpenLink, type GuestBooking } from '../bookings/guest-view/guest-booking.js';
import type { BookingEvent } from './booking-event.js';

/**
 * Whether an email about `event` would still be true and useful. A job can run long after its
 * event, such as after an SMTP outage, and a booking can be entered after its trip.
 */
export function isEventCurrent(booking: GuestBooking, event: BookingEvent): boolean {
  const isUpcoming = Date.parse(booking.end) > Date.now();
  switch (event.type) {
    case 'requested':
      return booking.status === 'pending';
    case 'booked':
    case 'confirmed':
      return isUpcoming && booking.status === 'confirmed';
    case 'rescheduled':
    case 'reminder_due':
      return isUpcoming && isActiveBooking(booking) && booking.start === event.start;
    case 'cancelled':
      return isUpcoming;
    case 'link_opened':
      return findOpenLink(booking)?.id === event.paymentId;
    case 'declined':
    case 'expired':
    case 'paid':
      return true;
  }
}
