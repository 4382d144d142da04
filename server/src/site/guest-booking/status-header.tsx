import { checkmark, close, fishOutline, hourglassOutline, removeOutline } from 'ionicons/icons';
import type { VNode } from 'preact';
import type { BookingStatus } from '../../bookings/dto/booking.dto.js';
import {
  findOpenLink,
  type GuestBooking,
  isUnansweredRequest,
} from '../../bookings/guest-view/guest-booking.js';
import { Icon } from '../components/icon.js';
import type { Tone } from '../components/tone.js';

export const STATUS_STYLES: Record<BookingStatus, { label: string; tone: Tone; icon: string }> = {
  pending: { label: 'Pending', tone: 'warning', icon: hourglassOutline },
  confirmed: { label: 'Confirmed', tone: 'success', icon: checkmark },
  completed: { label: 'Completed', tone: 'info', icon: fishOutline },
  cancelled: { label: 'Canceled', tone: 'danger', icon: close },
  no_show: { label: 'Missed', tone: 'neutral', icon: removeOutline },
};

function describeStatus(booking: GuestBooking): [heading: string, message: string] {
  const { guestName, business } = booking;
  if (isUnansweredRequest(booking)) {
    return [
      'Request received',
      `Thanks, ${guestName}. This time is held until ${business.name} answers.`,
    ];
  }
  switch (booking.status) {
    case 'pending':
      return [
        findOpenLink(booking) ? 'Pay to confirm' : 'Your time is held',
        `${business.name} is holding this trip for ${guestName}.`,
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

export function StatusHeader({ booking }: { booking: GuestBooking }): VNode {
  const { tone, icon } = STATUS_STYLES[booking.status];
  const [heading, message] = describeStatus(booking);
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
