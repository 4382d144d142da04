import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Card } from '@/components/Card';
import { Touchable } from '@/components/Touchable';
import type { Review } from '@/services/reviewService';
import { ReviewContent } from './ReviewContent';
import { ReviewReply } from './ReviewReply';

interface ReviewCardProps {
  review: Review;
  hasBookingLink?: boolean;
}

export function ReviewCard({ review, hasBookingLink = false }: ReviewCardProps): ReactElement {
  const navigation = useNavigation();
  const { bookingId } = review;
  const content = <ReviewContent review={review} />;
  return (
    <Card>
      {hasBookingLink && bookingId ? (
        <Touchable
          accessibilityHint="Opens the booking"
          onPress={() => navigation.navigate('BookingDetail', { bookingId })}
        >
          {content}
        </Touchable>
      ) : (
        content
      )}
      <ReviewReply review={review} />
    </Card>
  );
}
