import type { Schemas } from '@/types/models';
import { formatCount } from './formatText';
import { formatDateRange, formatTime } from './formatTime';
import { getDatePart, type LocalRange, shiftTime } from './localTime';

export type MemberHours = Schemas['MemberHoursDto'];
export type TimeWindow = Schemas['TimeWindowDto'];

/** Undefined for a business without hours, in which no time counts as closed. */
export type OpenWindows = Schemas['OpenWindowDto'][] | undefined;

export const START_OF_DAY = '00:00';
export const END_OF_DAY = '24:00';

/** Returns 390 for `06:30`. */
export function convertTimeToMinutes(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function sortWindows<Window extends TimeWindow>(windows: Window[]): Window[] {
  return [...windows].sort((first, second) => first.start.localeCompare(second.start));
}

/** Returns the hours of `userId`, or the whole team's when that member has none of their own. */
export function selectOpenWindows(memberHours: MemberHours[], userId?: string): OpenWindows {
  if (memberHours.length === 0) return undefined;
  const ownHours = memberHours.filter((hours) => hours.userId === userId);
  return (ownHours.length > 0 ? ownHours : memberHours).flatMap((hours) => hours.windows);
}

/** Lists the windows of `date` in order. Overlapping windows of several members are merged. */
export function listWindowsOnDate(openWindows: OpenWindows, date: string): TimeWindow[] {
  const dateWindows = openWindows?.filter((window) => window.date === date) ?? [];
  const mergedWindows: TimeWindow[] = [];
  for (const { start, end } of sortWindows(dateWindows)) {
    const previous = mergedWindows.at(-1);
    if (!previous || start >= previous.end) mergedWindows.push({ start, end });
    else if (end > previous.end) previous.end = end;
  }
  return mergedWindows;
}

export function isDateClosed(openWindows: OpenWindows, date: string): boolean {
  return openWindows?.every((window) => window.date !== date) ?? false;
}

function toLocalRange(date: string, { start, end }: TimeWindow): LocalRange {
  return {
    localStart: shiftTime(date, convertTimeToMinutes(start)),
    localEnd: shiftTime(date, convertTimeToMinutes(end)),
  };
}

export function listClosedRanges(openWindows: OpenWindows, date: string): LocalRange[] {
  if (!openWindows) return [];
  const windows = listWindowsOnDate(openWindows, date);
  return [START_OF_DAY, ...windows.map((window) => window.end)]
    .map((start, index) => ({ start, end: windows[index]?.start ?? END_OF_DAY }))
    .filter(({ start, end }) => start < end)
    .map((gap) => toLocalRange(date, gap));
}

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
  const date = getDatePart(trip.localStart);
  const windows = listWindowsOnDate(openWindows, date);
  if (windows.length === 0) return 'You’re closed this day, but you can still book it.';
  const isInside = windows
    .map((window) => toLocalRange(date, window))
    .some(({ localStart, localEnd }) => localStart <= trip.localStart && trip.localEnd <= localEnd);
  if (isInside) return undefined;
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
