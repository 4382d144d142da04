import { addWindow, findWindowError } from './windowEditing';

const MORNING = { start: '06:00', end: '12:00' };

it('accepts windows that touch', () => {
  expect(findWindowError([MORNING, { start: '12:00', end: '18:00' }])).toBeUndefined();
});

it.each([
  ['11:30', '18:00', '11:30\u00A0AM – 6\u00A0PM overlaps 6\u00A0AM – 12\u00A0PM.'],
  ['18:00', '18:00', 'The end must be after the start.'],
])('refuses a second window from %s to %s', (start, end, expectedMessage) => {
  expect(findWindowError([MORNING, { start, end }])).toEqual({
    index: 1,
    message: expectedMessage,
  });
});

it.each([
  ['06:00', '12:00', { start: '13:00', end: '17:00' }],
  ['06:00', '20:30', { start: '22:00', end: '24:00' }],
  ['16:00', '24:00', { start: '11:00', end: '15:00' }],
])('adds a free window to a day from %s to %s', (start, end, expectedWindow) => {
  expect(addWindow([{ start, end }])).toContainEqual(expectedWindow);
});
