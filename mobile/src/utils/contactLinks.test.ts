import { toDialString } from './contactLinks';

it.each([
  ['(239) 555-0142', '2395550142'],
  ['+1 239.555.0142 ext. 12', '+12395550142'],
  ['cell 239-555-0142', '2395550142'],
  ['+44 (0)20 7946 0958', '+442079460958'],
  ['ask his wife', ''],
])('dials %j as %j', (phone, expectedDialString) => {
  expect(toDialString(phone)).toBe(expectedDialString);
});
