import { millisecondsInDay } from 'date-fns/constants';

/** Returns a zone's offset from UTC at an instant, in milliseconds. */
export type TimeZone = (instantMs: number) => number;

export const UTC_ZONE: TimeZone = () => 0;

const ianaZonesByName = new Map<string, TimeZone>();

/** Parses `-0500`, `-05:00` or `-04:56:02` to milliseconds. */
export function parseUtcOffset(text: string): number | undefined {
  const match = /([+-])(\d\d):?(\d\d):?(\d\d)?$/.exec(text);
  if (!match) return undefined;
  const [, sign, hours, minutes, seconds = 0] = match;
  const totalSeconds = Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
  return totalSeconds * (sign === '-' ? -1000 : 1000);
}

/** Throws a RangeError for an unknown `name`. */
export function getIanaZone(name: string): TimeZone {
  const cachedZone = ianaZonesByName.get(name.toLowerCase());
  if (cachedZone) return cachedZone;
  const formatter = new Intl.DateTimeFormat('en', { timeZone: name, timeZoneName: 'longOffset' });
  const zone: TimeZone = (instantMs) => parseUtcOffset(formatter.format(instantMs)) ?? 0;
  ianaZonesByName.set(name.toLowerCase(), zone);
  return zone;
}

/**
 * Converts `localMs`, a wall-clock time encoded as if it were UTC, to an instant. As RFC 5545
 * requires, a skipped or repeated time takes the offset from before the transition.
 */
export function convertToInstant(localMs: number, zone: TimeZone): number {
  const offsetBefore = zone(localMs - millisecondsInDay);
  if (zone(localMs - offsetBefore) === offsetBefore) return localMs - offsetBefore;
  const offsetAfter = zone(localMs + millisecondsInDay);
  const isSkipped = zone(localMs - offsetAfter) !== offsetAfter;
  return localMs - (isSkipped ? offsetBefore : offsetAfter);
}
