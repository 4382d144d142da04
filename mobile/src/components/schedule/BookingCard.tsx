import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useQueuedBooking } from '@/stores/writeQueueStore';
import type { Booking } from '@/types/models';
import { formatGuestCount, joinDetails } from '@/utils/formatText';
import { formatShortDate, formatTime, formatTimeRange } from '@/utils/formatTime';
import { CONFLICT_PILL, SYNC_PILLS } from './bookingPills';
import { ScheduleCard } from './ScheduleCard';
import { useBookingPill } from './useBookingPill';

interface BookingCardProps {
  booking: Booking;
  /** For a list that spans several days. */
  hasDate?: boolean;
  hasConflict?: boolean;
  /** For a list of one guest's bookings, where the trip is the title. */
  isGuestHidden?: boolean;
}

export function BookingCard({
  booking,
  hasDate = false,
  hasConflict = false,
  isGuestHidden = false,
}: BookingCardProps): ReactElement {
  const navigation = useNavigation();
  const bookingPill = useBookingPill(booking);
  const queuedBooking = useQueuedBooking(booking.id);
  const savedPill = hasConflict ? CONFLICT_PILL : bookingPill;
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
      title={isGuestHidden ? booking.tripTitle : booking.guestName}
      subtitle={joinDetails(
        !isGuestHidden && booking.tripTitle,
        formatGuestCount(booking.partySize),
      )}
      userId={booking.assignedUserId}
      pill={queuedBooking ? SYNC_PILLS[queuedBooking.status] : savedPill}
      onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
    />
  );
}
