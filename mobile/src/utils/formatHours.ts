import type { Schemas } from '@/types/models';
import { formatCount } from './formatText';
import { formatDateRange, formatTime } from './formatTime';
import { getDatePart, type LocalRange } from './localTime';
import {
  END_OF_DAY,
  isInsideOneWindow,
  listWindowsOnDate,
  type OpenWindows,
  START_OF_DAY,
  type TimeWindow,
} from './openHours';

/** `6 AM – 12:30 PM` */
export function formatWindow({ start, end }: TimeWindow): string {
  if (start === START_OF_DAY && end === END_OF_DAY) return '24 hours';
  return [start, end].map((time) => formatTime(time).replace(':00', '')).join(' – ');
}

export function formatWindows(windows: TimeWindow[]): string {
  return windows.map(formatWindow).join(', ');
}

/** Returns a hint for a trip that does not fit inside one window. */
export function describeOutsideHours(
  openWindows: OpenWindows,
  trip: LocalRange,
): string | undefined {
  if (!openWindows) return undefined;
  const windows = listWindowsOnDate(openWindows, getDatePart(trip.localStart));
  if (windows.length === 0) return 'You’re closed this day, but you can still book it.';
  if (isInsideOneWindow(windows, trip)) return undefined;
  return `This runs outside your hours (${formatWindows(windows)}), but you can still book it.`;
}

/** `1 booking stays`, `2 bookings stay` */
export function describeKeptBookings(bookingCount: number): string {
  return `${formatCount(bookingCount, 'booking')} ${bookingCount === 1 ? 'stays' : 'stay'}`;
}

/** `Fri, Mar 12 closed. 2 bookings stay.` */
export function describeClosure(override: Schemas['DateOverrideDto']): string {
  const summary = `${formatDateRange(override.startDate, override.endDate)} closed`;
  if (override.bookingCount === 0) return summary;
  return `${summary}. ${describeKeptBookings(override.bookingCount)}.`;
}
