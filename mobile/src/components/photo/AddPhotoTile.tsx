import type { ReactElement } from 'react';
import { Icon } from '../Icon';
import type { LabelledAction } from '../LinkButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export function AddPhotoTile({
  label,
  accessibilityLabel = label,
  onPress,
  className,
}: LabelledAction & { className: string }): ReactElement {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className={`items-center justify-center gap-0.5 rounded-control border border-dashed border-link ${className}`}
    >
      <Icon name="camera-outline" size={24} color="link" />
      <Text variant="label" color="link">
        {label}
      </Text>
    </Touchable>
  );
}
