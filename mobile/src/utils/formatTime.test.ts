import { allowWrapping } from './formatText';
import { formatCompactTime, formatDateTime, formatSpan } from './formatTime';

it.each([
  ['2099-03-12T07:00', '2099-03-12T11:00', '7:00 – 11:00 AM'],
  ['2099-03-12T08:00', '2099-03-12T12:00', '8:00 AM – 12:00 PM'],
  ['2099-03-12T00:00', '2099-03-13T00:00', 'All day'],
  ['2099-03-23T00:00', '2099-03-25T00:00', 'Mar 23 – 24, 2099'],
  ['2099-03-12T22:00', '2099-03-13T02:00', 'Mar 12, 10:00 PM – Mar 13, 2:00 AM'],
])('formats %s to %s as %s', (localStart, localEnd, expectedText) => {
  expect(allowWrapping(formatSpan({ localStart, localEnd }))).toBe(expectedText);
});

it('joins the words of a date and of a time with no-break spaces', () => {
  expect(formatDateTime('2099-12-26T07:00')).toBe('Sat, Dec\u00A026,\u00A02099 · 7:00\u00A0AM');
});

it.each([
  ['07:00', '7a'],
  ['2099-03-12T13:30', '1:30p'],
  ['24:00', '12a'],
])('abbreviates %s as %s', (time, expectedText) => {
  expect(formatCompactTime(time)).toBe(expectedText);
});
