import type { calendar_v3 } from '@googleapis/calendar';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import ical from 'ical-generator';
import { convertToInstant, getIanaZone } from '../../src/calendar-sources/time-zone.js';
import { SEED_TIME_ZONE } from '../seed/seed-context.js';

export interface StandInCalendar extends calendar_v3.Schema$CalendarListEntry {
  events: calendar_v3.Schema$Event[];
}

function getDate(dayOffset: number): string {
  const today = new Date().toLocaleDateString('sv-SE', { timeZone: SEED_TIME_ZONE });
  return new Date(Date.parse(today) + dayOffset * millisecondsInDay).toISOString().slice(0, 10);
}

function getInstant(dayOffset: number, hour: number): string {
  const localMs = Date.parse(getDate(dayOffset)) + hour * millisecondsInHour;
  return new Date(convertToInstant(localMs, getIanaZone(SEED_TIME_ZONE))).toISOString();
}

function buildEvent(
  dayOffset: number,
  startHour: number,
  endHour: number,
): calendar_v3.Schema$Event {
  return {
    id: `event${dayOffset}`,
    start: { dateTime: getInstant(dayOffset, startHour) },
    end: { dateTime: getInstant(dayOffset, endHour) },
  };
}

/** Like the sample feed's, these events fall on days without a seeded booking. */
export function buildSampleCalendars(email: string): StandInCalendar[] {
  const dayOff = {
    id: 'dayoff',
    transparency: 'transparent',
    start: { date: getDate(9) },
    end: { date: getDate(10) },
  };
  return [
    { id: email, summary: email, primary: true, events: [buildEvent(3, 14, 16), dayOff] },
    { id: 'family@group.calendar.test', summary: 'Family', events: [buildEvent(3, 9, 11)] },
    {
      id: 'club#tournaments@group.calendar.test',
      summary: 'Tournaments',
      events: [buildEvent(5, 6, 15)],
    },
  ];
}

export function buildSampleFeed(): string {
  const events = [
    { id: 'trip-1@charters.test', start: getInstant(7, 7), end: getInstant(7, 15) },
    { id: 'trip-2@charters.test', start: getInstant(10, 7), end: getInstant(10, 11) },
  ];
  return ical({ events }).toString();
}
