import type { ReactElement } from 'react';
import { SHADOWS } from '@/constants/tokens';
import { Icon } from './Icon';
import type { LabelledAction } from './LinkButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The main "add" action of a list screen. Its list needs `hasFloatingButton`. */
export function FloatingButton({ label, onPress }: LabelledAction): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={SHADOWS.floating}
      className="absolute bottom-4 right-4 min-h-[52px] flex-row items-center gap-2 rounded-full bg-primary px-5"
    >
      <Icon name="add" color="onPrimary" />
      <Text variant="row" color="onPrimary">
        {label}
      </Text>
    </Touchable>
  );
}
