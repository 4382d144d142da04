import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import type { ReviewSummary } from '@/services/reviewService';
import { formatCount } from '@/utils/formatText';
import { Stars } from './Stars';

/** Three columns rather than five rows, so that the bars align whatever the width of a count. */
function RatingBars({
  summary: { ratingCounts, reviewCount: totalCount },
}: {
  summary: ReviewSummary;
}): ReactElement {
  const description = ratingCounts
    .map(({ rating, reviewCount }) => `${formatCount(rating, 'star')}: ${reviewCount}`)
    .join(', ');
  return (
    <View accessible role="img" aria-label={description} className="flex-1 flex-row gap-2">
      <View className="items-center gap-0.5">
        {ratingCounts.map(({ rating }) => (
          <Text key={rating} variant="caption" color="textMuted">
            {rating}
          </Text>
        ))}
      </View>
      <View className="flex-1 justify-around gap-0.5">
        {ratingCounts.map(({ rating, reviewCount }) => (
          <View key={rating} className="h-2 rounded-full bg-neutralTint">
            <View
              className={`h-2 rounded-full bg-warningFill ${reviewCount > 0 ? 'min-w-1' : ''}`}
              style={{ width: `${(reviewCount / totalCount) * 100}%` }}
            />
          </View>
        ))}
      </View>
      <View className="items-end gap-0.5">
        {ratingCounts.map(({ rating, reviewCount }) => (
          <Text key={rating} variant="caption" color="textMuted">
            {reviewCount}
          </Text>
        ))}
      </View>
    </View>
  );
}

export function RatingCard({ summary }: { summary: ReviewSummary }): ReactElement {
  const averageRating = summary.averageRating ?? 0;
  return (
    <Card className="flex-row items-center gap-5 p-4">
      <View className="items-center gap-0.5">
        <Text variant="display" style={{ fontSize: 44, lineHeight: 54 }}>
          {averageRating.toFixed(1)}
        </Text>
        <Stars rating={averageRating} />
        <Text variant="caption" color="textMuted">
          {formatCount(summary.reviewCount, 'review')}
        </Text>
      </View>
      <RatingBars summary={summary} />
    </Card>
  );
}
