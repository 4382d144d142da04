import type { ReactElement } from 'react';
import { QueryScreen } from '@/components/query/QueryScreen';
import type { ScreenProps } from '@/navigation/types';
import { useTrips } from '@/services/tripService';
import { TripEditor } from './components/TripEditor';

export function TripEditorScreen({ route }: ScreenProps<'TripEditor'>): ReactElement {
  const tripId = route.params?.tripId;
  const title = tripId ? 'Edit trip' : 'New trip';
  const tripsQuery = useTrips();
  return (
    <QueryScreen kind="editor" title={title} query={tripsQuery} subject="your trips">
      {(trips) => (
        <TripEditor title={title} trips={trips} trip={trips.find((trip) => trip.id === tripId)} />
      )}
    </QueryScreen>
  );
}
