import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { usePermission } from '@/hooks/useAccount';
import { EmptyState } from '../query/EmptyState';

export function NoTripsState(): ReactElement {
  const navigation = useNavigation();
  const canEditTrips = usePermission('editTrips');
  if (!canEditTrips) {
    return (
      <EmptyState
        scene="sunrise"
        title="No trips yet"
        message="Bookings can start once the owner adds a trip."
      />
    );
  }
  return (
    <EmptyState
      scene="sunrise"
      title="Add your first trip"
      message="Tell guests what you offer and what it costs. It takes about a minute."
      action={{ label: 'Add a trip', onPress: () => navigation.navigate('TripEditor') }}
    />
  );
}
