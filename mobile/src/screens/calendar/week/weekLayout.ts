import { areOverlapping, countMinutes, getDatePart, type LocalRange } from '@/utils/localTime';
import { listItemsOnDate, type ScheduleItem } from '@/utils/scheduleItems';

export const HOUR_HEIGHT = 34;

const DEFAULT_HOURS = { startHour: 6, endHour: 19 };
const MIN_ITEM_HEIGHT = 22;
const OVERLAP_INDENT = 7;
const MAX_INDENT = 21;

export interface HourRange {
  startHour: number;
  endHour: number;
}

export interface PositionedItem {
  item: ScheduleItem;
  top: number;
  height: number;
  /** Zero unless the item is drawn over an earlier one. */
  left: number | `${number}%`;
}

/** Returns the hours from the start of `date`: negative before that date, above 24 after it. */
function getHourOffset(date: string, localTime: string): number {
  return countMinutes({ localStart: `${date}T00:00`, localEnd: localTime }) / 60;
}

/** Widens the daytime hours until every start and end within `dates`, except midnight, shows. */
export function calculateVisibleHours(items: ScheduleItem[], dates: string[]): HourRange {
  const convertToHours = (localTimes: string[]): number[] =>
    localTimes
      .filter((time) => dates.includes(getDatePart(time)))
      .map((time) => getHourOffset(getDatePart(time), time))
      .filter((hour) => hour > 0);
  const startHours = convertToHours(items.map((item) => item.localStart)).map(Math.floor);
  const endHours = convertToHours(items.map((item) => item.localEnd)).map(Math.ceil);
  return {
    startHour: Math.min(
      DEFAULT_HOURS.startHour,
      ...startHours,
      ...endHours.map((hour) => hour - 1),
    ),
    endHour: Math.max(DEFAULT_HOURS.endHour, ...endHours, ...startHours.map((hour) => hour + 1)),
  };
}

/** Returns the vertical extent of `range` in the column of `date`, clipped to the visible hours. */
export function measureRange(
  range: LocalRange,
  date: string,
  hours: HourRange,
): { top: number; height: number } {
  const startHour = Math.max(getHourOffset(date, range.localStart), hours.startHour);
  const endHour = Math.min(getHourOffset(date, range.localEnd), hours.endHour);
  return {
    top: (startHour - hours.startHour) * HOUR_HEIGHT,
    height: Math.max(0, endHour - startHour) * HOUR_HEIGHT,
  };
}

/** Indents an item over earlier ones, or shares the width if it would hide their labels. */
function calculateLeft(top: number, overlappedTops: number[]): PositionedItem['left'] {
  const labelCount = overlappedTops.filter((otherTop) => top - otherTop < MIN_ITEM_HEIGHT).length;
  if (labelCount > 0) return `${Math.round((100 * labelCount) / (labelCount + 1))}%`;
  return Math.min(overlappedTops.length * OVERLAP_INDENT, MAX_INDENT);
}

/** `items` are sorted earliest first. */
export function positionItems(
  items: ScheduleItem[],
  date: string,
  hours: HourRange,
): PositionedItem[] {
  return listItemsOnDate(items, date).map((item, index, dayItems) => {
    const { top, height } = measureRange(item, date, hours);
    const overlappedTops = dayItems
      .slice(0, index)
      .filter((earlier) => areOverlapping(earlier, item))
      .map((earlier) => measureRange(earlier, date, hours).top);
    const left = calculateLeft(top, overlappedTops);
    return { item, top, left, height: Math.max(height, MIN_ITEM_HEIGHT) };
  });
}

export function listHours({ startHour, endHour }: HourRange): number[] {
  return Array.from({ length: endHour - startHour }, (_, index) => startHour + index);
}
