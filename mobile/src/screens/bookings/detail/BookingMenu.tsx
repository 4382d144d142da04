import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { ActionSheet, type SheetAction } from '@/components/ActionSheet';
import { IconButton } from '@/components/IconButton';
import { useStatusActions } from '@/hooks/useStatusActions';
import type { Booking } from '@/types/models';

export function BookingMenu({ booking }: { booking: Booking }): ReactElement | null {
  const navigation = useNavigation();
  const { cancelBooking } = useStatusActions(booking);
  const [isOpen, setIsOpen] = useState(false);
  const bookingId = booking.id;

  const actions: SheetAction[] = [];
  if (booking.allowedActions.includes('edit')) {
    actions.push(
      {
        label: 'Edit booking',
        description: 'Trip, party size and notes',
        icon: 'create-outline',
        onPress: () => navigation.navigate('EditBooking', { bookingId, mode: 'edit' }),
      },
      {
        label: 'Reschedule',
        icon: 'calendar-outline',
        onPress: () => navigation.navigate('EditBooking', { bookingId, mode: 'reschedule' }),
      },
    );
  }
  if (booking.allowedActions.includes('cancel')) {
    actions.push({
      label: 'Cancel booking',
      icon: 'close-circle-outline',
      tone: 'danger',
      onPress: cancelBooking,
    });
  }
  if (actions.length === 0) return null;

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="Booking options"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet title="Booking options" actions={actions} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
