import { addCrewSender, describeTrip, listTripDetails } from '../booking-emails/email-parts.js';
import type { GuestBooking } from '../bookings/guest-view/guest-booking.js';
import type { EmailContent } from '../mail/layout/email-content.js';

export function buildAssignedEmail(booking: GuestBooking, role: 'guide' | 'mate'): EmailContent {
  return addCrewSender(booking, {
    subject: `You’re assigned: ${describeTrip(booking)}`,
    heading: `You’re the ${role} on this trip`,
    paragraphs: ['It’s on your calendar in Skiffbook, with the guest’s details and any notes.'],
    detailGroups: [[...listTripDetails(booking), { label: 'Guest', value: booking.guestName }]],
    sections: [{ title: 'Meeting point', text: booking.meetingPoint }],
  });
}

export function buildUnassignedEmail(booking: GuestBooking): EmailContent {
  return addCrewSender(booking, {
    subject: `You’re no longer assigned: ${describeTrip(booking)}`,
    heading: 'You’re off this trip',
    paragraphs: ['The crew has changed, so you no longer need to be there.'],
    detailGroups: [listTripDetails(booking)],
  });
}
