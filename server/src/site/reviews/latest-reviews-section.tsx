import type { VNode } from 'preact';
import { Section } from '../components/section.js';
import type { Guide } from '../guides/guide.js';
import { type PublicReview, ReviewCard } from './review-card.js';

export function LatestReviewsSection({
  guide,
  reviews,
}: {
  guide: Guide;
  reviews: PublicReview[];
}): VNode | null {
  if (reviews.length === 0) return null;
  return (
    <Section
      id="reviews"
      title="Latest reviews"
      link={{ href: `${guide.path}/reviews`, label: 'All reviews' }}
    >
      <div class="card-grid">
        {reviews.map((review) => (
          <ReviewCard review={review} guideName={guide.name} />
        ))}
      </div>
    </Section>
  );
}
