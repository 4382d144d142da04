import { REQUEST_LIFETIME_HOURS } from '../bookings/booking-record.js';
import {
  describeLink,
  findOpenLink,
  getPayment,
  type GuestBooking,
  type GuestPayment,
} from '../bookings/guest-view/guest-booking.js';
import { listAmountRows } from '../bookings/guest-view/list-amount-rows.js';
import { formatMoney } from '../common/format/format-money.js';
import { formatFullDate, formatTime, formatWeekday } from '../common/format/format-time.js';
import type { EmailAction, EmailBody, EmailSection } from '../mail/layout/email-content.js';
import type { BookingEvent } from './booking-event.js';
import { buildTripCoverUrl, describeTrip, listTripDetails } from './email-parts.js';
import { hasCalendarFile } from './list-attachments.js';

interface EmailText {
  subjectPrefix: string;
  heading: string;
  message: string;
}

const METHOD_NAMES = { card_link: 'Card', cash: 'Cash', other: null };

/** The booking page is also the payment link, while one is open. */
function buildBookingAction(booking: GuestBooking): EmailAction {
  const link = findOpenLink(booking);
  const label = link ? `Pay the ${describeLink(booking, link)}` : 'View your booking';
  return { label, url: booking.url };
}

function buildPolicySection({ business }: GuestBooking): EmailSection {
  return { title: 'Cancellation policy', text: business.cancellationPolicy };
}

function buildSummary(booking: GuestBooking, text: EmailText): EmailBody {
  return {
    subject: `${text.subjectPrefix}: ${describeTrip(booking)}`,
    heading: text.heading,
    paragraphs: [`Hi ${booking.guestName},`, text.message],
    detailGroups: [listTripDetails(booking), listAmountRows(booking)],
    action: buildBookingAction(booking),
    sections: [buildPolicySection(booking)],
  };
}

/** Adds what a guest needs on the day, once the trip is confirmed. */
function buildItinerary(booking: GuestBooking, text: EmailText): EmailBody {
  const summary = buildSummary(booking, text);
  if (booking.status !== 'confirmed') return summary;
  const sections = [
    { title: 'Meeting point', text: booking.meetingPoint },
    { title: 'Before you come', text: booking.guestInstructions },
    buildPolicySection(booking),
  ];
  return { ...summary, coverUrl: buildTripCoverUrl(booking), sections };
}

function buildCancellation(booking: GuestBooking, text: EmailText): EmailBody {
  const { amountPaid, business } = booking;
  const paymentSection = {
    title: 'Your payment',
    text: `You’ve paid ${formatMoney(amountPaid, business)}. Reply to this email about a refund.`,
  };
  return {
    ...buildSummary(booking, text),
    detailGroups: [listTripDetails(booking)],
    action: { label: 'See open dates', url: `${booking.websiteUrl}#trips` },
    sections: amountPaid > 0 ? [paymentSection, buildPolicySection(booking)] : [],
  };
}

function buildPaymentLink(booking: GuestBooking, link: GuestPayment): EmailBody {
  const { business } = booking;
  const amountDue = describeLink(booking, link);
  const isPending = booking.status === 'pending';
  return buildSummary(booking, {
    subjectPrefix: `Payment link for your ${amountDue}`,
    heading: isPending ? 'Pay to confirm your trip' : `Your ${link.purpose} is due`,
    message: isPending
      ? `${business.name} is holding this time for you. Pay the ${amountDue} to confirm it.`
      : `Here is your link to pay ${business.name} the ${amountDue}.`,
  });
}

function buildReceipt(booking: GuestBooking, payment: GuestPayment): EmailBody {
  const amount = formatMoney(payment.amount, booking.business);
  const closing =
    booking.status === 'cancelled'
      ? 'The booking is canceled, so reply to this email about a refund.'
      : 'Thank you.';
  const summary = buildSummary(booking, {
    subjectPrefix: `Receipt for ${amount}`,
    heading: 'Payment received',
    message: `${booking.business.name} received your payment of ${amount}. ${closing}`,
  });
  const paymentDetails = [
    { label: 'Payment', value: amount },
    { label: 'Paid on', value: payment.paidDate && formatFullDate(payment.paidDate) },
    { label: 'Method', value: METHOD_NAMES[payment.method] },
  ];
  const detailGroups = [paymentDetails, listTripDetails(booking), listAmountRows(booking)];
  return { ...summary, detailGroups, sections: [] };
}

export function buildGuestEmail(booking: GuestBooking, event: BookingEvent): EmailBody {
  const businessName = booking.business.name;
  const calendarNote = hasCalendarFile(booking, event)
    ? ' The attached file updates your calendar.'
    : '';
  switch (event.type) {
    case 'requested':
      return buildSummary(booking, {
        subjectPrefix: 'Request received',
        heading: 'We got your request',
        message: `${businessName} is holding this time and will answer within ${REQUEST_LIFETIME_HOURS} hours. We’ll email you either way. There’s nothing to pay yet.`,
      });
    case 'booked':
    case 'confirmed':
      return buildItinerary(booking, {
        subjectPrefix: 'Booking confirmed',
        heading: 'You’re booked',
        message: `Your trip with ${businessName} is confirmed. The attached file adds it to your calendar.`,
      });
    case 'rescheduled':
      return buildItinerary(booking, {
        subjectPrefix: 'Booking rescheduled',
        heading: 'Your trip has changed',
        message: `${businessName} rescheduled your booking. The new details are below.${calendarNote}`,
      });
    case 'reminder_due':
      return buildItinerary(booking, {
        subjectPrefix: 'Reminder',
        heading: `See you on ${formatWeekday(booking.localStart)}`,
        message: `Your trip with ${booking.guideName} starts at ${formatTime(booking.localStart)}.`,
      });
    case 'cancelled':
      return buildCancellation(booking, {
        subjectPrefix: 'Booking canceled',
        heading: 'Your trip is canceled',
        message: `${businessName} canceled this booking.${calendarNote}`,
      });
    case 'declined':
      return buildCancellation(booking, {
        subjectPrefix: 'Request declined',
        heading: 'That time didn’t work out',
        message: `${businessName} can’t take this trip. Another date may be open.`,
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
