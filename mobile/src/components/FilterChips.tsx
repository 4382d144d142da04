import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip } from './Chip';
import type { ChoiceProps } from './SegmentedControl';

/** A single choice in a row that scrolls to the edges of the screen. */
export function FilterChips<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
    >
      <View role="radiogroup" aria-label={label} className="flex-row gap-2 px-4">
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </ScrollView>
  );
}
