import { createContext, type ReactElement, useCallback, useRef } from 'react';
import { type ScrollViewProps, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

/** Room under the focused field for its error and for the footer above the keyboard. */
const KEYBOARD_CLEARANCE = 170;

/** Scrolls a view of the surrounding form to the top of the screen. */
export const RevealViewContext = createContext<(view: View) => void>(() => undefined);

export function FormScrollView({
  onScroll,
  children,
}: Pick<ScrollViewProps, 'onScroll' | 'children'>): ReactElement {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);

  const revealView = useCallback((view: View): void => {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top) => {
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top - 16) });
    });
  }, []);

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      onScroll={onScroll}
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <View ref={contentRef} collapsable={false} className="grow">
        <RevealViewContext value={revealView}>{children}</RevealViewContext>
      </View>
    </KeyboardAwareScrollView>
  );
}
