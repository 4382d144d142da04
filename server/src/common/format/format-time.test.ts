import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { formatDate, formatTimeRange } from './format-time.js';

beforeAll(() => void vi.setSystemTime('2027-06-15T12:00Z'));
afterAll(() => void vi.useRealTimers());

it('formats a date in the current year without the year, with no-break spaces', () => {
  expect(formatDate('2027-03-12')).toBe('Fri,\u00A0Mar\u00A012');
});

it('formats a date in another year with its year', () => {
  expect(formatDate('2028-03-12')).toBe('Sun,\u00A0Mar\u00A012,\u00A02028');
});

it.each([
  ['2027-03-12T07:00', '2027-03-12T11:00', '7:00 – 11:00\u00A0AM'],
  ['2027-03-12T08:00', '2027-03-12T12:00', '8:00\u00A0AM – 12:00\u00A0PM'],
  ['2027-03-12T06:00', '2027-03-13T06:00', '6:00\u00A0AM – 6:00\u00A0AM next\u00A0day'],
])('formats the range from %s to %s as %s', (localStart, localEnd, expectedText) => {
  expect(formatTimeRange({ localStart, localEnd })).toBe(expectedText);
});
