import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ScheduleItem } from '@/utils/scheduleItems';
import { Text } from '../Text';

const MAX_MARK_COUNT = 3;

function isPendingBooking(item: ScheduleItem): boolean {
  return item.kind === 'booking' && item.booking.status === 'pending';
}

function getMarkClassName(item: ScheduleItem): string {
  if (item.kind !== 'booking') return 'bg-neutralFill';
  return isPendingBooking(item) ? 'bg-warningFill' : 'bg-link';
}

interface DayMarksProps {
  items: ScheduleItem[];
  isSelected: boolean;
}

/** One bar per item of a day, or the number of bookings when there are more than fit. */
export function DayMarks({ items, isSelected }: DayMarksProps): ReactElement {
  const bookingCount = items.filter((item) => item.kind === 'booking').length;
  if (bookingCount > MAX_MARK_COUNT) {
    const hasPending = items.some(isPendingBooking);
    const color = hasPending ? 'warning' : 'link';
    const className = hasPending ? 'bg-warningFill' : 'bg-link';
    return (
      <View className="-mb-[7px] -mt-1 h-[15px] flex-row items-center gap-[3px]">
        <View className={`h-1 w-2.5 rounded-full ${isSelected ? 'bg-onPrimary' : className}`} />
        <Text variant="micro" color={isSelected ? 'onPrimary' : color} allowFontScaling={false}>
          {bookingCount}
        </Text>
      </View>
    );
  }

  return (
    <View className="h-1 max-w-full flex-row gap-[3px] px-1">
      {items.slice(0, MAX_MARK_COUNT).map((item) => (
        <View
          key={item.id}
          className={`w-2.5 shrink rounded-full ${isSelected ? 'bg-onPrimary' : getMarkClassName(item)}`}
        />
      ))}
    </View>
  );
}
