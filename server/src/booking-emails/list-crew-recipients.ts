import { listAssigneeIds } from '../bookings/booking-record.js';
import type { BookingChange } from '../bookings/booking-writer.js';
import type { BookingEvent, CrewEmailPayload } from './booking-event.js';

/** Lists the members to email about an event. Nobody is told what they did themselves. */
export function listCrewRecipients(
  { booking, previous, actorUserId, receivedPayment }: BookingChange,
  event: BookingEvent,
): CrewEmailPayload['userId'][] {
  if (receivedPayment?.method === 'card_link') {
    // The email about the payment also reports the confirmation.
    if (event.type !== 'paid') return [];
    return receivedPayment.isLate ? [null] : [booking.assignedUserId];
  }
  if (event.type === 'paid') return [];
  if (!previous) return booking.source === 'public_site' ? [booking.assignedUserId] : [];
  // A new assignee gets the assignment email instead.
  return listAssigneeIds(booking).filter(
    (userId) => userId !== actorUserId && listAssigneeIds(previous).includes(userId),
  );
}
