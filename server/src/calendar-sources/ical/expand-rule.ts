import { millisecondsInDay } from 'date-fns/constants';
import { RRuleTemporal } from 'rrule-temporal';
import type { TimeRange } from '../busy-period.js';
import { SyncError } from '../sync-error.js';
import { type FeedTime, parseLocalTime } from './feed-time.js';

/** Enough for a daily series that began centuries ago. */
const MAX_STEP_COUNT = 200_000;

function getLocalUntil(value: string, start: FeedTime): number {
  const { localMs, isDate, isUtc } = parseLocalTime(value);
  if (isDate) return localMs + millisecondsInDay - 1;
  return isUtc && !start.isDate ? localMs + start.zone(localMs) : localMs;
}

/**
 * Returns the local start times that an RRULE generates in `localRange`. The rule runs on the wall
 * clock, so that it also works in a zone that only the feed defines.
 */
export function expandRule(rule: string, start: FeedTime, localRange: TimeRange): number[] {
  const parts = rule.toUpperCase().replace(/\s/g, '').split(';');
  const untilValue = parts.find((part) => part.startsWith('UNTIL='))?.slice('UNTIL='.length);
  const endMs = Math.min(
    localRange.endMs,
    untilValue ? getLocalUntil(untilValue, start) : Infinity,
  );
  if (endMs < Math.max(localRange.startMs, start.localMs)) return [];

  // Some generators write COUNT=0 for a series without an end.
  const patternParts = parts.filter((part) => !part.startsWith('UNTIL=') && part !== 'COUNT=0');
  const startValue = new Date(start.localMs).toISOString().replace(/[-:]|\.\d+/g, '');
  try {
    return new RRuleTemporal({
      rruleString: `DTSTART:${startValue}\nRRULE:${patternParts.join(';')}`,
      includeDtstart: true,
      maxIterations: MAX_STEP_COUNT,
      maxCandidateEvaluations: MAX_STEP_COUNT,
    })
      .between(new Date(localRange.startMs), new Date(endMs), true)
      .map((occurrence) => occurrence.epochMilliseconds);
  } catch (error) {
    const isLimitError = error instanceof Error && error.message.startsWith('Maximum');
    throw new SyncError(isLimitError ? 'TOO_MANY_OCCURRENCES' : 'INVALID_RULE', rule);
  }
}
