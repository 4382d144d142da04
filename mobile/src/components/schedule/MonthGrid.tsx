import type { ReactElement } from 'react';
import { isDateClosed, type OpenWindows } from '@/utils/openHours';
import { listItemsOnDate, type ScheduleItem } from '@/utils/scheduleItems';
import { DayCell } from './DayCell';
import { MonthFrame } from './MonthFrame';

interface MonthGridProps {
  month: string;
  selectedDate: string;
  today: string;
  items: ScheduleItem[];
  openWindows: OpenWindows;
  onSelectDate: (date: string) => void;
  onLongPressDate?: (date: string) => void;
}

export function MonthGrid({
  month,
  selectedDate,
  today,
  items,
  openWindows,
  onSelectDate,
  onLongPressDate,
}: MonthGridProps): ReactElement {
  return (
    <MonthFrame
      month={month}
      renderDay={(date) => (
        <DayCell
          date={date}
          items={listItemsOnDate(items, date)}
          isSelected={date === selectedDate}
          isToday={date === today}
          isClosed={isDateClosed(openWindows, date)}
          onPress={() => onSelectDate(date)}
          onLongPress={onLongPressDate && ((): void => onLongPressDate(date))}
        />
      )}
    />
  );
}
