import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { useMembers } from '@/services/memberService';
import { isDateClosed, type OpenWindows } from '@/utils/openHours';
import { filterItemsByMember, type ScheduleItem } from '@/utils/scheduleItems';
import type { DateSelection } from '../DateSelection';
import { DayHeading } from './DayHeading';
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
        {dates.map((day) => (
          <DayHeading
            key={day}
            day={day}
            isClosed={isDateClosed(openWindows, day)}
            {...selection}
          />
        ))}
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
