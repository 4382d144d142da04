import { REQUEST_LIFETIME_HOURS } from '../bookings/booking-record.js';
import {
  findOpenLink,
  type GuestBooking,
  type GuestPayment,
} from '../bookings/guest-view/guest-booking.js';
import { listAmountRows } from '../bookings/guest-view/list-amount-rows.js';
import { listTripDetails } from '../bookings/guest-view/list-trip-details.js';
import { formatMoney } from '../common/format/format-money.js';
import { formatLocal, formatTime } from '../common/format/format-time.js';
import type { BookingEvent } from './booking-event.js';
import { describeTrip, type EmailBody, getPayment, listBookingDetails } from './email-parts.js';

interface EmailText {
  subjectPrefix: string;
  heading: string;
  message: string;
}

const METHOD_NAMES = { card_link: 'Card', cash: 'Cash', other: null };

/** An email about a trip that goes ahead. Its button is the payment link, if one is open. */
function buildTripEmail(booking: GuestBooking, text: EmailText): EmailBody {
  const link = findOpenLink(booking);
  const actionLabel = link
    ? `Pay the ${formatMoney(link.amount, booking.business)} ${link.purpose}`
    : 'View your booking';
  return {
    subject: `${text.subjectPrefix}: ${describeTrip(booking)}`,
    heading: text.heading,
    paragraphs: [`Hi ${booking.guestName},`, text.message],
    details: listBookingDetails(booking),
    action: { label: actionLabel, url: booking.url },
    sections: [
      { title: 'Meeting point', text: booking.meetingPoint },
      { title: 'Before you come', text: booking.guestInstructions },
      { title: 'Cancellation policy', text: booking.business.cancellationPolicy },
    ],
  };
}

function buildCancellation(booking: GuestBooking, text: EmailText): EmailBody {
  const { amountPaid, business } = booking;
  const refundSections = [
    {
      title: 'Your payment',
      text: `You have paid ${formatMoney(amountPaid, business)}. Reply to this email about a refund.`,
    },
    { title: 'Cancellation policy', text: business.cancellationPolicy },
  ];
  return {
    ...buildTripEmail(booking, text),
    details: listTripDetails(booking),
    sections: amountPaid > 0 ? refundSections : [],
  };
}

function buildPaymentLink(booking: GuestBooking, link: GuestPayment): EmailBody {
  const { business } = booking;
  const amountDue = `${formatMoney(link.amount, business)} ${link.purpose}`;
  const isPending = booking.status === 'pending';
  const email = buildTripEmail(booking, {
    subjectPrefix: `Payment link for your ${amountDue}`,
    heading: isPending ? 'Pay to confirm your trip' : `Your ${link.purpose} is due`,
    message: isPending
      ? `${business.name} is holding this time for you. Pay the ${amountDue} to confirm it.`
      : `Here is your link to pay ${business.name} the ${amountDue}.`,
  });
  return {
    ...email,
    sections: [{ title: 'Cancellation policy', text: business.cancellationPolicy }],
  };
}

function buildReceipt(booking: GuestBooking, payment: GuestPayment): EmailBody {
  const amount = formatMoney(payment.amount, booking.business);
  const cancellationNote =
    booking.status === 'cancelled'
      ? ' The booking is canceled, so reply to this email about a refund.'
      : ' Thank you.';
  const email = buildTripEmail(booking, {
    subjectPrefix: `Receipt for ${amount}`,
    heading: 'Payment received',
    message: `${booking.business.name} received your payment of ${amount}.${cancellationNote}`,
  });
  const details = [
    { label: 'Payment', value: amount },
    { label: 'Paid on', value: payment.paidDate && formatLocal(payment.paidDate, 'MMM d, yyyy') },
    { label: 'Method', value: METHOD_NAMES[payment.method] },
    { label: 'Trip', value: describeTrip(booking) },
    ...listAmountRows(booking),
  ];
  return { ...email, details, sections: [] };
}

export function buildGuestEmail(booking: GuestBooking, event: BookingEvent): EmailBody {
  const businessName = booking.business.name;
  switch (event.type) {
    case 'requested':
      return buildTripEmail(booking, {
        subjectPrefix: 'Request received',
        heading: 'We got your request',
        message: `${businessName} is holding this time and will answer within ${REQUEST_LIFETIME_HOURS} hours. We’ll email you either way.`,
      });
    case 'booked':
    case 'confirmed':
      return buildTripEmail(booking, {
        subjectPrefix: 'Booking confirmed',
        heading: 'You’re booked',
        message: `Your trip with ${businessName} is confirmed. The attached file adds it to your calendar.`,
      });
    case 'rescheduled':
      return buildTripEmail(booking, {
        subjectPrefix: 'Booking rescheduled',
        heading: 'Your trip has changed',
        message: `${businessName} rescheduled your booking. Here are the new details.`,
      });
    case 'reminder_due':
      return buildTripEmail(booking, {
        subjectPrefix: 'Reminder',
        heading: `See you on ${formatLocal(booking.localStart, 'EEEE')}`,
        message: `Your trip with ${booking.guideName} starts at ${formatTime(booking.localStart)}.`,
      });
    case 'cancelled':
      return buildCancellation(booking, {
        subjectPrefix: 'Booking canceled',
        heading: 'Your trip is canceled',
        message: `${businessName} canceled this booking.`,
      });
    case 'declined':
      return buildCancellation(booking, {
        subjectPrefix: 'Request canceled',
        heading: 'That time didn’t work out',
        message: `${businessName} can’t take this trip, so your request is canceled. Another date may be open.`,
      });
    case 'expired':
      return buildCancellation(booking, {
        subjectPrefix: 'Request expired',
        heading: 'Your request has expired',
        message: `${businessName} couldn’t answer in time, so your request is canceled. You’re welcome to ask again.`,
      });
    case 'link_opened':
      return buildPaymentLink(booking, getPayment(booking, event.paymentId));
    case 'paid':
      return buildReceipt(booking, getPayment(booking, event.paymentId));
  }
}
