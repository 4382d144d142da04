import { convertToLocalTime, getAdjustedEndDate, listMonths, shiftTime } from './localTime';

it('converts the hour after midnight to 00', () => {
  expect(convertToLocalTime('2027-03-12T05:30:00Z', 'America/New_York')).toBe('2027-03-12T00:30');
});

it('shifts a time across midnight', () => {
  expect(shiftTime('2027-03-13T22:30', 240)).toBe('2027-03-14T02:30');
});

it('lists the months of a range across a year end', () => {
  expect(listMonths('2026-12-27', '2027-01-02')).toEqual(['2026-12', '2027-01']);
});

it.each([
  ['2099-06-10', '2099-06-08', '2099-06-08'],
  ['2099-06-12', '2099-06-08', '2099-06-12'],
  ['2099-06-12', '2099-06-15', '2099-06-15'],
])(
  'ends a range from 2099-06-10 to %s, restarted on %s, on %s',
  (endDate, nextStartDate, expectedDate) => {
    expect(getAdjustedEndDate('2099-06-10', endDate, nextStartDate)).toBe(expectedDate);
  },
);
