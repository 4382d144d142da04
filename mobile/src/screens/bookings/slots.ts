import type { Trip } from '@/types/models';
import {
  areOverlapping,
  convertHourToTime,
  countMinutes,
  getDatePart,
  listDates,
  shiftDate,
  shiftTime,
} from '@/utils/localTime';
import { listOccupyingItems, type ScheduleItem } from '@/utils/scheduleItems';

/** What a start time must suit. These checks only advise; the server decides. */
export interface SlotCriteria {
  departureTimes: string[];
  durationMinutes: number;
  userIds: string[];
  /** The booking that is being moved. */
  excludedBookingId?: string;
}

/** How many days before and after a taken time the search for open times covers. */
export const SEARCH_RADIUS_DAYS = 14;

const ALTERNATIVE_COUNT = 3;
const HOURLY_TIMES = Array.from({ length: 11 }, (_, index) => convertHourToTime(6 + index));

export function getDurationMinutes({ durationHours }: Trip): number {
  return Math.round(durationHours * 60);
}

export function listSuggestedTimes({ departureTimes }: SlotCriteria): string[] {
  return departureTimes.length > 0 ? departureTimes : HOURLY_TIMES;
}

export function findBlockingItem(
  items: ScheduleItem[],
  criteria: SlotCriteria,
  localStart: string,
): ScheduleItem | undefined {
  const range = { localStart, localEnd: shiftTime(localStart, criteria.durationMinutes) };
  const overlappingItems = items.filter(
    (item) => item.id !== criteria.excludedBookingId && areOverlapping(item, range),
  );
  return listOccupyingItems(overlappingItems, criteria.userIds)[0];
}

/** Lists the free suggested starts closest to `takenStart`, earliest first. */
export function listNearestOpenStarts(
  items: ScheduleItem[],
  criteria: SlotCriteria,
  takenStart: string,
  localNow: string,
): string[] {
  const getDistance = (start: string): number =>
    Math.abs(countMinutes({ localStart: start, localEnd: takenStart }));
  const isBackdated = getDatePart(takenStart) < getDatePart(localNow);
  return listDates(shiftDate(takenStart, -SEARCH_RADIUS_DAYS), 2 * SEARCH_RADIUS_DAYS + 1)
    .flatMap((date) => listSuggestedTimes(criteria).map((time) => `${date}T${time}`))
    .filter((start) => start !== takenStart && (isBackdated || start > localNow))
    .filter((start) => !findBlockingItem(items, criteria, start))
    .map((start) => ({ start, distance: getDistance(start) }))
    .sort((first, second) => first.distance - second.distance)
    .slice(0, ALTERNATIVE_COUNT)
    .map(({ start }) => start)
    .sort();
}
