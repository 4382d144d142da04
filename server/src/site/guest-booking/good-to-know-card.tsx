import {
  bagHandleOutline,
  callOutline,
  locationOutline,
  shieldCheckmarkOutline,
} from 'ionicons/icons';
import type { VNode } from 'preact';
import { isActiveBooking } from '../../bookings/booking-record.js';
import type { GuestBooking } from '../../bookings/guest-view/guest-booking.js';
import { Fact } from '../components/fact.js';

export function GoodToKnowCard({ booking }: { booking: GuestBooking }): VNode | null {
  const isActive = isActiveBooking(booking);
  const facts = [
    { icon: locationOutline, label: 'Meeting point', text: isActive && booking.meetingPoint },
    {
      icon: bagHandleOutline,
      label: 'Before you come',
      text: isActive && booking.guestInstructions,
    },
    { icon: callOutline, label: 'We’ll reach you at', text: isActive && booking.guestPhone },
    {
      icon: shieldCheckmarkOutline,
      label: 'Cancellation policy',
      text: booking.status !== 'completed' && booking.business.cancellationPolicy,
    },
  ].filter((fact) => fact.text);
  if (facts.length === 0) return null;
  return (
    <section class="card card-body stack">
      <h2 class="card-title">Good to know</h2>
      {facts.map(({ icon, label, text }) => (
        <Fact icon={icon} label={label}>
          {text}
        </Fact>
      ))}
    </section>
  );
}
