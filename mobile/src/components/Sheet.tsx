import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { ThemeScope } from './theme/ThemeScope';

interface SheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  onClose: () => void;
  /** Fills the screen and does not scroll, for content that is a list of its own. */
  isFullHeight?: boolean;
}

const ENTERING_ANIMATION = FadeInDown.duration(180);

/** A bottom sheet, open while it is mounted. It covers toasts, so it shows its errors inline. */
export function Sheet({
  title,
  subtitle,
  leading,
  onClose,
  isFullHeight = false,
  children,
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <ThemeScope>
        <KeyboardAvoidingView
          behavior="padding"
          style={{ flex: 1, justifyContent: 'flex-end', paddingTop: insets.top + 24 }}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            className="absolute inset-0 bg-scrim outline-none"
          />
          <Animated.View
            entering={ENTERING_ANIMATION}
            style={isFullHeight ? { flex: 1 } : { flexShrink: 1 }}
          >
            <View
              className="shrink grow rounded-t-sheet bg-surface"
              style={{ paddingBottom: insets.bottom }}
            >
              <View className="mt-2.5 h-1 w-10 self-center rounded-full bg-inputBorder" />
              <View className="flex-row items-center gap-3 py-2 pl-4 pr-1.5">
                {leading}
                <View className="flex-1">
                  <Text role="heading" variant="heading">
                    {title}
                  </Text>
                  {subtitle ? (
                    <Text variant="caption" color="textMuted">
                      {subtitle}
                    </Text>
                  ) : null}
                </View>
                <IconButton
                  isPlain
                  icon="close"
                  label="Close"
                  color="textMuted"
                  onPress={onClose}
                />
              </View>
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
        </KeyboardAvoidingView>
      </ThemeScope>
    </Modal>
  );
}
