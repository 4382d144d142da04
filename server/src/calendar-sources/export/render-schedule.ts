import ical, { ICalEventTransparency } from 'ical-generator';

export interface ScheduleEntry {
  id: string;
  kind: 'booking' | 'block';
  start: string;
  end: string;
  localStart: string;
  localEnd: string;
}

const REFRESH_INTERVAL_SECONDS = 15 * 60;

/** It names the user, so that another guide who subscribes to this schedule still sees it as busy. */
export function getOwnUidSuffix(userId: string): string {
  return `@${userId}.skiffbook`;
}

/** Renders times only: no guest, trip or reason. */
export function renderSchedule(userId: string, entries: ScheduleEntry[]): string {
  const calendar = ical({
    name: 'Skiffbook',
    prodId: { company: 'Skiffbook', product: 'Schedule' },
    ttl: REFRESH_INTERVAL_SECONDS,
  });
  for (const { id, kind, start, end, localStart, localEnd } of entries) {
    const allDay = kind === 'block' && localStart.endsWith('T00:00') && localEnd.endsWith('T00:00');
    calendar.createEvent({
      id: id + getOwnUidSuffix(userId),
      summary: kind === 'booking' ? 'Booked' : 'Unavailable',
      allDay,
      // ical-generator takes the dates of an all-day event from UTC.
      start: allDay ? `${localStart}Z` : start,
      end: allDay ? `${localEnd}Z` : end,
      transparency: ICalEventTransparency.OPAQUE,
    });
  }
  return `${calendar.toString()}\r\n`;
}
