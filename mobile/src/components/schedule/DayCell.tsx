import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatCount } from '@/utils/formatText';
import { formatLocal, formatLongDate } from '@/utils/formatTime';
import { coversDate } from '@/utils/localTime';
import { listConflicts, type ScheduleItem } from '@/utils/scheduleItems';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { ConflictBadge } from './ConflictBadge';
import { Hatching } from './Hatching';

interface DayCellProps {
  date: string;
  /** The items on this date. */
  items: ScheduleItem[];
  isSelected: boolean;
  isToday: boolean;
  isClosed: boolean;
  onPress: () => void;
  onLongPress?: () => void;
}

const MAX_MARK_COUNT = 3;

function getMarkClassName(item: ScheduleItem): string {
  if (item.kind !== 'booking') return 'bg-neutralFill';
  return item.booking.status === 'pending' ? 'bg-warningFill' : 'bg-link';
}

export function DayCell({
  date,
  items,
  isSelected,
  isToday,
  isClosed,
  onPress,
  onLongPress,
}: DayCellProps): ReactElement {
  const bookingCount = items.filter((item) => item.kind === 'booking').length;
  const markedItems = items.filter((item) => item.kind !== 'block' || !coversDate(item, date));
  const isBlocked = markedItems.length < items.length;
  const hasConflict = listConflicts(items).length > 0;
  const labelParts = [
    formatLongDate(date),
    bookingCount > 0 && formatCount(bookingCount, 'booking'),
    isClosed && 'closed',
    isBlocked && 'blocked',
    hasConflict && 'conflict',
  ];
  const unselectedColor = isToday ? 'info' : 'text';
  const unselectedClassName = isToday ? 'bg-infoTint' : '';

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      onLongPress={onLongPress}
      className="flex-1 p-px"
    >
      <View
        className={`min-h-11 items-center justify-center gap-0.5 overflow-hidden rounded-control ${isSelected ? 'bg-primary' : unselectedClassName}`}
      >
        {(isBlocked || isClosed) && !isSelected && <Hatching isFaint={!isBlocked} />}
        <Text
          variant={isToday ? 'action' : 'numeral'}
          color={isSelected ? 'onPrimary' : unselectedColor}
        >
          {formatLocal(date, 'd')}
        </Text>
        <View className="h-1 max-w-full flex-row gap-[3px] px-1">
          {markedItems.slice(0, MAX_MARK_COUNT).map((item) => (
            <View
              key={item.id}
              className={`w-2.5 shrink rounded-full ${isSelected ? 'bg-onPrimary' : getMarkClassName(item)}`}
            />
          ))}
        </View>
      </View>
      {hasConflict && <ConflictBadge />}
    </Touchable>
  );
}
