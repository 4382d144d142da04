import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';

const STAR_NUMBERS = [1, 2, 3, 4, 5];

/** Rounds `rating` to the nearest half star. */
function getStarIcon(starNumber: number, rating: number): IconName {
  if (rating >= starNumber - 0.25) return 'star';
  return rating >= starNumber - 0.75 ? 'star-half' : 'star-outline';
}

export function Stars({ rating }: { rating: number }): ReactElement {
  return (
    <View accessible role="img" aria-label={`${rating} out of 5 stars`} className="flex-row">
      {STAR_NUMBERS.map((starNumber) => (
        <Icon
          key={starNumber}
          name={getStarIcon(starNumber, rating)}
          size={16}
          color="warningFill"
        />
      ))}
    </View>
  );
}
