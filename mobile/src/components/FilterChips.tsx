import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip } from './Chip';
import type { ChoiceProps } from './SegmentedControl';

/** Keeps part of the previous chip visible beside the selected one. */
const SELECTED_CHIP_INSET = 96;

/** A single choice in a row that scrolls to the edges of the screen, and to the selected chip. */
export function FilterChips<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const [offsetsByKey, setOffsetsByKey] = useState<Record<string, number>>({});
  const selectedOffset = offsetsByKey[String(value)] ?? 0;
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedOffset - SELECTED_CHIP_INSET) });
  }, [selectedOffset]);

  function storeOffset(key: string, offset: number): void {
    setOffsetsByKey((offsets) => ({ ...offsets, [key]: offset }));
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
    >
      <View role="radiogroup" aria-label={label} className="flex-row gap-2 px-4">
        {options.map((option) => (
          <View
            key={String(option.value)}
            onLayout={({ nativeEvent }) => storeOffset(String(option.value), nativeEvent.layout.x)}
          >
            <Chip
              label={option.label}
              isSelected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          </View>
        ))}
      </View>
    </ScrollView>
  );
}
