import { type ReactNode, useState } from 'react';
import { type ScrollViewProps, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface StatusBarBackdrop {
  onScroll: NonNullable<ScrollViewProps['onScroll']>;
  /** Render it after the scroll view. */
  backdrop: ReactNode;
}

/** Keeps a light status bar legible when a scroll or a pull moves the artwork from behind it. */
export function useStatusBarBackdrop(): StatusBarBackdrop {
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  return {
    onScroll: ({ nativeEvent }) => setIsScrolled(Math.abs(nativeEvent.contentOffset.y) > 8),
    backdrop: isScrolled && (
      <View className="absolute inset-x-0 top-0 bg-primary" style={{ height: insets.top }} />
    ),
  };
}
