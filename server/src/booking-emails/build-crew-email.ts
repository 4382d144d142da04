import { REQUEST_LIFETIME_HOURS } from '../bookings/booking-record.js';
import {
  getPayment,
  type GuestBooking,
  type GuestPayment,
} from '../bookings/guest-view/guest-booking.js';
import { listAmountRows } from '../bookings/guest-view/list-amount-rows.js';
import { formatMoney } from '../common/format/format-money.js';
import type { EmailContent } from '../mail/layout/email-content.js';
import type { BookingEvent } from './booking-event.js';
import { addCrewSender, describeTrip, listTripDetails } from './email-parts.js';

interface CrewText {
  heading: string;
  message: string;
}

const CREW_TEXTS: Partial<Record<BookingEvent['type'], CrewText>> = {
  requested: {
    heading: 'New request',
    message: `A guest asked for this trip on your website. Confirm or decline it in the Skiffbook app. Without an answer it expires after ${REQUEST_LIFETIME_HOURS} hours, or when the trip starts.`,
  },
  booked: {
    heading: 'New booking',
    message: 'A guest booked this trip on your website. It’s confirmed and on your calendar.',
  },
  confirmed: { heading: 'Booking confirmed', message: 'One of your trips is now confirmed.' },
  rescheduled: {
    heading: 'Booking rescheduled',
    message: 'One of your trips has changed. The new details are below.',
  },
  declined: { heading: 'Request declined', message: 'This time is open on your calendar again.' },
  cancelled: { heading: 'Booking canceled', message: 'This time is open on your calendar again.' },
  expired: {
    heading: 'Request expired',
    message: 'This request wasn’t answered in time. We told the guest, and the time is open again.',
  },
};

function describePayment(booking: GuestBooking, payment: GuestPayment): CrewText {
  const amount = formatMoney(payment.amount, booking.business);
  if (payment.isLate) {
    const cause =
      booking.status === 'cancelled' ? 'for a canceled booking' : 'after the link had expired';
    return {
      heading: `Check a late payment of ${amount}`,
      message: `${booking.guestName} paid ${amount} by card ${cause}. If you refund it, mark it refunded in the Skiffbook app.`,
    };
  }
  const statusNote = booking.status === 'confirmed' ? ' The booking is confirmed.' : '';
  return {
    heading: `${amount} received`,
    message: `${booking.guestName} paid the ${payment.purpose} by card.${statusNote}`,
  };
}

export function buildCrewEmail(booking: GuestBooking, event: BookingEvent): EmailContent {
  const text =
    event.type === 'paid'
      ? describePayment(booking, getPayment(booking, event.paymentId))
      : CREW_TEXTS[event.type];
  if (!text) throw new Error(`Event type ${event.type} has no crew email`);
  const guestDetails = [
    { label: 'Guest', value: booking.guestName },
    { label: 'Phone', value: booking.guestPhone },
    { label: 'Email', value: booking.guestEmail },
  ];
  return addCrewSender(booking, {
    subject: `${text.heading}: ${booking.guestName}, ${describeTrip(booking)}`,
    heading: text.heading,
    paragraphs: [text.message],
    detailGroups: [listTripDetails(booking), guestDetails, listAmountRows(booking)],
  });
}
