import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { formatLocal } from '@/utils/formatTime';
import { convertHourToTime } from '@/utils/localTime';
import type { OpenWindows } from '@/utils/openHours';
import { listConflictingIds, type ScheduleItem } from '@/utils/scheduleItems';
import type { CalendarViewProps } from '../DateSelection';
import { useCalendarActions } from '../useCalendarActions';
import { DayColumn } from './DayColumn';
import { DayHeadings } from './DayHeadings';
import { calculateVisibleHours, HOUR_HEIGHT, listHours } from './weekLayout';

interface WeekGridProps extends CalendarViewProps {
  dates: string[];
  items: ScheduleItem[];
  openWindows: OpenWindows;
}

export function WeekGrid({
  dates,
  items,
  openWindows,
  userId,
  ...selection
}: WeekGridProps): ReactElement {
  const actions = useCalendarActions(userId);
  const hours = calculateVisibleHours(items, dates);
  const conflictingIds = listConflictingIds(items);
  return (
    <Card className="overflow-hidden">
      <View className="flex-row border-b border-border py-2 pl-9 pr-1">
        <DayHeadings dates={dates} openWindows={openWindows} {...selection} />
      </View>
      {items.length === 0 && (
        <Text variant="caption" color="info" className="bg-infoTint px-3 py-2 text-center">
          {actions.openQuickBook
            ? 'Tap an hour to book it, or hold to block it'
            : 'Tap an hour to block it'}
        </Text>
      )}
      <View className="flex-row py-2.5 pr-1">
        <View aria-hidden className="-mt-2 w-9 pl-1.5">
          {listHours(hours).map((hour) => (
            <Text
              key={hour}
              variant="caption"
              color="textMuted"
              allowFontScaling={false}
              style={{ height: HOUR_HEIGHT }}
            >
              {hour % 2 === 0 &&
                formatLocal(`${selection.date}T${convertHourToTime(hour)}`, 'haaaaa')}
            </Text>
          ))}
        </View>
        {dates.map((day) => (
          <DayColumn
            key={day}
            date={day}
            hours={hours}
            items={items}
            openWindows={openWindows}
            conflictingIds={conflictingIds}
            actions={actions}
          />
        ))}
      </View>
    </Card>
  );
}
