import type { ReactElement } from 'react';
import { QueryView } from '@/components/query/QueryView';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { SyncWarning } from '@/screens/connections/components/SyncWarning';
import { useMemberHours } from '@/services/availabilityService';
import { useSchedule } from '@/services/calendarService';
import { areOverlapping, getDayRange, getWeekStart, listDates, shiftDate } from '@/utils/localTime';
import { selectOpenWindows } from '@/utils/openHours';
import { filterItemsByMember } from '@/utils/scheduleItems';
import { DayAgenda } from '../components/DayAgenda';
import type { CalendarViewProps } from '../DateSelection';
import { ConflictsBanner } from './ConflictsBanner';
import { TeamWeekGrid } from './TeamWeekGrid';
import { WeekGrid } from './WeekGrid';

interface WeekViewProps extends CalendarViewProps {
  /** False shows one row per member instead of the hours. */
  hasHourCells: boolean;
  onSelectMember: (userId: string) => void;
}

export function WeekView({
  userId,
  hasHourCells,
  onSelectMember,
  ...selection
}: WeekViewProps): ReactElement {
  const startDate = getWeekStart(selection.date);
  const endDate = shiftDate(startDate, 6);
  const week = getDayRange(startDate, endDate);
  const scheduleQuery = useSchedule(startDate, endDate);
  const openWindows = selectOpenWindows(useMemberHours(startDate, endDate), userId);
  return (
    <ScrollBody key={userId} hasFloatingButton={!hasHourCells}>
      <SyncWarning />
      <QueryView query={scheduleQuery} subject="your calendar" skeletonHeights={[510]}>
        {(items) => {
          const weekItems = filterItemsByMember(items, userId).filter((item) =>
            areOverlapping(item, week),
          );
          const gridProps = {
            ...selection,
            dates: listDates(startDate, 7),
            items: weekItems,
            openWindows,
          };
          return (
            <>
              <ConflictsBanner items={weekItems} />
              {hasHourCells ? (
                <WeekGrid {...gridProps} userId={userId} />
              ) : (
                <TeamWeekGrid {...gridProps} onSelectMember={onSelectMember} />
              )}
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
