import { type ReactElement, useState } from 'react';
import { FilterChips } from '@/components/FilterChips';
import { EmptyState } from '@/components/query/EmptyState';
import { Notice } from '@/components/query/Notice';
import { PagedList } from '@/components/query/PagedList';
import { QueryScreen } from '@/components/query/QueryScreen';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { useQuickBookAction } from '@/hooks/useQuickBookAction';
import { useReviews, useReviewSummary } from '@/services/reviewService';
import { formatCount } from '@/utils/formatText';
import { RatingCard } from './components/RatingCard';
import { ReviewCard } from './components/ReviewCard';
import { TrendCard } from './components/TrendCard';

const TITLE = 'Reviews';
const SUBJECT = 'your reviews';

const RATING_OPTIONS = [
  { value: undefined, label: 'All' },
  ...[5, 4, 3, 2, 1].map((rating) => ({ value: rating, label: formatCount(rating, 'star') })),
];

export function ReviewsScreen(): ReactElement {
  const [rating, setRating] = useState<number>();
  const summaryQuery = useReviewSummary();
  const reviewsQuery = useReviews(rating);
  const quickBookAction = useQuickBookAction();
  const empty = rating ? (
    <Notice
      icon="star-outline"
      title={`No ${rating}-star reviews`}
      message="Choose All to see every review."
    />
  ) : (
    <EmptyState
      scene="dusk"
      title="No reviews yet"
      message="When you mark a trip complete, the guest is invited to review it. Reviews show here and on your website."
      action={quickBookAction}
    />
  );
  return (
    <QueryScreen kind="detail" title={TITLE} query={summaryQuery} subject={SUBJECT}>
      {(summary) => (
        <Screen header={<ScreenHeader title={TITLE} />}>
          <PagedList
            query={reviewsQuery}
            subject={SUBJECT}
            skeletonHeights={[170, 170]}
            empty={empty}
            renderItem={(review) => <ReviewCard review={review} hasBookingLink />}
            header={
              summary.reviewCount > 0 && (
                <>
                  <RatingCard summary={summary} />
                  <TrendCard trend={summary.trend} />
                  <FilterChips
                    label="Rating"
                    options={RATING_OPTIONS}
                    value={rating}
                    onChange={setRating}
                  />
                </>
              )
            }
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
