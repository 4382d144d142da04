import { buildTripCoverUrl } from '../booking-emails/email-parts.js';
import type { GuestBooking } from '../bookings/guest-view/guest-booking.js';
import { formatFullDate } from '../common/format/format-time.js';
import type { EmailBody } from '../mail/layout/email-content.js';

/** The id of the review section on the guest's booking page. */
export const REVIEW_ANCHOR = 'review';

export function buildReviewInvitation(booking: GuestBooking): EmailBody {
  return {
    subject: `How was your trip with ${booking.business.name}?`,
    coverUrl: buildTripCoverUrl(booking),
    heading: 'Thanks for fishing with us',
    paragraphs: [
      `Hi ${booking.guestName},`,
      'Would you tell other anglers how it went? A rating and a few words take about a minute.',
    ],
    detailGroups: [
      [
        { label: 'Trip', value: booking.tripTitle },
        { label: 'Date', value: formatFullDate(booking.localStart) },
      ],
    ],
    action: { label: 'Write a review', url: `${booking.url}#${REVIEW_ANCHOR}` },
  };
}
