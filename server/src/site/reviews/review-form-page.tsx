import type { VNode } from 'preact';
import type { GuestBooking } from '../../bookings/guest-view/guest-booking.js';
import type { Guide } from '../guides/guide.js';
import type { FormState } from '../http/validate-form.js';
import { GuideLayout } from '../layout/guide-layout.js';
import { ReviewForm } from './review-form.js';

interface ReviewFormPageProps {
  guide: Guide;
  booking: GuestBooking;
  form: FormState;
}

/** Shows the review form of the booking page again, with its errors. */
export function ReviewFormPage({ guide, booking, form }: ReviewFormPageProps): VNode {
  return (
    <GuideLayout guide={guide} title="Your review">
      <div class="container narrow section stack">
        <h1>How was your trip?</h1>
        <div class="card card-body">
          <ReviewForm booking={booking} form={form} />
        </div>
        <a class="text-link" href={booking.url}>
          Back to your booking
        </a>
      </div>
    </GuideLayout>
  );
}
