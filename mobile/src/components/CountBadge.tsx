import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

const MAX_COUNT = 99;

interface CountBadgeProps {
  count: number;
  /** Sets the fill and the position. */
  className: string;
}

/** A number in a circle. The control around it includes the count in its accessible name. */
export function CountBadge({ count, className }: CountBadgeProps): ReactElement | null {
  if (count === 0) return null;
  return (
    <View
      aria-hidden
      className={`h-5 min-w-5 items-center justify-center rounded-full px-1.5 ${className}`}
    >
      <Text variant="micro" color="onPrimary" allowFontScaling={false}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}
