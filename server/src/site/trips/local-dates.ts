import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import type { DateRangeQueryDto } from '../../common/dto/date-range-query.dto.js';
import { parseLocal } from '../../common/format/format-time.js';

export function getDatePart(value: string): string {
  return value.slice(0, 10);
}

export function getMonthPart(value: string): string {
  return value.slice(0, 7);
}

/** Returns the month with which `text` starts, such as `2027-03`. */
export function parseMonth(text: string = ''): string | undefined {
  return /^\d{4}-(0[1-9]|1[0-2])/.exec(text)?.[0];
}

/** For ISO dates or months, whose text order is their chronological order. */
export function clampValue(value: string, minimum: string, maximum: string): string {
  if (value < minimum) return minimum;
  return value > maximum ? maximum : value;
}

export function shiftDate(date: string, dayCount: number): string {
  return getDatePart(addDays(parseLocal(date), dayCount).toISOString());
}

export function shiftMonth(month: string, monthCount: number): string {
  return getMonthPart(addMonths(parseLocal(month), monthCount).toISOString());
}

export function getMonthRange(month: string): DateRangeQueryDto {
  return { startDate: `${month}-01`, endDate: `${month}-${getDaysInMonth(parseLocal(month))}` };
}

/** Lists a month's dates, after one null for each weekday between Sunday and its first. */
export function listMonthCells(month: string): (string | null)[] {
  const firstDay = parseLocal(month);
  const dates = Array.from(
    { length: getDaysInMonth(firstDay) },
    (_, index) => `${month}-${String(index + 1).padStart(2, '0')}`,
  );
  return [...Array<null>(firstDay.getUTCDay()).fill(null), ...dates];
}

/** Returns the `count` times nearest to `target`, in chronological order. */
export function pickNearestTimes(localTimes: string[], target: string, count: number): string[] {
  const targetMs = parseLocal(target).getTime();
  return localTimes
    .map((time) => ({ time, distanceMs: Math.abs(parseLocal(time).getTime() - targetMs) }))
    .sort((first, second) => first.distanceMs - second.distanceMs)
    .slice(0, count)
    .map(({ time }) => time)
    .sort();
}
