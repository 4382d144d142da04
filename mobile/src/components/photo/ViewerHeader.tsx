import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

interface ViewerHeaderProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
}

/** The top bar of the full-screen image viewer. */
export function ViewerHeader({ title, subtitle, onClose }: ViewerHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-row items-center gap-2 bg-scrim px-2 pb-2"
      style={{ paddingTop: insets.top + 8 }}
    >
      <IconButton isPlain icon="close" label="Close" color="onPrimary" onPress={onClose} />
      <View className="flex-1">
        <Text role="heading" variant="row" color="onPrimary">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="onPrimary" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
