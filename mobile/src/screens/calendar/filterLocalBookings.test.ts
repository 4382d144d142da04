import type { BookingFilter } from '@/services/bookingService';
import { buildBooking } from '@test/fixtures';
import { filterLocalBookings } from './filterLocalBookings';

it.each<[BookingFilter, number]>([
  [{ status: 'upcoming' }, 1],
  [{ status: 'pending' }, 0],
  [{ search: 'jose obrien' }, 1],
  [{ search: '2395550142' }, 1],
  [{ search: 'Lee' }, 0],
  [{ assigneeUserId: 'alex' }, 0],
])('lists a booking cached twice, filtered by %j, %i times', (filter, expectedCount) => {
  const booking = buildBooking({ guestName: 'José O’Brien', guestPhone: '(239) 555-0142' });

  const bookings = filterLocalBookings([booking, booking], filter, '2099-06-01T08:00');

  expect(bookings).toHaveLength(expectedCount);
});
