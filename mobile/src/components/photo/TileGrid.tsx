import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

/** Lays its children out in three columns. */
export function TileGrid({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {Children.map(children, (tile) => (
        // Three exact thirds can round up past the row's width, which would wrap the last tile.
        <View className="w-[33.3%] p-1.5">{tile}</View>
      ))}
    </View>
  );
}
