import { addWindow, findWindowError } from './windowEditing';

const MORNING = { start: '06:00', end: '12:00' };

it.each([
  ['12:00', '18:00', undefined],
  ['11:30', '18:00', { index: 1, message: '11:30 AM – 6 PM overlaps 6 AM – 12 PM.' }],
  ['18:00', '18:00', { index: 1, message: 'The end must be after the start.' }],
])('checks a second window from %s to %s', (start, end, expectedError) => {
  expect(findWindowError([MORNING, { start, end }])).toEqual(expectedError);
});

it.each([
  ['06:00', '12:00', { start: '13:00', end: '17:00' }],
  ['06:00', '20:30', { start: '22:00', end: '24:00' }],
  ['16:00', '24:00', { start: '11:00', end: '15:00' }],
])('adds a free window to a day from %s to %s', (start, end, expectedWindow) => {
  expect(addWindow([{ start, end }])).toContainEqual(expectedWindow);
});
