import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { SHADOWS, type Tone } from '@/constants/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

function renderToast(
  { text1, isVisible }: ToastConfigParams<unknown>,
  icon: IconName,
  tone: Tone,
): ReactElement {
  return (
    <View
      role="status"
      aria-hidden={!isVisible}
      style={isVisible ? SHADOWS.toast : undefined}
      className="min-h-12 max-w-[90%] flex-row items-center gap-2 rounded-sheet border border-border bg-surface px-4 py-2"
    >
      <Icon name={icon} color={tone} size={22} />
      <Text variant="action" className="shrink">
        {text1}
      </Text>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: (toast) => renderToast(toast, 'checkmark-circle', 'success'),
  error: (toast) => renderToast(toast, 'alert-circle', 'danger'),
  info: (toast) => renderToast(toast, 'information-circle', 'info'),
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + 8} />;
}
