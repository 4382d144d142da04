import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { type ColorName, TEXT_STYLES } from '@/constants/tokens';
import { useColors } from '@/hooks/useColors';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: ColorName;
}

export const MAX_FONT_SCALE = 1.6;

export function Text({
  variant = 'body',
  color = 'text',
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      aria-level={props.role === 'heading' ? 1 : undefined}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TEXT_STYLES[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}
