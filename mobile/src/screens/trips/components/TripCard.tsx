import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { TripCover } from '@/components/trip/TripCover';
import { useBusiness } from '@/hooks/useAccount';
import type { Trip } from '@/types/models';
import { joinDetails } from '@/utils/formatText';
import { formatTripFacts } from '@/utils/formatTrip';
import { formatMoney } from '@/utils/money';

interface TripCardProps {
  trip: Trip;
  onPress?: () => void;
}

export function TripCard({ trip, onPress }: TripCardProps): ReactElement {
  const business = useBusiness();
  return (
    <Card className="overflow-hidden" onPress={onPress}>
      <TripCover tripId={trip.id} style={{ height: 148, opacity: trip.active ? 1 : 0.5 }} />
      <View className="gap-0.5 px-4 py-3">
        <View className="flex-row gap-3">
          <Text variant="section" className="flex-1">
            {trip.title}
          </Text>
          <Text variant="section">{formatMoney(trip.basePrice, business)}</Text>
        </View>
        <Text variant="caption" color="textMuted">
          {joinDetails(formatTripFacts(trip), trip.species.join(', '))}
        </Text>
      </View>
      <View className="absolute left-2.5 top-2.5">
        {trip.active ? (
          <Pill tone="success" icon="globe-outline" label="On your website" />
        ) : (
          <Pill tone="neutral" icon="eye-off-outline" label="Hidden from guests" />
        )}
      </View>
    </Card>
  );
}
