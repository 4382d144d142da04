import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactElement, type ReactNode, useContext } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineBanner } from '../offline/OfflineBanner';

interface ScreenProps extends PropsWithChildren {
  /** Stays fixed below the status bar. Without it, the content draws artwork behind that bar. */
  header?: ReactNode;
  /** Stays fixed above the home bar, and above the keyboard. */
  footer?: ReactNode;
}

/** The frame of every screen: background, status bar and safe areas. */
export function Screen({ header, footer, children }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  return (
    <View
      role="main"
      className="flex-1 bg-background"
      style={{ paddingTop: header ? insets.top : 0, paddingBottom: footer ? 0 : bottomInset }}
    >
      {isFocused && <StatusBar style={header ? 'auto' : 'light'} />}
      {header}
      {header ? <OfflineBanner isCompact /> : null}
      <View className="flex-1">{children}</View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            className="gap-3 border-t border-border bg-surface px-4 pt-3"
            style={{ paddingBottom: bottomInset + 12 }}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
