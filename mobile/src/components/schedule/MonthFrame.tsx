import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { getMonthDates, getMonthPart, getWeekStart, listDates, shiftDate } from '@/utils/localTime';
import { Card } from '../Card';
import { Text } from '../Text';

interface MonthFrameProps {
  month: string;
  renderDay: (date: string) => ReactElement;
}

const WEEKDAY_INITIALS = ['S', 'M', 'T', 'W', 'T', 'F', 'S'];

function listWeekStarts(month: string): string[] {
  const { startDate, endDate } = getMonthDates(month);
  const weekStarts = Array.from({ length: 6 }, (_, index) =>
    shiftDate(getWeekStart(startDate), index * 7),
  );
  return weekStarts.filter((weekStart) => weekStart <= endDate);
}

/** Lays out the days of a month in weeks. */
export function MonthFrame({ month, renderDay }: MonthFrameProps): ReactElement {
  return (
    <Card className="p-2">
      <View aria-hidden className="flex-row py-1">
        {WEEKDAY_INITIALS.map((initial, index) => (
          <Text key={index} variant="caption" color="textMuted" className="flex-1 text-center">
            {initial}
          </Text>
        ))}
      </View>
      {listWeekStarts(month).map((weekStart) => (
        <View key={weekStart} className="flex-row">
          {listDates(weekStart, 7).map((date) => (
            <Fragment key={date}>
              {getMonthPart(date) === month ? renderDay(date) : <View className="flex-1 p-px" />}
            </Fragment>
          ))}
        </View>
      ))}
    </Card>
  );
}
