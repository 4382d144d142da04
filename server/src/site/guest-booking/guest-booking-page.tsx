import type { VNode } from 'preact';
import { findOpenLink, hasExpiredLink } from '../../bookings/guest-view/guest-booking.js';
import type { ReviewDto } from '../../reviews/dto/review.dto.js';
import type { Guide } from '../guides/guide.js';
import { GuideLayout } from '../layout/guide-layout.js';
import { ReviewSection } from '../reviews/review-section.js';
import type { PaymentProps } from './checkout-state.js';
import { ContactCard } from './contact-card.js';
import { GoodToKnowCard } from './good-to-know-card.js';
import { PaymentCard } from './payment-card.js';
import { StatusHeader } from './status-header.js';
import { TripSummaryCard } from './trip-summary-card.js';

interface GuestBookingPageProps extends PaymentProps {
  guide: Guide;
  review: ReviewDto | undefined;
}

export function GuestBookingPage({
  guide,
  booking,
  checkout,
  review,
}: GuestBookingPageProps): VNode {
  const paymentCard = <PaymentCard booking={booking} checkout={checkout} />;
  const tripCard = <TripSummaryCard booking={booking} guide={guide} />;
  // On a phone, a guest who follows a payment link sees its state without scrolling.
  const isPaymentFirst = findOpenLink(booking) !== undefined || hasExpiredLink(booking);
  const cards = isPaymentFirst ? [paymentCard, tripCard] : [tripCard, paymentCard];
  return (
    <GuideLayout guide={guide} title="Your booking">
      <div class="container section stack guest-booking">
        <StatusHeader booking={booking} checkout={checkout} />
        <ReviewSection booking={booking} review={review} />
        <div class="stack guest-booking-columns">
          {cards}
          <GoodToKnowCard booking={booking} />
          <ContactCard booking={booking} guide={guide} />
        </div>
      </div>
    </GuideLayout>
  );
}
