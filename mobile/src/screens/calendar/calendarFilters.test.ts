import { buildBooking, buildBusyTime } from '@test/fixtures';
import type { BookingFilter } from '@/services/bookingService';
import { listScheduleItems } from '@/utils/scheduleItems';
import { filterItemsByMember, filterLocalBookings } from './calendarFilters';

it.each([
  [undefined, ['booking', 'busy']],
  ['jo', ['booking']],
  ['alex', ['busy']],
])('filters a schedule by the member %s', (userId, expectedKinds) => {
  const bookings = [buildBooking({ mateUserId: 'jo', status: 'completed' })];
  const busyTimes = [buildBusyTime({ userId: 'alex' })];
  const items = listScheduleItems([{ bookings, blocks: [], busyTimes }]);

  expect(filterItemsByMember(items, userId).map((item) => item.kind)).toEqual(expectedKinds);
});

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
