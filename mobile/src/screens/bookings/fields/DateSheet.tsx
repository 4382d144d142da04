import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { MonthGrid } from '@/components/schedule/MonthGrid';
import { MonthSwitcher } from '@/components/schedule/MonthSwitcher';
import { Sheet } from '@/components/Sheet';
import { useMemberHours } from '@/services/availabilityService';
import { useSchedule } from '@/services/calendarService';
import { getMonthDates, getMonthPart } from '@/utils/localTime';
import { selectOpenWindows } from '@/utils/openHours';
import { filterItemsByMember } from '@/utils/scheduleItems';

interface DateSheetProps {
  date: string;
  today: string;
  guideUserId: string | undefined;
  onSelect: (date: string) => void;
  onClose: () => void;
}

/** Picks a date from a month that shows when the guide is already booked or closed. */
export function DateSheet({
  date,
  today,
  guideUserId,
  onSelect,
  onClose,
}: DateSheetProps): ReactElement {
  const [month, setMonth] = useState(getMonthPart(date));
  const { startDate, endDate } = getMonthDates(month);
  const { data: items = [] } = useSchedule(startDate, endDate);
  const openWindows = selectOpenWindows(useMemberHours(startDate, endDate), guideUserId);
  return (
    <Sheet title="Pick a date" onClose={onClose}>
      <MonthSwitcher month={month} onChange={setMonth} />
      {/* The height of six weeks keeps the arrows still from month to month. */}
      <View className="min-h-[322px]">
        <MonthGrid
          month={month}
          selectedDate={date}
          today={today}
          items={filterItemsByMember(items, guideUserId)}
          openWindows={openWindows}
          onSelectDate={onSelect}
        />
      </View>
    </Sheet>
  );
}
