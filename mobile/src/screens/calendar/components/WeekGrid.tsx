import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatLocal, formatLongDate } from '@/utils/formatTime';
import { convertHourToTime } from '@/utils/localTime';
import { isDateClosed, type OpenWindows } from '@/utils/openHours';
import { listConflictingIds, type ScheduleItem } from '@/utils/scheduleItems';
import type { DateSelection } from '../DateSelection';
import { calculateVisibleHours, HOUR_HEIGHT, listHours } from '../weekLayout';
import { DayColumn } from './DayColumn';

function DayHeading({
  day,
  isClosed,
  date,
  today,
  onSelectDate,
}: DateSelection & { day: string; isClosed: boolean }): ReactElement {
  const isSelected = day === date;
  const unselectedClassName = day === today ? 'bg-infoTint' : '';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatLongDate(day)}${isClosed ? ', closed' : ''}`}
      onPress={() => onSelectDate(day)}
      className={`min-h-11 flex-1 items-center justify-center rounded-control ${isSelected ? 'bg-primary' : unselectedClassName}`}
    >
      <Text variant="caption" color={isSelected ? 'onPrimary' : 'neutral'}>
        {formatLocal(day, 'EEEEE')}
      </Text>
      <Text variant="row" color={isSelected ? 'onPrimary' : 'text'}>
        {formatLocal(day, 'd')}
      </Text>
    </Touchable>
  );
}

interface WeekGridProps extends DateSelection {
  dates: string[];
  items: ScheduleItem[];
  openWindows: OpenWindows;
}

export function WeekGrid({ dates, items, openWindows, ...selection }: WeekGridProps): ReactElement {
  const hours = calculateVisibleHours(items, dates);
  const conflictingIds = listConflictingIds(items);
  return (
    <Card className="overflow-hidden">
      <View className="flex-row border-b border-border py-2 pl-9 pr-1">
        {dates.map((day) => (
          <DayHeading
            key={day}
            day={day}
            isClosed={isDateClosed(openWindows, day)}
            {...selection}
          />
        ))}
      </View>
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
          />
        ))}
      </View>
    </Card>
  );
}
