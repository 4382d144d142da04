import type { Schemas } from '@/types/models';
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

export function isInsideOneWindow(windows: TimeWindow[], range: LocalRange): boolean {
  return windows
    .map((window) => toLocalRange(getDatePart(range.localStart), window))
    .some(
      ({ localStart, localEnd }) => localStart <= range.localStart && range.localEnd <= localEnd,
    );
}
