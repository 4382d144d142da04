/** A model of the slot rules that shares no code or time zone data with the SQL. */

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

/** Times are minutes from local midnight. */
export interface Window {
  start: number;
  end: number;
}

/** Times are epoch milliseconds. */
interface InstantRange {
  startMs: number;
  endMs: number;
}

interface ModelDay {
  timeZone: string;
  date: string;
  durationMinutes: number;
  departures: number[];
}

export const HALF_HOURS = Array.from({ length: 48 }, (_, index) => index * 30);

export function formatMinutes(minutes: number) {
  return [Math.floor(minutes / 60), minutes % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

function getOffsetMs(timeZone: string, instantMs: number) {
  return Date.parse(`${new Date(instantMs).toLocaleString('sv-SE', { timeZone })}Z`) - instantMs;
}

/** A repeated time takes the offset after the transition, and a skipped time the offset before it. */
export function resolveMinutes(timeZone: string, date: string, minutes: number) {
  const localMs = Date.parse(date) + minutes * MINUTE_MS;
  const laterMs = localMs - getOffsetMs(timeZone, localMs + DAY_MS);
  const earlierMs = localMs - getOffsetMs(timeZone, localMs - DAY_MS);
  const instantMs = [laterMs, earlierMs].find((ms) => ms + getOffsetMs(timeZone, ms) === localMs);
  return { instantMs: instantMs ?? earlierMs, isSkipped: instantMs === undefined };
}

/** Finds the first date, from three days ahead, whose length is less than, equal to or over 24 hours. */
export function findDate(timeZone: string, length: 'short' | 'regular' | 'long') {
  const expectedSign = { short: -1, regular: 0, long: 1 }[length];
  for (let dayOffset = 3; dayOffset < 400; dayOffset += 1) {
    const date = new Date(Date.now() + dayOffset * DAY_MS).toISOString().slice(0, 10);
    const lengthMs =
      resolveMinutes(timeZone, date, 1440).instantMs - resolveMinutes(timeZone, date, 0).instantMs;
    if (Math.sign(lengthMs - DAY_MS) === expectedSign) return date;
  }
  throw new Error(`${timeZone} has no ${length} day in the next 400 days`);
}

/** Lists the starts, in minutes, at which a person with these windows can take the trip. */
export function listModelStarts(day: ModelDay, windows: Window[], occupiedRanges: InstantRange[]) {
  const { timeZone, date, durationMinutes, departures } = day;
  return windows.flatMap((window) => {
    const windowEndMs = resolveMinutes(timeZone, date, window.end).instantMs;
    const hourlyStarts = HALF_HOURS.filter((start) => (start - window.start) % 60 === 0);
    return (departures.length > 0 ? departures : hourlyStarts).filter((start) => {
      const { instantMs: startMs, isSkipped } = resolveMinutes(timeZone, date, start);
      const endMs = startMs + durationMinutes * MINUTE_MS;
      const isFree = occupiedRanges.every(
        (range) => endMs <= range.startMs || range.endMs <= startMs,
      );
      return !isSkipped && start >= window.start && endMs <= windowEndMs && isFree;
    });
  });
}
