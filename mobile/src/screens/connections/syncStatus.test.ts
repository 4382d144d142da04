import type { CalendarSource } from '@/services/calendarSourceService';
import { describeSource, summarizeSync } from './syncStatus';

const NOW_MS = Date.parse('2027-03-12T12:00:00Z');

function buildSource(overrides: Partial<CalendarSource>): CalendarSource {
  return {
    id: 'source',
    userId: 'sam',
    kind: 'ical',
    externalCalendarId: null,
    url: 'https://charters.test/sam.ics',
    name: 'Charters',
    enabled: true,
    timeZone: 'America/New_York',
    ignoreFreeAllDay: false,
    lastSyncAt: '2027-03-12T11:56:00.000Z',
    lastError: null,
    hasFailureAlert: false,
    isSyncing: false,
    busyTimeCount: 2,
    ...overrides,
  };
}

it.each([
  [{}, 'Synced 4 min ago · 2 busy times'],
  [{ lastSyncAt: '2027-03-12T12:03:00.000Z' }, 'Synced just now · 2 busy times'],
  [{ lastSyncAt: null }, 'Not synced yet'],
  [{ isSyncing: true }, 'Syncing…'],
  [{ enabled: false }, 'Off · Blocks no bookings'],
])('describes a source with %j as "%s"', (overrides, expectedText) => {
  expect(describeSource(buildSource(overrides), NOW_MS)).toBe(expectedText);
});

it.each([
  [[{}, { lastSyncAt: '2027-03-12T10:00:00.000Z' }], 'Synced 2 hours ago'],
  [[{}, { enabled: false, lastSyncAt: null }], 'Synced 4 min ago'],
  [[{}, { lastError: 'Timed out' }], 'Charters isn’t syncing'],
  [[{ lastError: 'Timed out' }, { lastError: 'Timed out' }], '2 calendars aren’t syncing'],
  [[{ enabled: false }], 'All calendars are off'],
])('summarizes sources with %j as "%s"', (overridesList, expectedText) => {
  expect(summarizeSync(overridesList.map(buildSource), NOW_MS).text).toBe(expectedText);
});
