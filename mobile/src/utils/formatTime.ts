import { format } from 'date-fns/format';
import { preventWrapping } from './formatText';
import {
  coversWholeDays,
  getDatePart,
  getMonthPart,
  type LocalRange,
  parseLocal,
  shiftDate,
} from './localTime';

/** Formats a local value with a date-fns `pattern`. The result stays on one line. */
export function formatLocal(value: string, pattern: string): string {
  return preventWrapping(format(parseLocal(value), pattern));
}

/** Appends the year to a date outside the current year. */
function formatWithYear(value: string, pattern: string): string {
  const isCurrentYear = value.startsWith(String(new Date().getFullYear()));
  return formatLocal(value, isCurrentYear ? pattern : `${pattern}, yyyy`);
}

/** `Mar 12` */
export function formatShortDate(value: string): string {
  return formatWithYear(value, 'MMM d');
}

/** `Fri, Mar 12` */
export function formatDate(value: string): string {
  return `${formatLocal(value, 'EEE')}, ${formatShortDate(value)}`;
}

/** `Friday, March 12` */
export function formatLongDate(value: string): string {
  return `${formatLocal(value, 'EEEE')}, ${formatLocal(value, 'MMMM d')}`;
}

/** `March 2027` */
export function formatMonth(value: string): string {
  return formatLocal(value, 'MMMM yyyy');
}

/** `7:00 AM`, from a time of day or a local date-time. */
export function formatTime(value: string): string {
  return formatLocal(`2000-01-01T${value.slice(-5)}`, 'h:mm a');
}

/** `7a` or `7:30a`, for a column or bar too narrow for `formatTime`. */
export function formatCompactTime(value: string): string {
  return formatLocal(`2000-01-01T${value.slice(-5)}`, 'h:mmaaaaa').replace(':00', '');
}

/** `Fri, Mar 12 · 7:00 AM` */
export function formatDateTime(localTime: string): string {
  return `${formatDate(localTime)} · ${formatTime(localTime)}`;
}

/** `7:00 – 11:00 AM`, or `7:00 AM – 3:00 PM` */
export function formatTimeRange({ localStart, localEnd }: LocalRange): string {
  const start = formatTime(localStart);
  const end = formatTime(localEnd);
  const isSamePeriod =
    getDatePart(localStart) === getDatePart(localEnd) && start.slice(-2) === end.slice(-2);
  return `${isSamePeriod ? start.slice(0, -3) : start} – ${end}`;
}

/** `Mar 7 – 13`, or `Mar 28 – Apr 3` */
export function formatDateRange(startDate: string, endDate: string): string {
  if (startDate === endDate) return formatDate(startDate);
  const isSameMonth = getMonthPart(startDate) === getMonthPart(endDate);
  return `${formatLocal(startDate, 'MMM d')} – ${formatWithYear(endDate, isSameMonth ? 'd' : 'MMM d')}`;
}

/** Describes a block or busy time, which can cover hours, a day or several days. */
export function formatSpan(range: LocalRange): string {
  const startDate = getDatePart(range.localStart);
  const endDate = getDatePart(range.localEnd);
  if (coversWholeDays(range)) {
    const lastDate = shiftDate(endDate, -1);
    return lastDate === startDate ? 'All day' : formatDateRange(startDate, lastDate);
  }
  if (startDate === endDate) return formatTimeRange(range);
  return [range.localStart, range.localEnd]
    .map((time) => `${formatLocal(time, 'MMM d')}, ${formatTime(time)}`)
    .join(' – ');
}
