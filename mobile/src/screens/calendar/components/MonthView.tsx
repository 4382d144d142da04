import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { QueryView } from '@/components/query/QueryView';
import { MonthGrid } from '@/components/schedule/MonthGrid';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { useSchedule } from '@/services/calendarService';
import { getDayRange, getMonthDates, getMonthPart } from '@/utils/localTime';
import type { DateSelection } from '../DateSelection';
import { DayAgenda } from './DayAgenda';

export function MonthView({ date, today, onSelectDate }: DateSelection): ReactElement {
  const navigation = useNavigation();
  const month = getMonthPart(date);
  const { startDate, endDate } = getMonthDates(month);
  const scheduleQuery = useSchedule(startDate, endDate);
  return (
    <ScrollBody hasFloatingButton>
      <QueryView query={scheduleQuery} subject="your calendar" skeletonHeights={[274, 88, 88]}>
        {(items) => (
          <>
            <MonthGrid
              month={month}
              selectedDate={date}
              today={today}
              items={items}
              onSelectDate={onSelectDate}
              onLongPressDate={(day) => navigation.navigate('BlockEditor', getDayRange(day))}
            />
            <DayAgenda date={date} items={items} />
          </>
        )}
      </QueryView>
    </ScrollBody>
  );
}
