import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatMonth } from '@/utils/formatTime';
import { shiftMonth } from '@/utils/localTime';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

interface MonthSwitcherProps {
  month: string;
  onChange: (month: string) => void;
}

export function MonthSwitcher({ month, onChange }: MonthSwitcherProps): ReactElement {
  return (
    <View className="flex-row items-center justify-between">
      <IconButton
        icon="chevron-back"
        label="Previous month"
        onPress={() => onChange(shiftMonth(month, -1))}
      />
      <Text variant="section">{formatMonth(month)}</Text>
      <IconButton
        icon="chevron-forward"
        label="Next month"
        onPress={() => onChange(shiftMonth(month, 1))}
      />
    </View>
  );
}
