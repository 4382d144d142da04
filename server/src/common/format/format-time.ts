import { utc } from '@date-fns/utc';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** Formats a local date or date-time. It is parsed as UTC, so that the host's zone cannot shift it. */
export function formatLocal(value: string, pattern: string): string {
  return format(parseISO(value, { in: utc }), pattern);
}

/** `Fri, Mar 12` */
export function formatDate(value: string): string {
  return formatLocal(value, 'EEE, MMM d');
}

/** `Friday, March 12, 2027` */
export function formatFullDate(value: string): string {
  return formatLocal(value, 'EEEE, MMMM d, yyyy');
}

/** `7:00 AM` */
export function formatTime(localTime: string): string {
  return formatLocal(localTime, 'h:mm a');
}
