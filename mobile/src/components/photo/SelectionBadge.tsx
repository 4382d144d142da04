import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../Text';

/** `index` is the tile's index in the selection, or -1. */
export function SelectionBadge({ index }: { index: number }): ReactElement {
  return (
    <View
      className={`min-h-7 min-w-7 items-center justify-center rounded-full border-2 border-onPrimary ${index < 0 ? 'bg-scrim' : 'bg-primary'}`}
    >
      {index >= 0 && (
        <Text variant="tag" color="onPrimary">
          {index + 1}
        </Text>
      )}
    </View>
  );
}
