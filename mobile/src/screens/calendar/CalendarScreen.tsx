import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FloatingButton } from '@/components/FloatingButton';
import { Screen } from '@/components/screen/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useLocalNow } from '@/hooks/useLocalNow';
import type { TabRoutes } from '@/navigation/types';
import { useMembers } from '@/services/memberService';
import { getDatePart } from '@/utils/localTime';
import { BookingListView } from './components/BookingListView';
import { CalendarHeader } from './components/CalendarHeader';
import { CalendarMenu } from './components/CalendarMenu';
import { ALL_MEMBERS, MemberFilter } from './components/MemberFilter';
import { MonthView } from './components/MonthView';
import type { DateSelection } from './DateSelection';
import { useCalendarActions } from './useCalendarActions';
import { useIsLargeTeam } from './useIsLargeTeam';
import { WeekView } from './week/WeekView';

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
  const { view = 'month', date = today, filter = 'upcoming', member } = route.params ?? {};
  // A filter on someone who has left the team falls back to everyone.
  const userId = useMembers().data?.find((other) => other.userId === member)?.userId;
  const isLargeTeam = useIsLargeTeam();
  const isFilterShown = isLargeTeam || member !== undefined;
  const { openQuickBook } = useCalendarActions(userId);
  // Hour cells open Quick Book themselves, and a floating button would cover them.
  const hasHourCells = view === 'week' && (!isLargeTeam || userId !== undefined);
  const selection: DateSelection = {
    date,
    today,
    onSelectDate: (nextDate) => navigation.setParams({ date: nextDate }),
  };
  const selectMember = (nextMember?: string): void => navigation.setParams({ member: nextMember });
  const toggleFilter = (): void => selectMember(member ? undefined : ALL_MEMBERS);

  const header = (
    <CalendarHeader view={view} {...selection}>
      <CalendarMenu
        view={view}
        {...selection}
        userId={userId}
        isFilterShown={isFilterShown}
        onToggleFilter={isLargeTeam ? undefined : toggleFilter}
      />
    </CalendarHeader>
  );
  return (
    <Screen header={header}>
      <View className="gap-2.5 px-4 pb-2.5">
        <SegmentedControl
          label="View"
          options={VIEW_OPTIONS}
          value={view}
          onChange={(nextView) => navigation.setParams({ view: nextView })}
        />
        {isFilterShown && <MemberFilter member={userId ?? ALL_MEMBERS} onChange={selectMember} />}
      </View>
      {view === 'month' && <MonthView {...selection} userId={userId} />}
      {view === 'week' && (
        <WeekView
          {...selection}
          userId={userId}
          hasHourCells={hasHourCells}
          onSelectMember={selectMember}
        />
      )}
      {view === 'list' && (
        <BookingListView
          filter={filter}
          userId={userId}
          onChangeFilter={(nextFilter) => navigation.setParams({ filter: nextFilter })}
        />
      )}
      {openQuickBook && !hasHourCells && (
        <FloatingButton label="Quick Book" onPress={() => openQuickBook(date)} />
      )}
    </Screen>
  );
}
