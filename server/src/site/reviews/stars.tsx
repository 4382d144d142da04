import type { VNode } from 'preact';
import { formatCount } from '../../common/format/format-count.js';
import type { RatingDto } from '../../reviews/dto/review-summary.dto.js';

/** A bar that the stylesheet masks with five stars. */
export function Stars({ rating }: { rating: number }): VNode {
  return (
    <svg class="stars" viewBox="0 0 5 1" role="img" aria-label={`${rating} out of 5 stars`}>
      <rect width={rating} height={1} />
    </svg>
  );
}

/** `4.8 from 62 guests`. It renders nothing without reviews. */
export function RatingLine({
  rating: { averageRating, reviewCount },
}: {
  rating: RatingDto;
}): VNode | null {
  if (averageRating === null) return null;
  return (
    <span class="rating-line">
      <Stars rating={averageRating} />
      {averageRating.toFixed(1)} from {formatCount(reviewCount, 'guest')}
    </span>
  );
}
