import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { needsStatusDecision, StatusButtons } from '@/components/schedule/StatusButtons';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import type { Booking } from '@/types/models';

interface BookingFooterProps {
  booking: Booking;
  onRecordPayment: () => void;
}

export function hasFooterActions(booking: Booking): boolean {
  const { allowedActions } = booking;
  return (
    needsStatusDecision(booking) ||
    allowedActions.includes('edit') ||
    allowedActions.includes('recordPayment')
  );
}

export function BookingFooter({ booking, onRecordPayment }: BookingFooterProps): ReactElement {
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  if (needsStatusDecision(booking)) return <StatusButtons booking={booking} />;
  return (
    <View className="flex-row flex-wrap gap-2">
      {booking.allowedActions.includes('edit') && (
        <Button
          label="Reschedule"
          variant="outline"
          isCompact={isNarrow}
          className="grow"
          onPress={() =>
            navigation.navigate('EditBooking', { bookingId: booking.id, mode: 'reschedule' })
          }
        />
      )}
      {booking.allowedActions.includes('recordPayment') && (
        <Button
          label="Record payment"
          isCompact={isNarrow}
          className="grow-[3]"
          onPress={onRecordPayment}
        />
      )}
    </View>
  );
}
