import type { VNode } from 'preact';
import { formatCount } from '../../common/format/format-count.js';
import type { ReviewSummaryDto } from '../../reviews/dto/review-summary.dto.js';
import { Stars } from './stars.js';

export function RatingSummary({ summary }: { summary: ReviewSummaryDto }): VNode {
  const averageRating = summary.averageRating ?? 0;
  return (
    <div class="card card-body rating-summary">
      <div class="rating-average">
        <p class="figure">{averageRating.toFixed(1)}</p>
        <Stars rating={averageRating} />
        <p class="caption">{formatCount(summary.reviewCount, 'review')}</p>
      </div>
      <div class="rating-bars">
        {summary.ratingCounts.map(({ rating, reviewCount }) => (
          <p
            class="caption"
            role="img"
            aria-label={`${formatCount(rating, 'star')}: ${reviewCount}`}
          >
            <span>{rating}</span>
            <svg>
              <rect
                width={`${Math.ceil((reviewCount / summary.reviewCount) * 100)}%`}
                height="100%"
                rx={4}
              />
            </svg>
            <span>{reviewCount}</span>
          </p>
        ))}
      </div>
    </div>
  );
}
