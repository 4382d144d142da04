import {
  assertOccurrenceCount,
  type BusyPeriod,
  type ImportSettings,
  overlapsWindow,
  type TimeRange,
} from '../busy-period.js';
import { SyncError } from '../sync-error.js';
import { expandSeries } from './expand-series.js';
import { groupSeries } from './group-series.js';
import { parseComponents } from './parse-components.js';
import { readEvents } from './read-events.js';

/** An event that ends before it starts fails the sync only if it concerns the window. */
function assertNotInverted({ startMs, endMs }: TimeRange, window: TimeRange): void {
  if (overlapsWindow({ startMs: endMs, endMs: startMs }, window)) {
    const date = new Date(startMs).toISOString().slice(0, 10);
    throw new SyncError('INVALID_TIME', `the one on ${date} ends before it starts`);
  }
}

/** Returns the busy periods of an iCalendar feed in order of time, or throws a SyncError. */
export function parseFeed(text: string, settings: ImportSettings): BusyPeriod[] {
  const events = parseComponents(text).flatMap((calendar) => readEvents(calendar, settings));
  const periodsByKey = new Map<string, BusyPeriod>();
  for (const series of groupSeries(events)) {
    for (const period of expandSeries(series, settings)) {
      assertNotInverted(period, settings.window);
      if (!overlapsWindow(period, settings.window)) continue;
      periodsByKey.set(`${period.startMs}/${period.endMs}/${period.externalId}`, period);
      assertOccurrenceCount(periodsByKey.size);
    }
  }
  return [...periodsByKey.values()].sort(
    (first, second) => first.startMs - second.startMs || first.endMs - second.endMs,
  );
}
