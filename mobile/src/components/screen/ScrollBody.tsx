import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRefreshControl } from './useRefreshControl';
import { useStatusBarBackdrop } from './useStatusBarBackdrop';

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
  const { onScroll, backdrop } = useStatusBarBackdrop();
  return (
    <>
      <ScrollView
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onScroll={hero ? onScroll : undefined}
      >
        {hero}
        <View className={`gap-3 px-4 pt-0.5 ${hasFloatingButton ? 'pb-24' : 'pb-6'}`}>
          {children}
        </View>
      </ScrollView>
      {backdrop}
    </>
  );
}
