import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  onClose: () => void;
}

export function SheetHeader({ title, subtitle, leading, onClose }: SheetHeaderProps): ReactElement {
  return (
    <>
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
        <IconButton isPlain icon="close" label="Close" color="textMuted" onPress={onClose} />
      </View>
    </>
  );
}
