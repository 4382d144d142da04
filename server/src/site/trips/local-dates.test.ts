import { expect, it } from 'vitest';
import {
  getMonthRange,
  listMonthCells,
  parseMonth,
  pickNearestTimes,
  shiftMonth,
} from './local-dates.js';

it('pads a month that starts on Monday with one cell', () => {
  expect(listMonthCells('2027-03').slice(0, 3)).toEqual([null, '2027-03-01', '2027-03-02']);
});

it('ends February on the 29th in a leap year', () => {
  expect(getMonthRange('2028-02')).toEqual({ startDate: '2028-02-01', endDate: '2028-02-29' });
});

it('shifts a month across the end of a year', () => {
  expect(shiftMonth('2027-12', 1)).toBe('2028-01');
});

it.each(['2027-13', '2027-3', 'March', ''])('parses no month from "%s"', (text) => {
  expect(parseMonth(text)).toBeUndefined();
});

it('picks the nearest times on both sides of the target', () => {
  const localTimes = [
    '2027-03-01T07:00',
    '2027-03-09T07:00',
    '2027-03-10T13:00',
    '2027-03-14T07:00',
  ];

  expect(pickNearestTimes(localTimes, '2027-03-10T07:00', 2)).toEqual([
    '2027-03-09T07:00',
    '2027-03-10T13:00',
  ]);
});
