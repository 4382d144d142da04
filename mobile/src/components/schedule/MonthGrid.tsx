import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getMonthDates, getMonthPart, getWeekStart, listDates, shiftDate } from '@/utils/localTime';
import { listItemsOnDate, type ScheduleItem } from '@/utils/scheduleItems';
import { Card } from '../Card';
import { Text } from '../Text';
import { DayCell } from './DayCell';

interface MonthGridProps {
  month: string;
  selectedDate: string;
  today: string;
  items: ScheduleItem[];
  onSelectDate: (date: string) => void;
  onLongPressDate?: (date: string) => void;
}

const WEEKDAY_INITIALS = ['S', 'M', 'T', 'W', 'T', 'F', 'S'];

function listWeekStarts(month: string): string[] {
  const { startDate, endDate } = getMonthDates(month);
  const weekStarts = Array.from({ length: 6 }, (_, index) =>
    shiftDate(getWeekStart(startDate), index * 7),
  );
  return weekStarts.filter((weekStart) => weekStart <= endDate);
}

export function MonthGrid({
  month,
  selectedDate,
  today,
  items,
  onSelectDate,
  onLongPressDate,
}: MonthGridProps): ReactElement {
  function renderDay(date: string): ReactElement {
    if (getMonthPart(date) !== month) return <View key={date} className="flex-1 p-px" />;
    return (
      <DayCell
        key={date}
        date={date}
        items={listItemsOnDate(items, date)}
        isSelected={date === selectedDate}
        isToday={date === today}
        onPress={() => onSelectDate(date)}
        onLongPress={onLongPressDate && ((): void => onLongPressDate(date))}
      />
    );
  }

  return (
    <Card className="p-2">
      <View aria-hidden className="flex-row py-1">
        {WEEKDAY_INITIALS.map((initial, index) => (
          <Text key={index} variant="caption" color="textMuted" className="flex-1 text-center">
            {initial}
          </Text>
        ))}
      </View>
      {listWeekStarts(month).map((weekStart) => (
        <View key={weekStart} className="flex-row">
          {listDates(weekStart, 7).map(renderDay)}
        </View>
      ))}
    </Card>
  );
}
