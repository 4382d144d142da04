import type { Deletion } from '@/components/form/useDeletion';
import { useRemoveTrip } from '@/services/tripService';
import type { Trip } from '@/types/models';
import { showSuccess } from '@/utils/feedback';

export function useTripDeletion(trip: Trip | undefined): Deletion | undefined {
  const removeTrip = useRemoveTrip();
  if (!trip) return undefined;
  return {
    label: 'Delete trip',
    confirmation: {
      title: `Delete ${trip.title}?`,
      message:
        'It comes off your website. If it has ever been booked, it’s hidden instead and its bookings stay.',
      confirmLabel: 'Delete trip',
      cancelLabel: 'Keep trip',
    },
    onDelete: async (): Promise<void> => {
      const { outcome } = await removeTrip.mutateAsync(trip.id);
      showSuccess(outcome === 'deleted' ? 'Trip deleted' : 'Trip hidden from guests');
    },
  };
}
