import type { ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { useAvailability, useOverrideBookingCount } from '@/services/availabilityService';
import { describeKeptBookings } from '@/utils/formatHours';
import { formatDateRange } from '@/utils/formatTime';
import { listHigherPriorityOverrides } from '../overrideForm';

interface OverrideNoticesProps {
  overrideId: string;
  userId: string;
  startDate: string;
  endDate: string;
}

/** Says what an override leaves as it is: existing bookings, and overrides that take precedence. */
export function OverrideNotices({ overrideId, ...range }: OverrideNoticesProps): ReactElement {
  const bookingCount = useOverrideBookingCount(range) ?? 0;
  const overrides = useAvailability(range.userId).data?.overrides ?? [];
  const otherOverrides = overrides.filter((override) => override.id !== overrideId);
  const keptDates = listHigherPriorityOverrides(otherOverrides, range).map((override) =>
    formatDateRange(override.startDate, override.endDate),
  );
  return (
    <>
      {bookingCount > 0 && (
        <Banner
          tone="warning"
          icon="information-circle"
          title={`${describeKeptBookings(bookingCount)} on your calendar`}
          message="This only affects new bookings. Nothing is canceled."
        />
      )}
      {keptDates.length > 0 && (
        <Banner
          tone="info"
          icon="information-circle"
          title="Some days keep their own setting"
          message={keptDates.join('; ')}
        />
      )}
    </>
  );
}
