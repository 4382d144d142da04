import type { ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { useSchedule } from '@/services/calendarService';
import { formatCount } from '@/utils/formatText';
import { areOverlapping, type LocalRange, shiftDate } from '@/utils/localTime';

const MAX_CHECKED_DAYS = 550;

interface BlockOverlapWarningProps {
  range: LocalRange;
  /** Null for a block that covers every member. */
  userId: string | null;
}

export function BlockOverlapWarning({
  range,
  userId,
}: BlockOverlapWarningProps): ReactElement | null {
  const lastCheckedDate = shiftDate(range.localStart, MAX_CHECKED_DAYS);
  const { data: items = [] } = useSchedule(
    range.localStart,
    range.localEnd < lastCheckedDate ? range.localEnd : lastCheckedDate,
  );
  const bookingCount = items.filter(
    (item) =>
      item.kind === 'booking' &&
      areOverlapping(item, range) &&
      item.occupiedUserIds.some((id) => userId === null || id === userId),
  ).length;
  if (bookingCount === 0) return null;
  return (
    <Banner
      tone="warning"
      title={`Overlaps ${formatCount(bookingCount, 'booking')}`}
      message="A block cancels nothing. You’ll see a conflict until one of them moves."
    />
  );
}
