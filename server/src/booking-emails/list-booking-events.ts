import { type BookingChange, hasEnteredStatus } from '../bookings/booking-writer.js';
import type { BookingEvent } from './booking-event.js';

const SCHEDULE_FIELDS = ['start', 'end', 'tripId'] as const;

function findLifecycleEvent(change: BookingChange): BookingEvent | undefined {
  const { booking, previous } = change;
  const isPublic = booking.source === 'public_site';
  if (!previous) {
    if (booking.status === 'confirmed') return { type: 'booked' };
    // A pending Quick Book is announced by its payment link.
    return isPublic ? { type: 'requested' } : undefined;
  }
  if (hasEnteredStatus(change, 'confirmed')) return { type: 'confirmed' };
  if (change.isExpiry) return { type: 'expired' };
  if (hasEnteredStatus(change, 'cancelled')) {
    const wasConfirmed = previous.status === 'confirmed';
    return isPublic && !wasConfirmed ? { type: 'declined' } : { type: 'cancelled', wasConfirmed };
  }
  const isRescheduled = SCHEDULE_FIELDS.some((field) => booking[field] !== previous[field]);
  return isRescheduled ? { type: 'rescheduled', start: booking.start } : undefined;
}

/** Lists what a write means to the people on a booking. Most edits mean nothing to them. */
export function listBookingEvents(change: BookingChange): BookingEvent[] {
  const lifecycleEvent = findLifecycleEvent(change);
  const events = lifecycleEvent ? [lifecycleEvent] : [];
  if (change.receivedPayment) events.push({ type: 'paid', paymentId: change.receivedPayment.id });
  return events;
}
