import { millisecondsInDay } from 'date-fns/constants';
import type { TimeRange } from '../busy-period.js';
import { expandRule } from './expand-rule.js';
import { type FeedTime, getDayNumber, getInstant } from './feed-time.js';
import type { FeedEvent, Occurrence } from './read-events.js';

/** A time matches an occurrence by instant, or by day if either of them is a date. */
function createMatcher(times: FeedTime[], isAllDay: boolean): (start: FeedTime) => boolean {
  const dayNumbers = new Set(times.filter((time) => isAllDay || time.isDate).map(getDayNumber));
  const instants = new Set(times.filter((time) => !time.isDate).map(getInstant));
  return (start) =>
    dayNumbers.has(getDayNumber(start)) || (instants.size > 0 && instants.has(getInstant(start)));
}

function moveToDay(start: FeedTime, date: FeedTime): FeedTime {
  const dayCount = getDayNumber(date) - getDayNumber(start);
  return { ...start, localMs: start.localMs + dayCount * millisecondsInDay };
}

/**
 * Returns the recurrence set of `master`: DTSTART, RDATE and, within `localRange`, RRULE, without
 * EXDATE and `overriddenStarts`.
 */
export function listOccurrences(
  master: FeedEvent,
  overriddenStarts: FeedTime[],
  localRange: TimeRange,
): Occurrence[] {
  const { start } = master;
  const isExcluded = createMatcher([...master.exclusions, ...overriddenStarts], master.allDay);
  const ruleOccurrences = master.rules
    .flatMap((rule) => expandRule(rule, start, localRange))
    .map((localMs) => ({ start: { ...start, localMs } }));
  const additions = master.additions.map((addition) =>
    addition.start.isDate ? { ...addition, start: moveToDay(start, addition.start) } : addition,
  );
  return [{ start }, ...ruleOccurrences, ...additions].filter(
    (occurrence) => !isExcluded(occurrence.start),
  );
}
