import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface SelectBoxProps {
  /** Precedes the value in the accessible name. */
  label: string;
  valueText: string;
  icon?: IconName;
  isInvalid?: boolean;
  hasChevron?: boolean;
  onPress: () => void;
}

/** Looks like a text input, and opens a picker. */
export function SelectBox({
  label,
  valueText,
  icon,
  isInvalid = false,
  hasChevron = false,
  onPress,
}: SelectBoxProps): ReactElement {
  return (
    <Touchable
      aria-label={`${label}, ${valueText}`}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      className={`min-h-[52px] flex-row items-center gap-2.5 rounded-control border bg-surface px-3.5 py-1 ${isInvalid ? 'border-danger' : 'border-inputBorder'}`}
    >
      {icon && <Icon name={icon} />}
      <Text variant="input" numberOfLines={2} className="flex-1">
        {valueText}
      </Text>
      {hasChevron && <Icon name="chevron-down" size={18} />}
    </Touchable>
  );
}
