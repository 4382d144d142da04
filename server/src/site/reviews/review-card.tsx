import type { VNode } from 'preact';
import { formatShortDate } from '../../common/format/format-time.js';
import type { ReviewDto } from '../../reviews/dto/review.dto.js';
import { Stars } from './stars.js';

export type PublicReview = Pick<
  ReviewDto,
  'rating' | 'text' | 'reply' | 'authorName' | 'tripTitle' | 'localDate'
>;

function getInitials(name: string): string {
  const [firstInitial, ...otherInitials] = name.split(' ').map(([initial]) => initial);
  return [firstInitial, otherInitials.at(-1)].join('').toUpperCase();
}

export function ReviewCard({
  review,
  guideName,
}: {
  review: PublicReview;
  guideName: string;
}): VNode {
  return (
    <article class="card card-body review">
      <div class="review-author">
        <span class="icon-well tone-info" aria-hidden="true">
          {getInitials(review.authorName)}
        </span>
        <div>
          <strong>{review.authorName}</strong>
          {review.tripTitle && <p class="caption">{review.tripTitle}</p>}
        </div>
      </div>
      <div class="cluster spread">
        <Stars rating={review.rating} />
        <time class="caption" dateTime={review.localDate}>
          {formatShortDate(review.localDate)}
        </time>
      </div>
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
