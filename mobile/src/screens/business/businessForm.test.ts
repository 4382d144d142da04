import { convertToSlug } from './businessForm';

it.each([
  ['Pine Island Charters', 'pine-island-charters'],
  [' Capt. Sam’s Flats & Fly! ', 'capt-sams-flats-fly'],
  ['Pêche à la Mouche', 'peche-a-la-mouche'],
  ['already-a-slug', 'already-a-slug'],
])('converts %s to the slug %s', (name, expectedSlug) => {
  expect(convertToSlug(name)).toBe(expectedSlug);
});
