import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { useRemoveTrip } from '@/services/tripService';
import { requestConfirmation } from '@/stores/confirmationStore';
import type { Trip } from '@/types/models';
import { showError, showSuccess } from '@/utils/feedback';

export function DeleteTripButton({ trip }: { trip: Trip }): ReactElement {
  const navigation = useNavigation();
  const removeTrip = useRemoveTrip();

  async function deleteTrip(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${trip.title}?`,
      message:
        'It comes off your website. If it has ever been booked, it’s hidden instead and its bookings stay.',
      confirmLabel: 'Delete trip',
      cancelLabel: 'Keep trip',
    });
    if (!isConfirmed) return;
    const { outcome } = await removeTrip.mutateAsync(trip.id);
    showSuccess(outcome === 'deleted' ? 'Trip deleted' : 'Trip hidden from guests');
    navigation.goBack();
  }

  return (
    <Button
      label="Delete trip"
      icon="trash-outline"
      variant="dangerTonal"
      isLoading={removeTrip.isPending}
      onPress={() => deleteTrip().catch(showError)}
    />
  );
}
