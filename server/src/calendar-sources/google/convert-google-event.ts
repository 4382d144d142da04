import type { calendar_v3 } from '@googleapis/calendar';
import {
  type BusyPeriod,
  type ImportSettings,
  isBlockingEvent,
  overlapsWindow,
} from '../busy-period.js';
import { SyncError } from '../sync-error.js';
import { convertToInstant, getIanaZone } from '../time-zone.js';

const INFORMATIONAL_EVENT_TYPES = ['birthday', 'workingLocation'];

function readInstant(time: calendar_v3.Schema$EventDateTime | undefined, timeZone: string): number {
  const value = time?.dateTime ?? time?.date ?? '';
  const parsedMs = Date.parse(value);
  if (Number.isNaN(parsedMs)) throw new SyncError('INVALID_TIME', value);
  return time?.dateTime ? parsedMs : convertToInstant(parsedMs, getIanaZone(timeZone));
}

/** Returns undefined for an event that blocks no time in the window. */
export function convertGoogleEvent(
  event: calendar_v3.Schema$Event,
  settings: ImportSettings,
): BusyPeriod | undefined {
  const isDeclined = (event.attendees ?? []).some(
    (attendee) => attendee.self && attendee.responseStatus === 'declined',
  );
  const traits = {
    uid: event.iCalUID ?? '',
    allDay: Boolean(event.start?.date),
    isFree: event.transparency === 'transparent',
    isCancelled: event.status === 'cancelled' || isDeclined,
  };
  if (INFORMATIONAL_EVENT_TYPES.includes(event.eventType ?? '')) return undefined;
  if (!isBlockingEvent(traits, settings)) return undefined;

  const period = {
    externalId: event.id ?? '',
    allDay: traits.allDay,
    startMs: readInstant(event.start, settings.timeZone),
    endMs: readInstant(event.end, settings.timeZone),
  };
  return overlapsWindow(period, settings.window) ? period : undefined;
}
