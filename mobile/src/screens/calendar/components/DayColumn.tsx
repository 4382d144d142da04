import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useQuickBookAction } from '@/hooks/useQuickBookAction';
import { formatLongDate, formatTime } from '@/utils/formatTime';
import { convertHourToTime, shiftTime } from '@/utils/localTime';
import type { OpenWindows } from '@/utils/openHours';
import type { ScheduleItem } from '@/utils/scheduleItems';
import { HOUR_HEIGHT, type HourRange, listHours, positionItems } from '../weekLayout';
import { ClosedShading } from './ClosedShading';
import { WeekItem } from './WeekItem';

const NEW_BLOCK_MINUTES = 120;

/** A tap books the hour, and a long press blocks it. For a role that cannot book, both block. */
function HourCell({ date, hour }: { date: string; hour: number }): ReactElement {
  const navigation = useNavigation();
  const localStart = `${date}T${convertHourToTime(hour)}`;
  const quickBookAction = useQuickBookAction({ localStart });
  const openBlockEditor = (): void =>
    navigation.navigate('BlockEditor', {
      localStart,
      localEnd: shiftTime(localStart, NEW_BLOCK_MINUTES),
    });
  return (
    <Pressable
      role="button"
      aria-label={`${quickBookAction ? 'Book' : 'Block'} ${formatLongDate(date)} at ${formatTime(localStart)}`}
      onPress={quickBookAction?.onPress ?? openBlockEditor}
      onLongPress={openBlockEditor}
      style={{ height: HOUR_HEIGHT }}
      className={`border-surfaceMuted active:bg-infoTint ${hour % 2 === 0 ? 'border-t' : ''}`}
    />
  );
}

interface DayColumnProps {
  date: string;
  hours: HourRange;
  items: ScheduleItem[];
  openWindows: OpenWindows;
  conflictingIds: Set<string>;
}

export function DayColumn({
  date,
  hours,
  items,
  openWindows,
  conflictingIds,
}: DayColumnProps): ReactElement {
  return (
    <View className="flex-1">
      <ClosedShading date={date} hours={hours} openWindows={openWindows} />
      {listHours(hours).map((hour) => (
        <HourCell key={hour} date={date} hour={hour} />
      ))}
      {positionItems(items, date, hours).map((position) => (
        <WeekItem
          key={position.item.id}
          {...position}
          hasConflict={conflictingIds.has(position.item.id)}
        />
      ))}
    </View>
  );
}
