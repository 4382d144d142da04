import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ColorName } from '@/constants/tokens';
import { useColors } from '@/hooks/useColors';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'onPrimary' },
  tonal: { className: 'bg-infoTint', color: 'info' },
  outline: { className: 'border border-border bg-surface', color: 'text' },
  danger: { className: 'bg-dangerFill', color: 'onPrimary' },
  dangerTonal: { className: 'bg-dangerTint', color: 'danger' },
} satisfies Record<string, { className: string; color: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  className = '',
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { color, className: variantClassName } = VARIANTS[variant];
  const sizeClassName = isCompact ? 'min-h-11 gap-1.5 px-2' : 'min-h-[52px] gap-2 px-4';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center rounded-control py-1 ${sizeClassName} ${variantClassName} ${isDisabled ? 'opacity-50' : ''} ${className}`}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isLoading && icon && <Icon name={icon} color={color} size={isCompact ? 18 : 20} />}
      <Text variant={isCompact ? 'action' : 'button'} color={color} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
