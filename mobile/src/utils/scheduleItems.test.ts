import { buildBlock, buildBooking, buildBusyTime } from '@test/fixtures';
import { filterItemsByMember, listConflicts, listScheduleItems } from './scheduleItems';

const CALENDAR = { bookings: [buildBooking()], blocks: [], busyTimes: [] };
const SAME_RANGE = { localStart: '2099-06-10T08:00', localEnd: '2099-06-10T12:00' };

it('lists an item that is in two months once', () => {
  expect(listScheduleItems([CALENDAR, CALENDAR])).toHaveLength(1);
});

it.each([
  ['a block of the guide', { blocks: [buildBlock()] }, 1],
  ['a block of the whole business', { blocks: [buildBlock({ userId: null })] }, 1],
  ['a block of another member', { blocks: [buildBlock({ userId: 'alex' })] }, 0],
  [
    'a block of the mate',
    { bookings: [buildBooking({ mateUserId: 'jo' })], blocks: [buildBlock({ userId: 'jo' })] },
    1,
  ],
  [
    'a block on a completed booking',
    { bookings: [buildBooking({ status: 'completed' })], blocks: [buildBlock()] },
    0,
  ],
  ['a busy time', { busyTimes: [buildBusyTime()] }, 1],
  ['a busy time with the range of the booking', { busyTimes: [buildBusyTime(SAME_RANGE)] }, 0],
])('counts the conflicts of %s', (_description, overrides, expectedCount) => {
  expect(listConflicts(listScheduleItems([{ ...CALENDAR, ...overrides }]))).toHaveLength(
    expectedCount,
  );
});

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
