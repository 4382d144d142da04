import type { Booking } from '@/types/models';
import { listAssigneeIds } from '@/utils/scheduleItems';

const MAX_BOOKING_COUNT = 3;

/** Keeps every booking that `userId` works, and the team's earliest up to MAX_BOOKING_COUNT. */
export function selectTodayBookings(bookings: Booking[], userId: string): Booking[] {
  const teamBookings = bookings.filter((booking) => !listAssigneeIds(booking).includes(userId));
  const ownCount = bookings.length - teamBookings.length;
  const hiddenBookings = teamBookings.slice(Math.max(MAX_BOOKING_COUNT - ownCount, 0));
  return bookings.filter((booking) => !hiddenBookings.includes(booking));
}
