import type { VNode } from 'preact';
import { formatLocal } from '../../common/format/format-time.js';
import type { ReviewDto } from '../../reviews/dto/review.dto.js';
import { Stars } from './stars.js';

export type PublicReview = Pick<
  ReviewDto,
  'rating' | 'text' | 'reply' | 'authorName' | 'tripTitle' | 'localDate'
>;

function getInitials(name: string): string {
  const initials = name.split(' ').map(([initial]) => initial);
  return initials.slice(0, 2).join('').toUpperCase();
}

export function ReviewCard({
  review,
  guideName,
}: {
  review: PublicReview;
  guideName: string;
}): VNode {
  const details = [review.tripTitle, formatLocal(review.localDate, 'MMM yyyy')];
  return (
    <article class="card card-body review">
      <div class="review-author">
        <span class="icon-well tone-info" aria-hidden="true">
          {getInitials(review.authorName)}
        </span>
        <div>
          <strong>{review.authorName}</strong>
          <p class="caption">{details.filter(Boolean).join(' · ')}</p>
        </div>
      </div>
      <Stars rating={review.rating} />
      {review.text && <p class="multiline">{review.text}</p>}
      {review.reply && (
        <div class="review-reply">
          <p class="caption">Reply from {guideName}</p>
          <p class="multiline">{review.reply}</p>
        </div>
      )}
    </article>
  );
}
