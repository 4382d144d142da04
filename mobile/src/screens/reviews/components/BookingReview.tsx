import type { ReactElement } from 'react';
import { useAdapters } from '@/adapters/Adapters';
import { IconWell } from '@/components/IconWell';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { useBusiness } from '@/hooks/useAccount';
import { useBookingReview } from '@/services/reviewService';
import type { BookingDetail } from '@/types/models';
import { showError } from '@/utils/feedback';
import { getFirstName } from '@/utils/formatText';
import { openTextMessage } from '@/utils/openTextMessage';
import { ReviewCard } from './ReviewCard';

/** The review of a completed booking, or a row that sends its guest the link to write one. */
export function BookingReview({ booking }: { booking: BookingDetail }): ReactElement | null {
  const business = useBusiness();
  const { shareLink } = useAdapters();
  const { data: review, isLoading } = useBookingReview(booking.id);
  if (isLoading) return null;
  if (review) return <ReviewCard review={review} />;

  const { guestName, guestPhone, guestPageUrl } = booking;
  const url = `${guestPageUrl}#review`;
  const message = `Thanks for fishing with ${business.name}, ${getFirstName(guestName)}! Would you leave us a review?`;
  return (
    <ListCard>
      <ListRow
        title={guestPhone ? 'Text the review link' : 'Share the review link'}
        subtitle={review === null ? 'No review yet' : 'Couldn’t check for a review'}
        leading={<IconWell icon="star-outline" tone="warning" />}
        onPress={() =>
          guestPhone
            ? openTextMessage(guestPhone, `${message} ${url}`)
            : shareLink(message, url).catch(showError)
        }
      />
    </ListCard>
  );
}
