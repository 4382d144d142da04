import type { BookingFilter } from '@/services/bookingService';
import type { Booking } from '@/types/models';
import { normalizeSearchText } from '@/utils/formatText';
import { listAssigneeIds } from '@/utils/scheduleItems';

function matchesStatus(booking: Booking, { status }: BookingFilter, localNow: string): boolean {
  if (status !== 'upcoming') return !status || booking.status === status;
  return ['pending', 'confirmed'].includes(booking.status) && booking.localEnd > localNow;
}

function matchesSearch(booking: Booking, { search = '' }: BookingFilter): boolean {
  const compactText = (text: string): string => normalizeSearchText(text).replace(/[ ()]/g, '');
  return [booking.guestName, booking.guestPhone, booking.guestEmail, booking.tripTitle].some(
    (text) => compactText(text ?? '').includes(compactText(search)),
  );
}

/** Applies the list's filter to bookings on the device, and returns each once, earliest first. */
export function filterLocalBookings(
  bookings: Booking[],
  filter: BookingFilter,
  localNow: string,
): Booking[] {
  const { assigneeUserId } = filter;
  return [...new Map(bookings.map((booking) => [booking.id, booking])).values()]
    .filter((booking) => matchesStatus(booking, filter, localNow) && matchesSearch(booking, filter))
    .filter((booking) => !assigneeUserId || listAssigneeIds(booking).includes(assigneeUserId))
    .sort((first, second) => first.localStart.localeCompare(second.localStart));
}
