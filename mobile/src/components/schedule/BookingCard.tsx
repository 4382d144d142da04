import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useBusiness } from '@/hooks/useAccount';
import type { Booking } from '@/types/models';
import { formatCount, joinDetails } from '@/utils/formatText';
import { formatShortDate, formatTime, formatTimeRange } from '@/utils/formatTime';
import { CONFLICT_PILL, getBookingPill } from './bookingPills';
import { ScheduleCard } from './ScheduleCard';

interface BookingCardProps {
  booking: Booking;
  /** For a list that spans several days. */
  hasDate?: boolean;
  hasConflict?: boolean;
}

export function BookingCard({
  booking,
  hasDate = false,
  hasConflict = false,
}: BookingCardProps): ReactElement {
  const navigation = useNavigation();
  const business = useBusiness();
  const { localStart } = booking;
  return (
    <ScheduleCard
      kind="booking"
      tripId={booking.tripId}
      timeText={
        hasDate
          ? joinDetails(formatShortDate(localStart), formatTime(localStart))
          : formatTimeRange(booking)
      }
      title={booking.guestName}
      subtitle={joinDetails(booking.tripTitle, formatCount(booking.partySize, 'guest'))}
      pill={hasConflict ? CONFLICT_PILL : getBookingPill(booking, business)}
      onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
    />
  );
}
