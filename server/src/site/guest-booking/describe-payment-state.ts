import { isActiveBooking } from '../../bookings/booking-record.js';
import {
  describeLink,
  findOpenLink,
  hasExpiredLink,
  isUnansweredRequest,
} from '../../bookings/guest-view/guest-booking.js';
import { formatMoney } from '../../common/format/format-money.js';
import type { Tone } from '../components/tone.js';
import { isPaymentProcessing, type PaymentProps } from './checkout-state.js';

interface PaymentState {
  label: string;
  tone: Tone;
  figure: string;
  message?: string;
}

export function describePaymentState({ booking, checkout }: PaymentProps): PaymentState {
  const { business, status, totalPrice, depositDue, amountPaid } = booking;
  const refundMessage = `Contact ${business.name} about a refund.`;
  if (status === 'cancelled') {
    const message = amountPaid > 0 ? refundMessage : 'No payment is needed for this booking.';
    return { label: 'Canceled', tone: 'neutral', figure: 'Nothing due', message };
  }
  if (totalPrice === 0 && amountPaid === 0) {
    return { label: 'Free', tone: 'success', figure: 'Nothing due' };
  }
  if (amountPaid >= totalPrice) {
    const message = amountPaid > totalPrice ? refundMessage : undefined;
    return { label: 'Paid', tone: 'success', figure: 'Paid in full', message };
  }
  const link = findOpenLink(booking);
  if (link) {
    const figure = describeLink(booking, link);
    return isPaymentProcessing({ booking, checkout })
      ? { label: 'Processing', tone: 'info', figure }
      : { label: 'Due now', tone: 'warning', figure };
  }
  const figure = `${formatMoney(totalPrice - amountPaid, business)} due`;
  if (hasExpiredLink(booking)) {
    const message = `Your payment link expired because the amount changed. Ask ${business.name} for a new one.`;
    return { label: 'Link expired', tone: 'danger', figure, message };
  }
  if (isUnansweredRequest(booking)) {
    const message = `There’s nothing to pay until ${business.name} answers.`;
    return { label: 'Not due yet', tone: 'neutral', figure: 'Nothing due now', message };
  }
  const message = isActiveBooking(booking)
    ? `${business.name} will collect it in person or send you a link.`
    : `Already paid? It shows here once ${business.name} marks it received.`;
  return amountPaid > 0 && amountPaid >= depositDue
    ? { label: 'Deposit paid', tone: 'success', figure, message }
    : { label: 'Due', tone: 'neutral', figure, message };
}
