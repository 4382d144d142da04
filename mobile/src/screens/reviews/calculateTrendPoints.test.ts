import { calculateTrendPoints } from './calculateTrendPoints';

const PLOT_AREA = { width: 300, top: 0, bottom: 90 };

function buildTrend(...ratings: (number | null)[]) {
  return ratings.map((averageRating) => ({ averageRating }));
}

it('omits a month without reviews and keeps its column', () => {
  const points = calculateTrendPoints(buildTrend(5, null, 4.5), PLOT_AREA);

  expect(points).toEqual([
    { x: 50, y: 0, rating: 5 },
    { x: 250, y: 45, rating: 4.5 },
  ]);
});

it('keeps a one-star month above the baseline', () => {
  const points = calculateTrendPoints(buildTrend(1), PLOT_AREA);

  expect(points).toEqual([{ x: 150, y: 80, rating: 1 }]);
});

it('returns no points when no month has reviews', () => {
  expect(calculateTrendPoints(buildTrend(null, null), PLOT_AREA)).toEqual([]);
});
