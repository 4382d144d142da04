import type { ReactElement } from 'react';
import { QueryView } from '@/components/query/QueryView';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { SyncWarning } from '@/screens/connections/components/SyncWarning';
import { useMemberHours } from '@/services/availabilityService';
import { useSchedule } from '@/services/calendarService';
import { areOverlapping, getDayRange, getWeekStart, listDates, shiftDate } from '@/utils/localTime';
import { selectOpenWindows } from '@/utils/openHours';
import { filterItemsByMember } from '../calendarFilters';
import type { CalendarViewProps } from '../DateSelection';
import { ConflictsBanner } from './ConflictsBanner';
import { DayAgenda } from './DayAgenda';
import { WeekGrid } from './WeekGrid';

export function WeekView({ userId, ...selection }: CalendarViewProps): ReactElement {
  const startDate = getWeekStart(selection.date);
  const endDate = shiftDate(startDate, 6);
  const week = getDayRange(startDate, endDate);
  const scheduleQuery = useSchedule(startDate, endDate);
  const openWindows = selectOpenWindows(useMemberHours(startDate, endDate), userId);
  return (
    <ScrollBody hasFloatingButton>
      <SyncWarning />
      <QueryView query={scheduleQuery} subject="your calendar" skeletonHeights={[510]}>
        {(items) => {
          const weekItems = filterItemsByMember(items, userId).filter((item) =>
            areOverlapping(item, week),
          );
          return (
            <>
              <ConflictsBanner items={weekItems} />
              <WeekGrid
                {...selection}
                dates={listDates(startDate, 7)}
                items={weekItems}
                openWindows={openWindows}
              />
              <DayAgenda
                date={selection.date}
                today={selection.today}
                userId={userId}
                items={weekItems}
              />
            </>
          );
        }}
      </QueryView>
    </ScrollBody>
  );
}
