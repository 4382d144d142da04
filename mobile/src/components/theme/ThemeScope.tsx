import { vars } from 'nativewind';
import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { useColors } from '@/hooks/useColors';

/** Defines the color variables that class names use. Each separate view tree needs one. */
export function ThemeScope({ children }: PropsWithChildren): ReactElement {
  const colors = useColors();
  const variables = useMemo(() => vars(colors), [colors]);
  return (
    <View className="flex-1" style={variables}>
      {children}
    </View>
  );
}
