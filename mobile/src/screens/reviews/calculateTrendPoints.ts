import type { ReviewSummary } from '@/services/reviewService';

const MAX_RATING = 5;

interface TrendPoint {
  x: number;
  y: number;
  rating: number;
}

interface PlotArea {
  width: number;
  /** The y coordinate of five stars. */
  top: number;
  /** The y coordinate of the baseline. */
  bottom: number;
}

/**
 * Centers each month in an equal column, and omits months without reviews. The baseline is half a
 * star below the lowest average, and at most four stars, so that small changes look small.
 */
export function calculateTrendPoints(
  trend: Pick<ReviewSummary['trend'][number], 'averageRating'>[],
  { width, top, bottom }: PlotArea,
): TrendPoint[] {
  const ratings = trend.map(({ averageRating }) => averageRating ?? MAX_RATING);
  const baselineRating = Math.min(MAX_RATING - 1, Math.min(...ratings) - 0.5);
  return trend.flatMap(({ averageRating: rating }, index) => {
    if (rating === null) return [];
    const x = ((index + 0.5) * width) / trend.length;
    const y = top + ((MAX_RATING - rating) * (bottom - top)) / (MAX_RATING - baselineRating);
    return [{ x, y, rating }];
  });
}
