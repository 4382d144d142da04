import type { ReactElement } from 'react';
import type { ColorName } from '@/constants/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => unknown;
  color?: ColorName;
  /** Omits the circle around the icon. */
  isPlain?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  isPlain = false,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`size-11 items-center justify-center rounded-full ${isPlain ? '' : 'border border-border bg-surface'} ${isDisabled ? 'opacity-40' : ''}`}
    >
      <Icon name={icon} color={color} size={21} />
    </Touchable>
  );
}
