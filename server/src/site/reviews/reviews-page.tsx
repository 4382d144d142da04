import type { VNode } from 'preact';
import type { ReviewSummaryDto } from '../../reviews/dto/review-summary.dto.js';
import type { ReviewPageDto } from '../../reviews/dto/review.dto.js';
import { EmptySection } from '../components/empty-section.js';
import { Pager } from '../components/pager.js';
import type { Guide } from '../guides/guide.js';
import { SectionLayout } from '../layout/section-layout.js';
import { RatingSummary } from './rating-summary.js';
import { ReviewCard } from './review-card.js';

interface ReviewsPageProps {
  guide: Guide;
  summary: ReviewSummaryDto;
  page: ReviewPageDto;
  /** The cursor that `page` was loaded with. */
  cursor: string | undefined;
}

function ReviewList({ guide, summary, page, cursor }: ReviewsPageProps): VNode {
  return (
    <div class="reviews-layout">
      <RatingSummary summary={summary} />
      <div class="stack">
        {page.items.map((review) => (
          <ReviewCard review={review} guideName={guide.name} />
        ))}
        <Pager
          name="reviews"
          path={`${guide.path}/reviews`}
          cursor={cursor}
          nextCursor={page.nextCursor}
        />
      </div>
    </div>
  );
}

export function ReviewsPage(props: ReviewsPageProps): VNode {
  const { guide, summary } = props;
  return (
    <SectionLayout
      guide={guide}
      section="Reviews"
      title="Reviews"
      description={`From guests who took a trip with ${guide.name}`}
    >
      {summary.reviewCount > 0 ? (
        <ReviewList {...props} />
      ) : (
        <EmptySection
          guide={guide}
          scene="dusk"
          title="No reviews yet"
          message="Take a trip and write the first one."
        />
      )}
    </SectionLayout>
  );
}
