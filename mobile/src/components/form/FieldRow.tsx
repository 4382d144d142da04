import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

/** Places fields side by side in equal widths. */
export function FieldRow({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="flex-row gap-3">
      {Children.map(children, (child) => (child ? <View className="flex-1">{child}</View> : null))}
    </View>
  );
}
