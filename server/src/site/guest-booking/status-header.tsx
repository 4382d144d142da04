import type { VNode } from 'preact';
import { REQUEST_LIFETIME_HOURS } from '../../bookings/booking-record.js';
import { findOpenLink, isUnansweredRequest } from '../../bookings/guest-view/guest-booking.js';
import { Icon } from '../components/icon.js';
import { isPaymentProcessing, type PaymentProps } from './checkout-state.js';
import { STATUS_STYLES } from './status-styles.js';

function describeStatus({ booking, checkout }: PaymentProps): [heading: string, message: string] {
  const { guestName, business } = booking;
  if (isUnansweredRequest(booking)) {
    return [
      'Request received',
      `Thanks, ${guestName}. ${business.name} is holding this time and will answer within ${REQUEST_LIFETIME_HOURS} hours.`,
    ];
  }
  switch (booking.status) {
    case 'pending':
      return [
        findOpenLink(booking) && !isPaymentProcessing({ booking, checkout })
          ? 'Pay to confirm'
          : 'Your time is held',
        `${business.name} is holding this time for ${guestName}.`,
      ];
    case 'confirmed':
      return ['You’re booked', `See you on the water, ${guestName}.`];
    case 'completed':
      return ['Thanks for coming', `We hope to see you again, ${guestName}.`];
    case 'cancelled':
      return ['This booking is canceled', `The time is no longer held for ${guestName}.`];
    case 'no_show':
      return ['We missed you', `Contact ${business.name} to find another date.`];
  }
}

export function StatusHeader({ booking, checkout }: PaymentProps): VNode {
  const { tone, icon } = STATUS_STYLES[booking.status];
  const [heading, message] = describeStatus({ booking, checkout });
  return (
    <div class="guest-booking-status">
      <span class={`icon-well tone-${tone}`}>
        <Icon icon={icon} />
      </span>
      <div class="stack tight">
        <h1>{heading}</h1>
        <p class="muted">{message}</p>
      </div>
    </div>
  );
}
