import { buildBooking } from '@test/fixtures';
import { selectTodayBookings } from './selectTodayBookings';

it.each([
  [
    ['alex', 'kim'],
    ['alex', 'kim'],
  ],
  [
    ['alex', 'kim', 'lou', 'sam'],
    ['alex', 'kim', 'sam'],
  ],
  [
    ['alex', 'sam', 'sam', 'sam', 'sam'],
    ['sam', 'sam', 'sam', 'sam'],
  ],
])('reduces the bookings of %j to %j for sam', (guideIds, expectedGuideIds) => {
  const bookings = guideIds.map((assignedUserId) => buildBooking({ assignedUserId }));

  const selectedBookings = selectTodayBookings(bookings, 'sam');

  expect(selectedBookings.map((booking) => booking.assignedUserId)).toEqual(expectedGuideIds);
});
