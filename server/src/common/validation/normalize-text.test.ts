import { expect, it } from 'vitest';
import { normalizeLine } from './normalize-text.js';

it.each([
  ['collapses white space', ' Dana\u00A0\r\n Whitfield\t', 'Dana Whitfield'],
  ['removes direction marks', '\u202D(239) 555-0117\u202C', '(239) 555-0117'],
  ['removes a zero-width space', ' \u200B ', ''],
  ['keeps the joiner of an emoji', '🚣\u200D♀️', '🚣\u200D♀️'],
])('%s in a line', (_title, text, expectedText) => {
  expect(normalizeLine(text)).toBe(expectedText);
});
