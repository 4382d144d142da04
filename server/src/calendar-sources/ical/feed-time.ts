import { millisecondsInDay } from 'date-fns/constants';
import { SyncError } from '../sync-error.js';
import { convertToInstant, type TimeZone } from '../time-zone.js';

interface LocalTime {
  /** The wall-clock time, encoded as if it were UTC. */
  localMs: number;
  isDate: boolean;
}

export interface FeedTime extends LocalTime {
  zone: TimeZone;
}

/** Days follow the wall clock across daylight saving; `exactMs` is elapsed time. */
export interface Duration {
  dayCount: number;
  exactMs: number;
}

const TIME_PATTERN = /^(\d{4})-?(\d\d)-?(\d\d)(?:T(\d\d):?(\d\d):?(\d\d)?(?:\.\d+)?)?(Z)?$/i;
const DURATION_PATTERN =
  /^\+?P(?=T?\d)(?:(\d{1,5})W)?(?:(\d{1,6})D)?(?:T(?:(\d{1,7})H)?(?:(\d{1,9})M)?(?:(\d{1,10})S)?)?$/i;

/** Parses a DATE or DATE-TIME by its shape, because feeds often omit or misstate VALUE. */
export function parseLocalTime(value: string): LocalTime & { isUtc: boolean } {
  const [, year, month, day, hours, minutes = '00', seconds = '00', utcMark] =
    TIME_PATTERN.exec(value.replaceAll(' ', '')) ?? [];
  const dateMs = Date.parse(`${year}-${month}-${day}T00:00Z`);
  const timeMs = Date.parse(`1970-01-01T${hours ?? '00'}:${minutes}Z`) + Number(seconds) * 1000;
  // Date.parse accepts 30 February, as a day in March.
  if (new Date(dateMs).getUTCDate() !== Number(day) || Number.isNaN(timeMs)) {
    throw new SyncError('INVALID_TIME', value);
  }
  return { localMs: dateMs + timeMs, isDate: hours === undefined, isUtc: utcMark !== undefined };
}

export function parseDuration(value: string): Duration {
  const match = DURATION_PATTERN.exec(value);
  if (!match) throw new SyncError('INVALID_TIME', value);
  const [, weeks = 0, days = 0, hours = 0, minutes = 0, seconds = 0] = match;
  return {
    dayCount: Number(weeks) * 7 + Number(days),
    exactMs: (Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds)) * 1000,
  };
}

export function getInstant({ localMs, zone }: FeedTime): number {
  return convertToInstant(localMs, zone);
}

export function getDayNumber({ localMs }: LocalTime): number {
  return Math.floor(localMs / millisecondsInDay);
}

export function measureDuration(start: FeedTime, end: FeedTime): Duration {
  return start.isDate && end.isDate
    ? { dayCount: getDayNumber(end) - getDayNumber(start), exactMs: 0 }
    : { dayCount: 0, exactMs: getInstant(end) - getInstant(start) };
}

export function getEndInstant({ localMs, zone }: FeedTime, duration: Duration): number {
  return convertToInstant(localMs + duration.dayCount * millisecondsInDay, zone) + duration.exactMs;
}

/** Returns the wall-clock time of `time` in `zone`. A date is the same in every zone. */
export function convertToLocal(time: FeedTime, zone: TimeZone): number {
  if (time.isDate || time.zone === zone) return time.localMs;
  const instantMs = getInstant(time);
  return instantMs + zone(instantMs);
}
