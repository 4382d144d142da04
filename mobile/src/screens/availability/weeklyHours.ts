import type { AvailabilityRule } from '@/services/availabilityService';
import { formatLocal } from '@/utils/formatTime';
import { shiftDate } from '@/utils/localTime';
import { sortWindows, type TimeWindow } from '@/utils/openHours';

export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
export const TYPICAL_WINDOW: TimeWindow = { start: '06:00', end: '18:00' };
export const TYPICAL_WEEK = replaceWindows([], [1, 2, 3, 4, 5, 6], [TYPICAL_WINDOW]);

const REFERENCE_SUNDAY = '2023-01-01';

/** `Monday`, or another date-fns `pattern` of it. */
export function formatWeekday(weekday: number, pattern: string = 'EEEE'): string {
  return formatLocal(shiftDate(REFERENCE_SUNDAY, weekday), pattern);
}

export function listWeekdayWindows(rules: AvailabilityRule[], weekday: number): TimeWindow[] {
  const weekdayRules = rules.filter((rule) => rule.weekday === weekday);
  return sortWindows(weekdayRules.map(({ start, end }) => ({ start, end })));
}

export function listOpenWeekdays(rules: AvailabilityRule[]): number[] {
  return WEEKDAYS.filter((weekday) => rules.some((rule) => rule.weekday === weekday));
}

export function replaceWindows(
  rules: AvailabilityRule[],
  weekdays: number[],
  windows: TimeWindow[],
): AvailabilityRule[] {
  return [
    ...rules.filter((rule) => !weekdays.includes(rule.weekday)),
    ...weekdays.flatMap((weekday) => windows.map((window) => ({ weekday, ...window }))),
  ];
}

/** Suggests hours for a weekday that is being opened: those of the last open weekday before it. */
export function suggestWindows(rules: AvailabilityRule[], weekday: number): TimeWindow[] {
  const earlierDays = WEEKDAYS.map((dayOffset) =>
    listWeekdayWindows(rules, (weekday + 7 - dayOffset) % 7),
  );
  return earlierDays.find((windows) => windows.length > 0) ?? [TYPICAL_WINDOW];
}
