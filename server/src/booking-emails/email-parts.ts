import type { GuestBooking, GuestPayment } from '../bookings/guest-view/guest-booking.js';
import { listAmountRows } from '../bookings/guest-view/list-amount-rows.js';
import { listTripDetails } from '../bookings/guest-view/list-trip-details.js';
import { formatDate } from '../common/format/format-time.js';
import type { EmailContent, EmailDetail } from '../mail/layout/email-content.js';

export type EmailBody = Omit<EmailContent, 'senderName' | 'footnote'>;

/** `Half-Day Inshore on Fri, Mar 12` */
export function describeTrip(booking: GuestBooking): string {
  return `${booking.tripTitle} on ${formatDate(booking.localStart)}`;
}

export function listBookingDetails(booking: GuestBooking): EmailDetail[] {
  return [...listTripDetails(booking), ...listAmountRows(booking)];
}

export function getPayment(booking: GuestBooking, paymentId: string): GuestPayment {
  const payment = booking.payments.find(({ id }) => id === paymentId);
  if (!payment) throw new Error(`Booking ${booking.id} has no payment ${paymentId}`);
  return payment;
}
