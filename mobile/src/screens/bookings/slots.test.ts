import { buildBlock, buildBooking } from '@test/fixtures';
import { listScheduleItems } from '@/utils/scheduleItems';
import { findBlockingItem, listNearestOpenStarts } from './slots';

const CRITERIA = { departureTimes: ['07:00', '13:00'], durationMinutes: 240, userIds: ['sam'] };
const ITEMS = listScheduleItems([{ bookings: [buildBooking()], blocks: [], busyTimes: [] }]);

describe('findBlockingItem', () => {
  it.each([
    ['04:00', undefined],
    ['04:01', 'booking'],
    ['11:59', 'booking'],
    ['12:00', undefined],
  ])('finds for a four-hour trip at %s the item %s', (time, expectedId) => {
    expect(findBlockingItem(ITEMS, CRITERIA, `2099-06-10T${time}`)?.id).toBe(expectedId);
  });

  it('ignores the booking that is being moved', () => {
    const criteria = { ...CRITERIA, excludedBookingId: 'booking' };

    expect(findBlockingItem(ITEMS, criteria, '2099-06-10T09:00')).toBeUndefined();
  });

  it('ignores the booking of another guide', () => {
    const criteria = { ...CRITERIA, userIds: ['alex'] };

    expect(findBlockingItem(ITEMS, criteria, '2099-06-10T09:00')).toBeUndefined();
  });
});

describe('listNearestOpenStarts', () => {
  it('lists the three closest free departures in order', () => {
    expect(listNearestOpenStarts(ITEMS, CRITERIA, '2099-06-10T08:00', '2099-01-01T00:00')).toEqual([
      '2099-06-09T13:00',
      '2099-06-10T13:00',
      '2099-06-11T07:00',
    ]);
  });

  it('omits departures that have passed', () => {
    expect(listNearestOpenStarts(ITEMS, CRITERIA, '2099-06-10T08:00', '2099-06-10T06:00')).toEqual([
      '2099-06-10T13:00',
      '2099-06-11T07:00',
      '2099-06-11T13:00',
    ]);
  });

  it('lists nothing inside a long block', () => {
    const blocks = [buildBlock({ localStart: '2099-05-01T00:00', localEnd: '2099-08-01T00:00' })];
    const items = listScheduleItems([{ bookings: [], blocks, busyTimes: [] }]);

    expect(listNearestOpenStarts(items, CRITERIA, '2099-06-10T08:00', '2099-01-01T00:00')).toEqual(
      [],
    );
  });
});
