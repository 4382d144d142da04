import type { Block, Booking, BusyTime, Schemas } from '@/types/models';
import { areOverlapping, getDayRange, type LocalRange } from './localTime';

interface ScheduleItemBase extends LocalRange {
  id: string;
  title: string;
  /** The people whose time the item takes. */
  occupiedUserIds: string[] | 'everyone';
}

type BookingItem = ScheduleItemBase & {
  kind: 'booking';
  booking: Booking;
  occupiedUserIds: string[];
};

/** A booking, block or busy time, in the one shape that calendar views and overlap checks use. */
export type ScheduleItem =
  | BookingItem
  | (ScheduleItemBase & { kind: 'block'; block: Block })
  | (ScheduleItemBase & { kind: 'busy'; busyTime: BusyTime });

interface ScheduleConflict {
  bookingItem: BookingItem;
  otherItem: ScheduleItem;
}

export function listAssigneeIds({
  assignedUserId,
  mateUserId,
}: Pick<Booking, 'assignedUserId' | 'mateUserId'>): string[] {
  return mateUserId ? [assignedUserId, mateUserId] : [assignedUserId];
}

function toBookingItem(booking: Booking): BookingItem {
  const { id, localStart, localEnd, status } = booking;
  const occupiedUserIds =
    status === 'pending' || status === 'confirmed' ? listAssigneeIds(booking) : [];
  return {
    kind: 'booking',
    id,
    localStart,
    localEnd,
    title: booking.guestName,
    occupiedUserIds,
    booking,
  };
}

function toBlockItem(block: Block): ScheduleItem {
  const { id, localStart, localEnd, userId } = block;
  const occupiedUserIds = userId ? [userId] : 'everyone';
  return {
    kind: 'block',
    id,
    localStart,
    localEnd,
    title: block.reason ?? 'Blocked',
    occupiedUserIds,
    block,
  };
}

function toBusyItem(busyTime: BusyTime): ScheduleItem {
  const { id, localStart, localEnd, userId } = busyTime;
  return {
    kind: 'busy',
    id,
    localStart,
    localEnd,
    title: busyTime.sourceName ?? 'Busy',
    occupiedUserIds: [userId],
    busyTime,
  };
}

/** Merges calendar months, earliest first. An item that spans two months appears once. */
export function listScheduleItems(
  calendars: Pick<Schemas['CalendarDto'], 'bookings' | 'blocks' | 'busyTimes'>[],
): ScheduleItem[] {
  const items = calendars.flatMap(({ bookings, blocks, busyTimes }) => [
    ...bookings.map(toBookingItem),
    ...blocks.map(toBlockItem),
    ...busyTimes.map(toBusyItem),
  ]);
  const uniqueItems = [...new Map(items.map((item) => [item.id, item])).values()];
  return uniqueItems.sort(
    (first, second) => Date.parse(`${first.localStart}Z`) - Date.parse(`${second.localStart}Z`),
  );
}

export function listItemsOnDate(items: ScheduleItem[], date: string): ScheduleItem[] {
  const day = getDayRange(date);
  return items.filter((item) => areOverlapping(item, day));
}

/** Lists the items that take the time of any of `userIds`. */
export function listOccupyingItems(items: ScheduleItem[], userIds: string[]): ScheduleItem[] {
  return items.filter(({ occupiedUserIds }) =>
    userIds.some((userId) => occupiedUserIds === 'everyone' || occupiedUserIds.includes(userId)),
  );
}

/** Keeps what belongs on the schedule of `userId`, or everything without one. */
export function filterItemsByMember(items: ScheduleItem[], userId?: string): ScheduleItem[] {
  if (!userId) return items;
  // A finished booking occupies no one, but it is still on its assignees' schedules.
  return items.filter((item) =>
    item.kind === 'booking'
      ? listAssigneeIds(item.booking).includes(userId)
      : listOccupyingItems([item], [userId]).length > 0,
  );
}

/** A busy time with exactly a booking's range is that booking, listed on another calendar. */
function isCopyOfBooking(item: ScheduleItem, bookingItem: BookingItem): boolean {
  const isSameRange =
    item.localStart === bookingItem.localStart && item.localEnd === bookingItem.localEnd;
  return item.id === bookingItem.id || (item.kind === 'busy' && isSameRange);
}

export function listConflicts(items: ScheduleItem[]): ScheduleConflict[] {
  return items
    .filter((item) => item.kind === 'booking')
    .flatMap((bookingItem) => {
      const overlappingItems = items.filter(
        (item) => areOverlapping(item, bookingItem) && !isCopyOfBooking(item, bookingItem),
      );
      return listOccupyingItems(overlappingItems, bookingItem.occupiedUserIds).map((otherItem) => ({
        bookingItem,
        otherItem,
      }));
    });
}

export function listConflictingIds(items: ScheduleItem[]): Set<string> {
  return new Set(
    listConflicts(items).flatMap(({ bookingItem, otherItem }) => [bookingItem.id, otherItem.id]),
  );
}
