import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatCount } from '@/utils/formatText';
import { formatLocal, formatLongDate } from '@/utils/formatTime';

const APPEARANCES = {
  selected: { className: 'bg-primary', color: 'onPrimary', variant: 'action' },
  open: { className: 'bg-infoTint', color: 'info', variant: 'action' },
  closed: { className: '', color: 'textMuted', variant: 'body' },
} as const;

interface SlotDayCellProps {
  date: string;
  slotCount: number;
  isSelected: boolean;
  onPress: () => void;
}

export function SlotDayCell({
  date,
  slotCount,
  isSelected,
  onPress,
}: SlotDayCellProps): ReactElement {
  const unselectedState = slotCount > 0 ? 'open' : 'closed';
  const { className, ...textProps } = APPEARANCES[isSelected ? 'selected' : unselectedState];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatLongDate(date)}, ${formatCount(slotCount, 'open time')}`}
      disabled={slotCount === 0}
      onPress={onPress}
      className="flex-1 p-px"
    >
      <View
        className={`m-px min-h-[42px] items-center justify-center rounded-control ${className}`}
      >
        <Text {...textProps}>{formatLocal(date, 'd')}</Text>
      </View>
    </Touchable>
  );
}
