import { millisecondsInDay } from 'date-fns/constants';
import { findIana } from 'windows-iana';
import type { ImportSettings } from '../busy-period.js';
import { SyncError } from '../sync-error.js';
import { getIanaZone, type TimeZone, UTC_ZONE } from '../time-zone.js';
import { type FeedTime, parseLocalTime } from './feed-time.js';
import { type Component, findProperty, listChildren, type Property } from './parse-components.js';
import { readTimeZone } from './read-time-zone.js';

/** `floatingZone` replaces the calendar's zone for a value that names none. */
export type TimeReader = (property: Property, floatingZone?: TimeZone) => FeedTime;

// Also matches after a vendor prefix, as in /mozilla.org/20070129_1/America/Denver.
const IANA_NAME_PATTERN =
  /\b(Africa|America|Antarctica|Asia|Atlantic|Australia|Europe|Indian|Pacific)\/[\w/-]{1,40}$/i;
// An event that starts inside the window can end after it.
const ZONE_MARGIN_MS = 366 * millisecondsInDay;

function findIanaZone(name: string | undefined): TimeZone | undefined {
  try {
    return name ? getIanaZone(name) : undefined;
  } catch {
    return undefined;
  }
}

function resolveZone(tzid: string, calendar: Component, endMs: number): TimeZone {
  const definition = listChildren(calendar, 'vtimezone').find(
    (component) => findProperty(component, 'tzid')?.value.replaceAll('\\', '') === tzid,
  );
  // Aliases such as EST come last, because feeds define them with daylight saving.
  const zone =
    findIanaZone(IANA_NAME_PATTERN.exec(tzid)?.[0]) ??
    (definition && readTimeZone(definition, endMs)) ??
    findIanaZone(findIana(tzid, '001')[0] ?? tzid);
  if (!zone) throw new SyncError('UNKNOWN_TIME_ZONE', tzid);
  return zone;
}

export function createTimeReader(calendar: Component, settings: ImportSettings): TimeReader {
  const sourceZone = getIanaZone(settings.timeZone);
  const calendarTzid = findProperty(calendar, 'x-wr-timezone')?.value;
  const zonesByTzid = new Map<string, TimeZone>();

  function getZone(tzid: string): TimeZone {
    const zone =
      zonesByTzid.get(tzid) ?? resolveZone(tzid, calendar, settings.window.endMs + ZONE_MARGIN_MS);
    zonesByTzid.set(tzid, zone);
    return zone;
  }

  return ({ value, parameters: { tzid } }, floatingZone) => {
    const { isUtc, ...time } = parseLocalTime(value);
    if (time.isDate) return { ...time, zone: sourceZone };
    if (isUtc) return { ...time, zone: UTC_ZONE };
    if (tzid) return { ...time, zone: getZone(tzid.trim()) };
    return { ...time, zone: floatingZone ?? (calendarTzid ? getZone(calendarTzid) : sourceZone) };
  };
}
