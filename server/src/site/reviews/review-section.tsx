import { checkmarkCircle } from 'ionicons/icons';
import type { VNode } from 'preact';
import type { GuestBooking } from '../../bookings/guest-view/guest-booking.js';
import { REVIEW_ANCHOR } from '../../reviews/build-review-invitation.js';
import type { ReviewDto } from '../../reviews/dto/review.dto.js';
import { Notice } from '../components/notice.js';
import { ReviewCard } from './review-card.js';
import { ReviewForm } from './review-form.js';

interface ReviewSectionProps {
  booking: GuestBooking;
  review: ReviewDto | undefined;
}

/** `Dana Whitfield` becomes `Dana W.`, so that a full name is published only by choice. */
function abbreviateName(name: string): string {
  return name.replace(/ (?:.* )?(\S)\S*$/u, ' $1.');
}

/** The review form of a completed booking, or the review that its guest posted. */
export function ReviewSection({ booking, review }: ReviewSectionProps): VNode | null {
  if (booking.status !== 'completed') return null;
  if (review) {
    return (
      <section id={REVIEW_ANCHOR} class="stack" aria-label="Your review">
        <Notice tone="success" icon={checkmarkCircle}>
          Thank you. Your review is posted.
        </Notice>
        <ReviewCard review={review} guideName={booking.business.name} />
      </section>
    );
  }
  const values = { authorName: abbreviateName(booking.guestName) };
  return (
    <section id={REVIEW_ANCHOR} class="card card-body stack">
      <h2 class="card-title">How was your trip?</h2>
      <ReviewForm booking={booking} form={{ values, errors: {} }} />
    </section>
  );
}
