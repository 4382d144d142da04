import { SyncError } from './sync-error.js';

const MAX_OCCURRENCE_COUNT = 20_000;

/** A half-open range of epoch milliseconds. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

export interface BusyPeriod extends TimeRange {
  externalId: string;
  allDay: boolean;
}

/** How the events of one source become busy periods. */
export interface ImportSettings {
  window: TimeRange;
  /** The IANA zone of all-day dates and floating times. */
  timeZone: string;
  ignoreFreeAllDay: boolean;
  /** Marks the user's own exported events, which other calendars echo back. */
  ownUidSuffix: string;
}

export interface EventTraits {
  uid: string;
  allDay: boolean;
  isFree: boolean;
  /** Cancelled by its organizer, or declined by the calendar's owner. */
  isCancelled: boolean;
}

export function isBlockingEvent(event: EventTraits, settings: ImportSettings): boolean {
  if (event.isCancelled || event.uid.includes(settings.ownUidSuffix)) return false;
  // Google marks all-day events free by default, which would leave a day off bookable.
  return !event.isFree || (event.allDay && !settings.ignoreFreeAllDay);
}

export function overlapsWindow({ startMs, endMs }: TimeRange, window: TimeRange): boolean {
  return startMs < endMs && startMs < window.endMs && endMs > window.startMs;
}

export function assertOccurrenceCount(occurrenceCount: number): void {
  if (occurrenceCount > MAX_OCCURRENCE_COUNT) throw new SyncError('TOO_MANY_OCCURRENCES');
}
