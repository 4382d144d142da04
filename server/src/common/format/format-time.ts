import { utc } from '@date-fns/utc';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

export const NO_BREAK_SPACE = '\u00A0';

interface LocalRange {
  localStart: string;
  localEnd: string;
}

/** Parses a local date or date-time as UTC, so that the host's zone cannot shift it. */
export function parseLocal(value: string): Date {
  return parseISO(value, { in: utc });
}

/** The result has no-break spaces, so that a date or time stays on one line. */
function formatLocal(value: string, pattern: string): string {
  return format(parseLocal(value), pattern).replaceAll(' ', NO_BREAK_SPACE);
}

/** Appends the year to a date outside the current year. */
function formatWithYear(value: string, pattern: string): string {
  const isCurrentYear = value.startsWith(String(new Date().getUTCFullYear()));
  return formatLocal(value, isCurrentYear ? pattern : `${pattern}, yyyy`);
}

/** `Mar 12` */
export function formatShortDate(value: string): string {
  return formatWithYear(value, 'MMM d');
}

/** `Fri, Mar 12` */
export function formatDate(value: string): string {
  return formatWithYear(value, 'EEE, MMM d');
}

/** `Fri, Mar 12, 2027` in any year, for a record that its reader keeps. */
export function formatFullDate(value: string): string {
  return formatLocal(value, 'EEE, MMM d, yyyy');
}

/** `Friday, March 12` */
export function formatLongDate(value: string): string {
  return formatLocal(value, 'EEEE, MMMM d');
}

/** `Friday` */
export function formatWeekday(value: string): string {
  return formatLocal(value, 'EEEE');
}

/** `March` */
export function formatMonthName(value: string): string {
  return formatLocal(value, 'MMMM');
}

/** `7:00 AM` */
export function formatTime(localTime: string): string {
  return formatLocal(localTime, 'h:mm a');
}

/** `Fri, Mar 12 · 7:00 AM` */
export function formatDateTime(localTime: string): string {
  return `${formatDate(localTime)} · ${formatTime(localTime)}`;
}

/** `7:00 – 11:00 AM`, `7:00 AM – 3:00 PM` or `9:00 PM – 1:00 AM next day` */
export function formatTimeRange({ localStart, localEnd }: LocalRange): string {
  const start = formatTime(localStart);
  const end = formatTime(localEnd);
  if (localStart.slice(0, 10) !== localEnd.slice(0, 10))
    return `${start} – ${end} next${NO_BREAK_SPACE}day`;
  const isSamePeriod = start.slice(-2) === end.slice(-2);
  return `${isSamePeriod ? start.slice(0, -3) : start} – ${end}`;
}
