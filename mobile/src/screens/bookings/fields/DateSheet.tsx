import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { MonthGrid } from '@/components/schedule/MonthGrid';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useSchedule } from '@/services/calendarService';
import { formatMonth } from '@/utils/formatTime';
import { getMonthDates, getMonthPart, shiftMonth } from '@/utils/localTime';

interface DateSheetProps {
  date: string;
  today: string;
  onSelect: (date: string) => void;
  onClose: () => void;
}

/** Picks a date from a month that shows what is already booked. */
export function DateSheet({ date, today, onSelect, onClose }: DateSheetProps): ReactElement {
  const [month, setMonth] = useState(getMonthPart(date));
  const { startDate, endDate } = getMonthDates(month);
  const { data: items = [] } = useSchedule(startDate, endDate);
  return (
    <Sheet title="Pick a date" onClose={onClose}>
      <View className="flex-row items-center justify-between">
        <IconButton
          icon="chevron-back"
          label="Previous month"
          onPress={() => setMonth(shiftMonth(month, -1))}
        />
        <Text variant="section">{formatMonth(month)}</Text>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          onPress={() => setMonth(shiftMonth(month, 1))}
        />
      </View>
      {/* The height of six weeks keeps the arrows still from month to month. */}
      <View className="min-h-[322px]">
        <MonthGrid
          month={month}
          selectedDate={date}
          today={today}
          items={items}
          onSelectDate={onSelect}
        />
      </View>
    </Sheet>
  );
}
