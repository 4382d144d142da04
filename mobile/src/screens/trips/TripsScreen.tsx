import type { ReactElement } from 'react';
import { FloatingButton } from '@/components/FloatingButton';
import { QueryView } from '@/components/query/QueryView';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { NoTripsState } from '@/components/trip/NoTripsState';
import { usePermission } from '@/hooks/useAccount';
import type { ScreenProps } from '@/navigation/types';
import { useTrips } from '@/services/tripService';
import { TripCard } from './components/TripCard';

export function TripsScreen({ navigation }: ScreenProps<'Trips'>): ReactElement {
  const tripsQuery = useTrips();
  const canEditTrips = usePermission('editTrips');
  const hasAddButton = canEditTrips && Boolean(tripsQuery.data?.length);
  return (
    <Screen header={<ScreenHeader title="Trips" />}>
      <ScrollBody hasFloatingButton={hasAddButton}>
        <QueryView
          query={tripsQuery}
          subject="your trips"
          skeletonHeights={[220, 220, 220]}
          empty={<NoTripsState />}
        >
          {(trips) =>
            trips.map((trip) => (
              <TripCard
                key={trip.id}
                trip={trip}
                onPress={
                  canEditTrips
                    ? (): void => navigation.navigate('TripEditor', { tripId: trip.id })
                    : undefined
                }
              />
            ))
          }
        </QueryView>
      </ScrollBody>
      {hasAddButton && (
        <FloatingButton label="Add a trip" onPress={() => navigation.navigate('TripEditor')} />
      )}
    </Screen>
  );
}
