import { formatSpan } from './formatTime';

it.each([
  ['2099-03-12T07:00', '2099-03-12T11:00', '7:00 – 11:00 AM'],
  ['2099-03-12T08:00', '2099-03-12T12:00', '8:00 AM – 12:00 PM'],
  ['2099-03-12T00:00', '2099-03-13T00:00', 'All day'],
  ['2099-03-23T00:00', '2099-03-25T00:00', 'Mar 23 – 24, 2099'],
  ['2099-03-12T22:00', '2099-03-13T02:00', 'Mar 12, 10:00 PM – Mar 13, 2:00 AM'],
])('formats %s to %s as %s', (localStart, localEnd, expectedText) => {
  expect(formatSpan({ localStart, localEnd })).toBe(expectedText);
});
