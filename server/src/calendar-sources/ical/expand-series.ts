import { millisecondsInDay } from 'date-fns/constants';
import {
  type BusyPeriod,
  type ImportSettings,
  isBlockingEvent,
  type TimeRange,
} from '../busy-period.js';
import { convertToLocal, getEndInstant, getInstant } from './feed-time.js';
import type { Series } from './group-series.js';
import { listOccurrences } from './list-occurrences.js';
import type { FeedEvent, Occurrence } from './read-events.js';

/** The occurrences from `localStartMs` on, which follow `event` and move by `shiftMs`. */
interface Segment {
  event: FeedEvent;
  localStartMs: number;
  shiftMs: number;
}

/** Splits a series at each override with RANGE=THISANDFUTURE. */
function listSegments(master: FeedEvent, overrides: FeedEvent[]): Segment[] {
  const { zone } = master.start;
  const laterSegments = overrides
    .flatMap((event) => {
      if (!event.overridesFuture || !event.recurrenceId) return [];
      const localStartMs = convertToLocal(event.recurrenceId, zone);
      return { event, localStartMs, shiftMs: convertToLocal(event.start, zone) - localStartMs };
    })
    .sort((first, second) => first.localStartMs - second.localStartMs);
  return [{ event: master, localStartMs: -Infinity, shiftMs: 0 }, ...laterSegments];
}

/** Returns the original local starts that can reach `window`. A day's margin covers any offset. */
function getLocalRange({ event, shiftMs }: Segment, window: TimeRange): TimeRange {
  const durationMs = event.duration.dayCount * millisecondsInDay + event.duration.exactMs;
  return {
    startMs: window.startMs - shiftMs - durationMs - millisecondsInDay,
    endMs: window.endMs - shiftMs + millisecondsInDay,
  };
}

function buildPeriod(event: FeedEvent, { start, duration }: Occurrence): BusyPeriod {
  return {
    externalId: event.uid,
    allDay: event.allDay,
    startMs: getInstant(start),
    endMs: getEndInstant(start, duration ?? event.duration),
  };
}

function* expandMaster(
  master: FeedEvent,
  overrides: FeedEvent[],
  settings: ImportSettings,
): Generator<BusyPeriod> {
  const overriddenStarts = overrides.flatMap((event) => event.recurrenceId ?? []);
  const segments = listSegments(master, overrides);
  for (const [index, segment] of segments.entries()) {
    if (!isBlockingEvent(segment.event, settings)) continue;
    const localEndMs = segments[index + 1]?.localStartMs ?? Infinity;
    const localRange = getLocalRange(segment, settings.window);
    for (const { start, duration } of listOccurrences(master, overriddenStarts, localRange)) {
      const localMs = convertToLocal(start, master.start.zone);
      if (localMs < segment.localStartMs || localMs >= localEndMs) continue;
      const shiftedStart = { ...start, localMs: start.localMs + segment.shiftMs };
      yield buildPeriod(segment.event, { start: shiftedStart, duration });
    }
  }
}

/** Yields at least the busy periods that overlap the window, possibly with repeats. */
export function* expandSeries(
  { masters, overrides }: Series,
  settings: ImportSettings,
): Generator<BusyPeriod> {
  for (const master of masters) yield* expandMaster(master, overrides, settings);
  for (const override of overrides) {
    if (isBlockingEvent(override, settings)) yield buildPeriod(override, override);
  }
}
