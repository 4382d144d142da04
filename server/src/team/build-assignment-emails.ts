import type { GuestBooking } from '../bookings/guest-view/guest-booking.js';
import { listTripDetails } from '../bookings/guest-view/list-trip-details.js';
import { formatDate } from '../common/format/format-time.js';
import type { EmailContent } from '../mail/layout/email-content.js';

function buildFootnote({ business }: GuestBooking): string {
  return `You get this email because you’re on the ${business.name} team.`;
}

export function buildAssignedEmail(booking: GuestBooking, role: 'guide' | 'mate'): EmailContent {
  return {
    senderName: booking.business.name,
    subject: `You’re assigned: ${booking.tripTitle}, ${formatDate(booking.localStart)}`,
    heading: `You’re the ${role} on this trip`,
    paragraphs: ['It’s on your calendar in Skiffbook, with the guest’s details and any notes.'],
    details: [
      ...listTripDetails(booking),
      { label: 'Guest', value: booking.guestName },
      { label: 'Meeting point', value: booking.meetingPoint },
    ],
    footnote: buildFootnote(booking),
  };
}

export function buildUnassignedEmail(booking: GuestBooking): EmailContent {
  return {
    senderName: booking.business.name,
    subject: `You’re no longer assigned: ${booking.tripTitle}, ${formatDate(booking.localStart)}`,
    heading: 'You’re off this trip',
    paragraphs: ['The crew has changed, so you no longer need to be there.'],
    details: listTripDetails(booking),
    footnote: buildFootnote(booking),
  };
}
