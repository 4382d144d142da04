import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DISCARD_QUESTION } from '@/constants/discardQuestion';
import { Button } from './Button';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';
import { ThemeScope } from './theme/ThemeScope';
import { useSheetDrag } from './useSheetDrag';

interface SheetPanelProps extends SheetHeaderProps, PropsWithChildren {
  /** Fills the screen and does not scroll, for content that is a list of its own. */
  isFullHeight?: boolean;
}

interface SheetProps extends SheetPanelProps {
  /** Closing asks first. The content unmounts meanwhile, so its values belong in the caller. */
  isDirty?: boolean;
}

interface DiscardPanelProps {
  onDiscard: () => void;
  onCancel: () => void;
}

const ENTERING_ANIMATION = FadeInDown.duration(180);

function SheetPanel({
  isFullHeight = false,
  children,
  ...headerProps
}: SheetPanelProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { gesture, translateY } = useSheetDrag(headerProps.onClose);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translateY.get() }] }));
  const sizeStyle = isFullHeight ? { flex: 1 } : { flexShrink: 1 };
  return (
    // Both animations set `transform`, so each needs a view of its own.
    <Animated.View entering={ENTERING_ANIMATION} style={sizeStyle}>
      <Animated.View style={[sizeStyle, dragStyle]}>
        <View
          className="shrink grow rounded-t-sheet bg-surface"
          style={{ paddingBottom: insets.bottom }}
        >
          <GestureDetector gesture={gesture}>
            <View collapsable={false}>
              <SheetHeader {...headerProps} />
            </View>
          </GestureDetector>
          {isFullHeight ? (
            <View className="flex-1 gap-3 px-4">{children}</View>
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="gap-3 px-4 pb-4 pt-1"
            >
              {children}
            </ScrollView>
          )}
        </View>
      </Animated.View>
    </Animated.View>
  );
}

/** The confirmation dialog cannot appear above a sheet, so the sheet asks in its own panel. */
function DiscardPanel({ onDiscard, onCancel }: DiscardPanelProps): ReactElement {
  const { title, message, confirmLabel, cancelLabel } = DISCARD_QUESTION;
  return (
    <SheetPanel title={title} subtitle={message} onClose={onCancel}>
      <Button label={confirmLabel} variant="danger" onPress={onDiscard} />
      <Button label={cancelLabel} variant="outline" onPress={onCancel} />
    </SheetPanel>
  );
}

/** A bottom sheet, open while it is mounted. It covers toasts, so it shows its errors inline. */
export function Sheet({ isDirty = false, onClose, ...panelProps }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [isConfirming, setIsConfirming] = useState(false);

  function requestClose(): void {
    if (isConfirming) setIsConfirming(false);
    else if (isDirty) setIsConfirming(true);
    else onClose();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={panelProps.title}
      onRequestClose={requestClose}
    >
      <GestureHandlerRootView>
        <ThemeScope>
          <KeyboardAvoidingView
            behavior="padding"
            // The keyboard covers the padding for the home bar.
            keyboardVerticalOffset={-insets.bottom}
            style={{ flex: 1, justifyContent: 'flex-end', paddingTop: insets.top + 24 }}
          >
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={requestClose}
              className="absolute inset-0 bg-scrim outline-none"
            />
            {isConfirming ? (
              <DiscardPanel onDiscard={onClose} onCancel={() => setIsConfirming(false)} />
            ) : (
              <SheetPanel {...panelProps} onClose={requestClose} />
            )}
          </KeyboardAvoidingView>
        </ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}
