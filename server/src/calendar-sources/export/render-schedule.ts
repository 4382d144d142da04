import ICAL from 'ical.js';

export interface ScheduleEntry {
  id: string;
  kind: 'booking' | 'block';
  start: string;
  end: string;
  localStart: string;
  localEnd: string;
}

/** A property in jCal, the JSON form of iCalendar (RFC 7265). */
type Property = [name: string, parameters: object, type: string, value: string];

const REFRESH_INTERVAL = 'PT15M';

/** It names the user, so that another guide who subscribes to this schedule still sees it as busy. */
export function getOwnUidSuffix(userId: string): string {
  return `@${userId}.skiffbook`;
}

function buildInstantProperty(name: string, instant: string): Property {
  return [name, {}, 'date-time', `${instant.slice(0, 19)}Z`];
}

function listTimeProperties({ kind, start, end, localStart, localEnd }: ScheduleEntry): Property[] {
  const isAllDay = kind === 'block' && localStart.endsWith('T00:00') && localEnd.endsWith('T00:00');
  if (!isAllDay)
    return [buildInstantProperty('dtstart', start), buildInstantProperty('dtend', end)];
  return [
    ['dtstart', {}, 'date', localStart.slice(0, 10)],
    ['dtend', {}, 'date', localEnd.slice(0, 10)],
  ];
}

/** Renders times only: no guest, trip or reason. ical-generator is too slow for this many events. */
export function renderSchedule(userId: string, entries: ScheduleEntry[]): string {
  const stamp = buildInstantProperty('dtstamp', new Date().toISOString());
  const listEventProperties = (entry: ScheduleEntry): Property[] => [
    ['uid', {}, 'text', entry.id + getOwnUidSuffix(userId)],
    stamp,
    ...listTimeProperties(entry),
    ['summary', {}, 'text', entry.kind === 'booking' ? 'Booked' : 'Unavailable'],
    ['transp', {}, 'text', 'OPAQUE'],
  ];
  const calendarProperties: Property[] = [
    ['version', {}, 'text', '2.0'],
    ['prodid', {}, 'text', '-//Skiffbook//Schedule//EN'],
    ['refresh-interval', {}, 'duration', REFRESH_INTERVAL],
    ['x-published-ttl', {}, 'unknown', REFRESH_INTERVAL],
    ['x-wr-calname', {}, 'unknown', 'Skiffbook'],
  ];
  const events = entries.map((entry) => ['vevent', listEventProperties(entry), []]);
  return ICAL.stringify(['vcalendar', calendarProperties, events]);
}
