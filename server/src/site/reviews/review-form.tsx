import type { VNode } from 'preact';
import type { GuestBooking } from '../../bookings/guest-view/guest-booking.js';
import { formatCount } from '../../common/format/format-count.js';
import { MAX_REVIEW_LENGTH } from '../../reviews/dto/review.dto.js';
import { ErrorSummary } from '../components/error-summary.js';
import { TextField } from '../components/text-field.js';
import type { FormState } from '../http/validate-form.js';

const RATINGS = [1, 2, 3, 4, 5];

export const REVIEW_ERROR_MESSAGES = {
  rating: 'Choose from one to five stars.',
  text: `Use at most ${formatCount(MAX_REVIEW_LENGTH, 'character')} in your review.`,
  authorName: 'Enter a name to show, in up to 100 characters.',
};

function RatingField({ form }: { form: FormState }): VNode {
  return (
    <fieldset id="rating">
      <legend class="field-label">Your rating</legend>
      <div class="star-input">
        {RATINGS.map((rating) => (
          <label>
            <input
              type="radio"
              name="rating"
              value={rating}
              checked={form.values.rating === String(rating)}
              aria-label={formatCount(rating, 'star')}
              required
            />
          </label>
        ))}
      </div>
      {form.errors.rating && <p class="field-error">{form.errors.rating}</p>}
    </fieldset>
  );
}

export function ReviewForm({ booking, form }: { booking: GuestBooking; form: FormState }): VNode {
  return (
    <form class="stack" method="post" action={`/bookings/${booking.accessToken}/review`}>
      <ErrorSummary title="Your review isn’t posted yet" errors={form.errors} />
      <RatingField form={form} />
      <TextField
        form={form}
        name="text"
        label="Your review"
        type="multiline"
        maxLength={MAX_REVIEW_LENGTH}
        isOptional
      />
      <TextField
        form={form}
        name="authorName"
        label="Name to show"
        maxLength={100}
        hint="Your review is public, and can’t be changed once it’s posted."
      />
      <button class="button">Post review</button>
    </form>
  );
}
