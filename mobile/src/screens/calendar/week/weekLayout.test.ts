import { listScheduleItems } from '@/utils/scheduleItems';
import { buildBooking } from '@test/fixtures';
import { calculateVisibleHours, measureRange, positionItems } from './weekLayout';

it.each([
  ['2099-06-10T08:00', '2099-06-10T12:00', { startHour: 6, endHour: 19 }],
  ['2099-06-10T04:30', '2099-06-10T20:30', { startHour: 4, endHour: 21 }],
  ['2099-06-10T22:00', '2099-06-11T02:00', { startHour: 1, endHour: 23 }],
  ['2099-06-10T00:00', '2099-06-11T00:00', { startHour: 6, endHour: 19 }],
])('shows an item from %s to %s within the hours %o', (localStart, localEnd, expectedHours) => {
  const items = listScheduleItems([
    { bookings: [buildBooking({ localStart, localEnd })], blocks: [], busyTimes: [] },
  ]);

  expect(calculateVisibleHours(items, ['2099-06-10', '2099-06-11'])).toEqual(expectedHours);
});

it('clips a range of several days to the visible hours', () => {
  const range = { localStart: '2099-06-09T12:00', localEnd: '2099-06-12T12:00' };

  expect(measureRange(range, '2099-06-10', { startHour: 6, endHour: 16 })).toEqual({
    top: 0,
    height: 340,
  });
});

it.each([
  ['08:00', '50%'],
  ['10:00', 7],
  ['12:00', 0],
])('offsets a booking at %s by %s beside one from 08:00 to 12:00', (time, expectedLeft) => {
  const range = { localStart: `2099-06-10T${time}`, localEnd: '2099-06-10T14:00' };
  const bookings = [buildBooking(), buildBooking({ id: 'second', ...range })];
  const items = listScheduleItems([{ bookings, blocks: [], busyTimes: [] }]);

  const [, position] = positionItems(items, '2099-06-10', { startHour: 6, endHour: 19 });

  expect(position?.left).toBe(expectedLeft);
});
