import type { VNode } from 'preact';
import type { ReviewSummaryDto } from '../../reviews/dto/review-summary.dto.js';
import type { ReviewPageDto } from '../../reviews/dto/review.dto.js';
import { EmptyState } from '../components/empty-state.js';
import type { Guide } from '../guides/guide.js';
import { GuideLayout } from '../layout/guide-layout.js';
import { RatingSummary } from './rating-summary.js';
import { ReviewCard } from './review-card.js';

interface ReviewsPageProps {
  guide: Guide;
  summary: ReviewSummaryDto;
  reviews: ReviewPageDto;
}

function ReviewList({ guide, summary, reviews }: ReviewsPageProps): VNode {
  return (
    <div class="reviews-layout">
      <RatingSummary summary={summary} />
      <div class="stack">
        {reviews.items.map((review) => (
          <ReviewCard review={review} guideName={guide.name} />
        ))}
        {reviews.nextCursor && (
          <a class="button button-secondary" rel="next" href={`?cursor=${reviews.nextCursor}`}>
            Older reviews
          </a>
        )}
      </div>
    </div>
  );
}

export function ReviewsPage(props: ReviewsPageProps): VNode {
  const { guide, summary } = props;
  const description = `Every review comes from a guest who took a trip with ${guide.name}.`;
  return (
    <GuideLayout
      guide={guide}
      section="Reviews"
      title="Reviews"
      metadata={{ url: `${guide.url}/reviews`, description }}
    >
      <div class="container section stack">
        <div class="stack tight">
          <h1>Reviews</h1>
          <p class="muted">{description}</p>
        </div>
        {summary.reviewCount > 0 ? (
          <ReviewList {...props} />
        ) : (
          <EmptyState
            scene="dusk"
            title="No reviews yet"
            message="Take a trip and write the first one."
          >
            <a class="button" href={`${guide.path}#trips`}>
              See trips
            </a>
          </EmptyState>
        )}
      </div>
    </GuideLayout>
  );
}
