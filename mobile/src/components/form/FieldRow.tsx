import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

interface FieldRowProps extends PropsWithChildren {
  /** The relative width of each child. The default is equal widths. */
  weights?: number[];
}

/** Places fields side by side. */
export function FieldRow({ weights = [], children }: FieldRowProps): ReactElement {
  return (
    <View className="flex-row gap-3">
      {Children.map(children, (child, index) =>
        child ? <View style={{ flex: weights[index] ?? 1 }}>{child}</View> : null,
      )}
    </View>
  );
}
