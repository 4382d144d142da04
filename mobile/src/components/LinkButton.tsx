import type { ReactElement } from 'react';
import type { ColorName } from '@/constants/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface LabelledAction {
  label: string;
  onPress: () => unknown;
  accessibilityLabel?: string;
}

interface LinkButtonProps extends LabelledAction {
  icon?: IconName;
  color?: ColorName;
  className?: string;
}

export function LinkButton({
  label,
  onPress,
  accessibilityLabel = label,
  icon,
  color = 'link',
  className = '',
}: LinkButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className={`min-h-11 min-w-11 flex-row items-center justify-center gap-1.5 ${className}`}
    >
      {icon && <Icon name={icon} color={color} size={18} />}
      <Text variant="action" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}
