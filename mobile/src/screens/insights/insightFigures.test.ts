import { calculatePercentages, describeChange } from './insightFigures';

it.each([
  [112, 100, 'up 12%'],
  [0, 100, 'down 100%'],
  [1001, 1000, 'no change'],
  [5, 0, undefined],
])('describes %i after %i as %s', (current, previous, expectedDescription) => {
  expect(describeChange(current, previous)?.description).toBe(expectedDescription);
});

it.each([
  { counts: [1, 1, 1], expectedPercentages: [34, 33, 33] },
  { counts: [4, 2, 1], expectedPercentages: [57, 29, 14] },
  { counts: [0, 3, 0], expectedPercentages: [0, 100, 0] },
  { counts: [0, 0, 0], expectedPercentages: [0, 0, 0] },
])('splits $counts into $expectedPercentages', ({ counts, expectedPercentages }) => {
  expect(calculatePercentages(counts)).toEqual(expectedPercentages);
});
