import type { ReactElement } from 'react';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Set it, to true or false, when the chip is one choice of a group. */
  isSelected?: boolean;
  isStruckOut?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
  className?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  isStruckOut = false,
  icon,
  trailingIcon,
  accessibilityLabel = label,
  className = 'px-3.5',
}: ChipProps): ReactElement {
  const unselectedColor = isStruckOut ? 'textMuted' : 'text';
  const unselectedClassName = isStruckOut
    ? 'border-transparent bg-surfaceMuted'
    : 'border-inputBorder bg-surface';
  const color = isSelected ? 'onPrimary' : unselectedColor;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={onPress}
      className={`min-h-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-control border ${isSelected ? 'border-primary bg-primary' : unselectedClassName} ${className}`}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text
        variant="label"
        color={color}
        numberOfLines={1}
        className={`shrink ${isStruckOut ? 'line-through' : ''}`}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}
