import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Text } from '@/components/Text';
import type { Review } from '@/services/reviewService';
import { joinDetails } from '@/utils/formatText';
import { formatShortDate } from '@/utils/formatTime';
import { Stars } from './Stars';

/** What the guest wrote, without the reply. */
export function ReviewContent({ review }: { review: Review }): ReactElement {
  return (
    <View className="gap-2">
      <View className="flex-row gap-3">
        <Avatar name={review.authorName} />
        <View className="flex-1 justify-center">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text variant="row" className="shrink">
              {review.authorName}
            </Text>
            <Stars rating={review.rating} />
          </View>
          <Text variant="caption" color="textMuted">
            {joinDetails(review.tripTitle, formatShortDate(review.localDate))}
          </Text>
        </View>
      </View>
      {review.text ? <Text>{review.text}</Text> : null}
    </View>
  );
}
