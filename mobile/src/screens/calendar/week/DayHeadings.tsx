import type { ReactElement } from 'react';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatLocal, formatLongDate } from '@/utils/formatTime';
import { isDateClosed, type OpenWindows } from '@/utils/openHours';
import type { DateSelection } from '../DateSelection';

interface DayHeadingsProps extends DateSelection {
  dates: string[];
  openWindows: OpenWindows;
}

interface DayHeadingProps extends DateSelection {
  day: string;
  isClosed: boolean;
}

function DayHeading({ day, isClosed, date, today, onSelectDate }: DayHeadingProps): ReactElement {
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

export function DayHeadings({
  dates,
  openWindows,
  ...selection
}: DayHeadingsProps): ReactElement[] {
  return dates.map((day) => (
    <DayHeading key={day} day={day} isClosed={isDateClosed(openWindows, day)} {...selection} />
  ));
}
