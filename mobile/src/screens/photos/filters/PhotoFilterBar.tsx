import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/Chip';
import type { PhotoFilter } from '@/services/photoService';
import { useTrip } from '@/services/tripService';
import { formatLocal, formatShortDate } from '@/utils/formatTime';
import { TripSheet } from '../components/TripSheet';
import { DateFilterSheet } from './DateFilterSheet';

export interface PhotoFilterProps {
  filter: PhotoFilter;
  onChangeFilter: (filter: PhotoFilter) => void;
}

function describeDates({ startDate, endDate }: PhotoFilter): string {
  if (!startDate) return 'Any date';
  return startDate === endDate ? formatShortDate(startDate) : formatLocal(startDate, 'MMM yyyy');
}

export function PhotoFilterBar({ filter, onChangeFilter }: PhotoFilterProps): ReactElement {
  const [openSheet, setOpenSheet] = useState<'trip' | 'date' | null>(null);
  const tripId = filter.tripId ?? null;
  const tripText = useTrip(tripId)?.title ?? 'All trips';
  const datesText = describeDates(filter);

  function applyFilter(nextFilter: PhotoFilter): void {
    setOpenSheet(null);
    onChangeFilter(nextFilter);
  }

  return (
    <View className="flex-row gap-2">
      <Chip
        label={tripText}
        accessibilityLabel={`Filter by trip, ${tripText}`}
        icon="boat-outline"
        trailingIcon="chevron-down"
        className="shrink px-3"
        onPress={() => setOpenSheet('trip')}
      />
      <Chip
        label={datesText}
        accessibilityLabel={`Filter by date, ${datesText}`}
        icon="calendar-outline"
        trailingIcon="chevron-down"
        className="px-3"
        onPress={() => setOpenSheet('date')}
      />
      {openSheet === 'trip' && (
        <TripSheet
          noTripLabel="All trips"
          tripId={tripId}
          onSelect={(id) => applyFilter({ ...filter, tripId: id ?? undefined })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'date' && (
        <DateFilterSheet
          dates={filter}
          onSelect={(dates) => applyFilter({ tripId: filter.tripId, ...dates })}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </View>
  );
}
