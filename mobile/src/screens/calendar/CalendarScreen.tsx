import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FloatingButton } from '@/components/FloatingButton';
import { Screen } from '@/components/screen/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useLocalNow } from '@/hooks/useLocalNow';
import { useQuickBookAction } from '@/hooks/useQuickBookAction';
import type { TabRoutes } from '@/navigation/types';
import { getDatePart } from '@/utils/localTime';
import { BookingListView } from './components/BookingListView';
import { CalendarHeader } from './components/CalendarHeader';
import { MonthView } from './components/MonthView';
import { WeekView } from './components/WeekView';

const VIEW_OPTIONS = [
  { value: 'month', label: 'Month' },
  { value: 'week', label: 'Week' },
  { value: 'list', label: 'List' },
] as const;

export function CalendarScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabRoutes, 'Calendar'>): ReactElement {
  const today = getDatePart(useLocalNow());
  const { view = 'month', date = today, filter = 'upcoming' } = route.params ?? {};
  const quickBookAction = useQuickBookAction({ localStart: date });
  const selectDate = (nextDate: string): void => navigation.setParams({ date: nextDate });

  return (
    <Screen
      header={<CalendarHeader view={view} date={date} today={today} onSelectDate={selectDate} />}
    >
      <View className="px-4 pb-2.5">
        <SegmentedControl
          label="View"
          options={VIEW_OPTIONS}
          value={view}
          onChange={(nextView) => navigation.setParams({ view: nextView })}
        />
      </View>
      {view === 'month' && <MonthView date={date} today={today} onSelectDate={selectDate} />}
      {view === 'week' && <WeekView date={date} today={today} onSelectDate={selectDate} />}
      {view === 'list' && (
        <BookingListView
          filter={filter}
          onChangeFilter={(nextFilter) => navigation.setParams({ filter: nextFilter })}
        />
      )}
      {quickBookAction && view !== 'week' && <FloatingButton {...quickBookAction} />}
    </Screen>
  );
}
