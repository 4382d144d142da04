import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { describeOverlap } from '@/utils/describeConflict';
import { formatLocal } from '@/utils/formatTime';
import { listConflicts, type ScheduleItem } from '@/utils/scheduleItems';

/** Counts a week's conflicts, and leads to the first. */
export function ConflictsBanner({ items }: { items: ScheduleItem[] }): ReactElement | null {
  const navigation = useNavigation();
  const conflicts = listConflicts(items);
  if (!conflicts[0]) return null;

  const { bookingItem, otherItem } = conflicts[0];
  return (
    <Banner
      tone="danger"
      title={
        conflicts.length === 1
          ? `1 conflict on ${formatLocal(bookingItem.localStart, 'EEEE')}`
          : `${conflicts.length} conflicts this week`
      }
      message={describeOverlap(bookingItem.title, otherItem)}
      action={{
        label: 'Review',
        onPress: () => navigation.navigate('BookingDetail', { bookingId: bookingItem.id }),
      }}
    />
  );
}
