import { describeOutsideHours, formatWindow } from './formatHours';
import { allowWrapping } from './formatText';

const OPEN_WINDOWS = [
  { date: '2099-06-10', start: '06:00', end: '12:00' },
  { date: '2099-06-10', start: '18:00', end: '24:00' },
];

it.each([
  ['2099-06-10T08:00', '2099-06-10T12:00', undefined],
  ['2099-06-10T20:00', '2099-06-11T00:00', undefined],
  [
    '2099-06-10T09:00',
    '2099-06-10T13:00',
    'This runs outside your hours (6 AM – 12 PM, 6 PM – 12 AM), but you can still book it.',
  ],
  ['2099-06-11T08:00', '2099-06-11T12:00', 'You’re closed this day, but you can still book it.'],
])('hints at a trip from %s to %s with %j', (localStart, localEnd, expectedHint) => {
  const hint = describeOutsideHours(OPEN_WINDOWS, { localStart, localEnd });

  expect(hint && allowWrapping(hint)).toBe(expectedHint);
});

it.each([
  ['06:30', '12:00', '6:30 AM – 12 PM'],
  ['00:00', '24:00', '24 hours'],
])('formats %s to %s as %s', (start, end, expectedText) => {
  expect(allowWrapping(formatWindow({ start, end }))).toBe(expectedText);
});
