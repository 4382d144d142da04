import type { VNode } from 'preact';
import { isActiveBooking } from '../../bookings/booking-record.js';
import type { GuestBooking } from '../../bookings/guest-view/guest-booking.js';
import { ContactButtons } from '../components/contact-links.js';
import type { Guide } from '../guides/guide.js';

/**
 * The reply address is not shown: anyone can book with another guest's email, and could then write
 * in that guest's thread.
 */
export function ContactCard({ booking, guide }: { booking: GuestBooking; guide: Guide }): VNode {
  return (
    <section class="card card-body stack">
      <div class="stack tight">
        <h2 class="card-title">
          {isActiveBooking(booking) ? 'Need to change or cancel?' : 'Questions?'}
        </h2>
        <p class="caption">
          {booking.guestEmail
            ? `Reply to any email about this booking, and ${guide.name} gets your message.`
            : `Get in touch with ${booking.guideName} directly.`}
        </p>
      </div>
      <ContactButtons guide={guide} />
    </section>
  );
}
