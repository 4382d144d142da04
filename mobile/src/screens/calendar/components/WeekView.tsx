import type { ReactElement } from 'react';
import { QueryView } from '@/components/query/QueryView';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { useSchedule } from '@/services/calendarService';
import { areOverlapping, getDayRange, getWeekStart, listDates, shiftDate } from '@/utils/localTime';
import type { DateSelection } from '../DateSelection';
import { ConflictsBanner } from './ConflictsBanner';
import { DayAgenda } from './DayAgenda';
import { WeekGrid } from './WeekGrid';

export function WeekView(selection: DateSelection): ReactElement {
  const startDate = getWeekStart(selection.date);
  const endDate = shiftDate(startDate, 6);
  const week = getDayRange(startDate, endDate);
  const scheduleQuery = useSchedule(startDate, endDate);
  return (
    <ScrollBody hasFloatingButton>
      <QueryView query={scheduleQuery} subject="your calendar" skeletonHeights={[510]}>
        {(items) => {
          const weekItems = items.filter((item) => areOverlapping(item, week));
          return (
            <>
              <ConflictsBanner items={weekItems} />
              <WeekGrid {...selection} dates={listDates(startDate, 7)} items={weekItems} />
              <DayAgenda date={selection.date} items={weekItems} />
            </>
          );
        }}
      </QueryView>
    </ScrollBody>
  );
}
