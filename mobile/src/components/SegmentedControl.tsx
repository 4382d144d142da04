import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SHADOWS } from '@/constants/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ChoiceProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-control bg-segmentTrack">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 flex-1 p-[3px]"
          >
            <View
              style={isSelected ? SHADOWS.card : undefined}
              className={`grow items-center justify-center rounded-[10px] ${isSelected ? 'bg-segmentSelected' : ''}`}
            >
              <Text
                variant="label"
                color={isSelected ? 'link' : 'neutral'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
