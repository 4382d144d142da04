import type { ReactElement } from 'react';
import { IconWell } from '@/components/IconWell';
import { QueryView } from '@/components/query/QueryView';
import { RadioCard } from '@/components/RadioCard';
import { RadioRow } from '@/components/RadioRow';
import { Sheet } from '@/components/Sheet';
import { TripThumbnail } from '@/components/trip/TripCover';
import { useTrips } from '@/services/tripService';

interface TripSheetProps {
  tripId: string | null;
  /** Names the choice of null. */
  noTripLabel: string;
  onSelect: (tripId: string | null) => void;
  onClose: () => void;
}

export function TripSheet({
  tripId,
  noTripLabel,
  onSelect,
  onClose,
}: TripSheetProps): ReactElement {
  const tripsQuery = useTrips();
  return (
    <Sheet title="Trip" onClose={onClose}>
      <QueryView query={tripsQuery} subject="your trips" skeletonHeights={[240]}>
        {(trips) => (
          <RadioCard label="Trip">
            <RadioRow
              title={noTripLabel}
              leading={<IconWell icon="images-outline" />}
              isSelected={tripId === null}
              onSelect={() => onSelect(null)}
            />
            {trips.map((trip) => (
              <RadioRow
                key={trip.id}
                title={trip.title}
                leading={<TripThumbnail tripId={trip.id} size={40} />}
                isSelected={trip.id === tripId}
                onSelect={() => onSelect(trip.id)}
              />
            ))}
          </RadioCard>
        )}
      </QueryView>
    </Sheet>
  );
}
