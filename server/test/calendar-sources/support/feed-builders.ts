import { readFileSync } from 'node:fs';
import type { ImportSettings } from '../../../src/calendar-sources/busy-period.js';

/** March 2027 in New York, where daylight saving starts on the 14th. */
export const MARCH_SETTINGS: ImportSettings = {
  window: { startMs: Date.parse('2027-03-01'), endMs: Date.parse('2027-04-01') },
  timeZone: 'America/New_York',
  ignoreFreeAllDay: false,
  ownUidSuffix: '@sam.skiffbook',
};

export function readFixture(fileName: string) {
  return readFileSync(new URL(`../../fixtures/ical/${fileName}`, import.meta.url), 'utf8');
}

export const FIXTURE_CASES: Record<string, { busyTimes?: object[]; error?: true }> = JSON.parse(
  readFixture('expected.json'),
).cases;

export function buildEvent(...lines: string[]) {
  return ['BEGIN:VEVENT', ...lines, 'END:VEVENT'].join('\r\n');
}

export function buildFeed(...lines: string[]) {
  return ['BEGIN:VCALENDAR', 'VERSION:2.0', ...lines, 'END:VCALENDAR', ''].join('\r\n');
}
