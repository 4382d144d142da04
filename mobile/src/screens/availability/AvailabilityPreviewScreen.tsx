import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/Button';
import { FilterChips } from '@/components/FilterChips';
import { Notice } from '@/components/query/Notice';
import { QueryView } from '@/components/query/QueryView';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { NoTripsState } from '@/components/trip/NoTripsState';
import { usePermission } from '@/hooks/useAccount';
import { type AvailabilityPreview, useAvailabilityPreview } from '@/services/availabilityService';
import { useTrips } from '@/services/tripService';
import { TripSlots } from './components/TripSlots';

function TripPreviews({ trips }: Pick<AvailabilityPreview, 'trips'>): ReactElement {
  const navigation = useNavigation();
  const canEditTrips = usePermission('editTrips');
  const [selectedTripId, setSelectedTripId] = useState<string>();
  const { data: allTrips = [] } = useTrips();
  const trip = trips.find(({ tripId }) => tripId === selectedTripId) ?? trips[0];

  if (!trip && allTrips.length === 0) return <NoTripsState />;
  if (!trip) {
    return (
      <Notice
        icon="eye-off-outline"
        title="Every trip is hidden"
        message="Guests see open times once a trip is shown on your website."
      />
    );
  }
  return (
    <>
      <FilterChips
        label="Trip"
        options={trips.map(({ tripId, title }) => ({ value: tripId, label: title }))}
        value={trip.tripId}
        onChange={setSelectedTripId}
      />
      {trip.nextOpenDate ? (
        <TripSlots key={trip.tripId} tripId={trip.tripId} nextOpenDate={trip.nextOpenDate} />
      ) : (
        <Notice
          icon="time-outline"
          tone="warning"
          title="Guests can’t book this trip"
          message="It needs free time that fits it from start to finish. Check its length and departure times against your hours and booking limits."
        >
          {canEditTrips && (
            <Button
              label="Edit trip"
              variant="tonal"
              className="min-w-40"
              onPress={() => navigation.navigate('TripEditor', { tripId: trip.tripId })}
            />
          )}
        </Notice>
      )}
    </>
  );
}

export function AvailabilityPreviewScreen(): ReactElement {
  const previewQuery = useAvailabilityPreview();
  return (
    <Screen header={<ScreenHeader title="What guests see" />}>
      <ScrollBody>
        <QueryView query={previewQuery} subject="your open times" skeletonHeights={[44, 330, 88]}>
          {({ trips }) => <TripPreviews trips={trips} />}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
