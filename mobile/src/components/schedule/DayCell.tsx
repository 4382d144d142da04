import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatCount } from '@/utils/formatText';
import { formatLocal, formatLongDate } from '@/utils/formatTime';
import { coversDate } from '@/utils/localTime';
import { listConflicts, type ScheduleItem } from '@/utils/scheduleItems';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { ConflictBadge } from './ConflictBadge';
import { DayMarks } from './DayMarks';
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
        <DayMarks items={markedItems} isSelected={isSelected} />
      </View>
      {hasConflict && <ConflictBadge />}
    </Touchable>
  );
}
