import { formatInboxTime } from './formatMessageTime';

it.each([
  ['2099-06-10T00:00', '12:00\u00A0AM'],
  ['2099-06-09T23:59', 'Yesterday'],
  ['2099-06-04T08:00', 'Thu'],
  ['2099-06-03T08:00', 'Jun\u00A03,\u00A02099'],
])('formats %s as %s on 2099-06-10', (localTime, expectedText) => {
  expect(formatInboxTime(localTime, '2099-06-10')).toBe(expectedText);
});
