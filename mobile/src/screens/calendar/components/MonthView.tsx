import type { ReactElement } from 'react';
import { QueryView } from '@/components/query/QueryView';
import { MonthGrid } from '@/components/schedule/MonthGrid';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { SyncWarning } from '@/screens/connections/components/SyncWarning';
import { useMemberHours } from '@/services/availabilityService';
import { useSchedule } from '@/services/calendarService';
import { getDayRange, getMonthDates, getMonthPart } from '@/utils/localTime';
import { selectOpenWindows } from '@/utils/openHours';
import { filterItemsByMember } from '@/utils/scheduleItems';
import type { CalendarViewProps } from '../DateSelection';
import { useCalendarActions } from '../useCalendarActions';
import { DayAgenda } from './DayAgenda';

export function MonthView({ date, today, userId, onSelectDate }: CalendarViewProps): ReactElement {
  const { openBlockEditor } = useCalendarActions(userId);
  const month = getMonthPart(date);
  const { startDate, endDate } = getMonthDates(month);
  const scheduleQuery = useSchedule(startDate, endDate);
  const openWindows = selectOpenWindows(useMemberHours(startDate, endDate), userId);
  return (
    <ScrollBody hasFloatingButton>
      <SyncWarning />
      <QueryView query={scheduleQuery} subject="your calendar" skeletonHeights={[274, 88, 88]}>
        {(items) => (
          <>
            <MonthGrid
              month={month}
              selectedDate={date}
              today={today}
              items={filterItemsByMember(items, userId)}
              openWindows={openWindows}
              onSelectDate={onSelectDate}
              onLongPressDate={(day) => openBlockEditor(getDayRange(day))}
            />
            <DayAgenda
              date={date}
              today={today}
              userId={userId}
              items={filterItemsByMember(items, userId)}
            />
          </>
        )}
      </QueryView>
    </ScrollBody>
  );
}
