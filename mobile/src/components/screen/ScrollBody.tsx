import { type PropsWithChildren, type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRefreshControl } from './useRefreshControl';

interface ScrollBodyProps extends PropsWithChildren {
  /** Full-width artwork that starts behind the status bar and scrolls with the content. */
  hero?: ReactNode;
  hasFloatingButton?: boolean;
}

/** The scrolling content of a screen, with the gutter and pull-to-refresh. */
export function ScrollBody({
  hero,
  hasFloatingButton = false,
  children,
}: ScrollBodyProps): ReactElement {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(hero ? insets.top : 0);
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <>
      <ScrollView
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 8)}
      >
        {hero}
        <View className={`gap-3 px-4 pt-0.5 ${hasFloatingButton ? 'pb-24' : 'pb-6'}`}>
          {children}
        </View>
      </ScrollView>
      {hero && isScrolled ? (
        // Keeps the light status bar legible once the hero has moved from behind it.
        <View className="absolute inset-x-0 top-0 bg-primary" style={{ height: insets.top }} />
      ) : null}
    </>
  );
}
