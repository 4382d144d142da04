import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { formatLongDate, formatTime } from '@/utils/formatTime';
import { convertHourToTime, shiftTime } from '@/utils/localTime';
import type { OpenWindows } from '@/utils/openHours';
import type { ScheduleItem } from '@/utils/scheduleItems';
import type { CalendarActions } from '../useCalendarActions';
import { ClosedShading } from './ClosedShading';
import { WeekItem } from './WeekItem';
import { HOUR_HEIGHT, type HourRange, listHours, positionItems } from './weekLayout';

const NEW_BLOCK_MINUTES = 120;

interface HourCellProps extends CalendarActions {
  date: string;
  hour: number;
}

/** A tap books the hour, and a long press blocks it. For a role that cannot book, both block. */
function HourCell({ date, hour, openQuickBook, openBlockEditor }: HourCellProps): ReactElement {
  const localStart = `${date}T${convertHourToTime(hour)}`;
  const blockHour = (): void =>
    openBlockEditor({ localStart, localEnd: shiftTime(localStart, NEW_BLOCK_MINUTES) });
  return (
    <Pressable
      role="button"
      aria-label={`${openQuickBook ? 'Book' : 'Block'} ${formatLongDate(date)} at ${formatTime(localStart)}`}
      onPress={openQuickBook ? (): void => openQuickBook(localStart) : blockHour}
      onLongPress={blockHour}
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
  actions: CalendarActions;
}

export function DayColumn({
  date,
  hours,
  items,
  openWindows,
  conflictingIds,
  actions,
}: DayColumnProps): ReactElement {
  return (
    <View className="flex-1">
      <ClosedShading date={date} hours={hours} openWindows={openWindows} />
      {listHours(hours).map((hour) => (
        <HourCell key={hour} date={date} hour={hour} {...actions} />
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
