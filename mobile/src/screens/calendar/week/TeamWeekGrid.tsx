import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { useMembers } from '@/services/memberService';
import type { OpenWindows } from '@/utils/openHours';
import { filterItemsByMember, type ScheduleItem } from '@/utils/scheduleItems';
import type { DateSelection } from '../DateSelection';
import { DayHeadings } from './DayHeadings';
import { MemberWeekRow } from './MemberWeekRow';

interface TeamWeekGridProps extends DateSelection {
  dates: string[];
  items: ScheduleItem[];
  openWindows: OpenWindows;
  onSelectMember: (userId: string) => void;
}

/** A week with one row per member. A row opens that member's week by the hour. */
export function TeamWeekGrid({
  dates,
  items,
  openWindows,
  onSelectMember,
  ...selection
}: TeamWeekGridProps): ReactElement {
  const { data: members = [] } = useMembers();
  return (
    <Card className="overflow-hidden">
      <View className="flex-row py-2 pl-16 pr-1">
        <DayHeadings dates={dates} openWindows={openWindows} {...selection} />
      </View>
      {members.map(({ userId, displayName }) => (
        <MemberWeekRow
          key={userId}
          name={displayName}
          dates={dates}
          selectedDate={selection.date}
          items={filterItemsByMember(items, userId)}
          onPress={() => onSelectMember(userId)}
        />
      ))}
    </Card>
  );
}
