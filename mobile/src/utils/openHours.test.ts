import { isDateClosed, listClosedRanges, listWindowsOnDate, selectOpenWindows } from './openHours';

const DATE = '2099-06-10';
const MEMBER_HOURS = [
  {
    userId: 'sam',
    windows: [
      { date: DATE, start: '06:00', end: '12:00' },
      { date: DATE, start: '18:00', end: '24:00' },
    ],
  },
  { userId: 'alex', windows: [{ date: DATE, start: '08:00', end: '14:30' }] },
];
const OWNER_WINDOWS = selectOpenWindows(MEMBER_HOURS, 'sam');

it.each([
  [undefined, '14:30'],
  ['sam', '12:00'],
  ['member-without-hours', '14:30'],
])('ends the first window for the filter %s at %s', (userId, expectedEnd) => {
  const [firstWindow] = listWindowsOnDate(selectOpenWindows(MEMBER_HOURS, userId), DATE);

  expect(firstWindow).toEqual({ start: '06:00', end: expectedEnd });
});

it('lists the time around windows as closed', () => {
  expect(listClosedRanges(OWNER_WINDOWS, DATE)).toEqual([
    { localStart: '2099-06-10T00:00', localEnd: '2099-06-10T06:00' },
    { localStart: '2099-06-10T12:00', localEnd: '2099-06-10T18:00' },
  ]);
});

it('counts a date without windows as closed', () => {
  expect(isDateClosed(OWNER_WINDOWS, '2099-06-11')).toBe(true);
});

it('counts no date as closed for a business without hours', () => {
  expect(isDateClosed(selectOpenWindows([]), DATE)).toBe(false);
});
