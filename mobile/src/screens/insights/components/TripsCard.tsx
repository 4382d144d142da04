import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { LinkButton } from '@/components/LinkButton';
import { Text } from '@/components/Text';
import { useBusiness } from '@/hooks/useAccount';
import type { Insights } from '@/services/insightsService';
import { formatCount } from '@/utils/formatText';
import { formatRoundedMoney } from '@/utils/money';
import { ChartBar } from './ChartBar';

type Metric = 'revenue' | 'bookingCount';

const TOP_TRIP_COUNT = 5;

interface TripBarProps {
  trip: Insights['trips'][number];
  metric: Metric;
  maxValue: number;
}

function TripBar({ trip, metric, maxValue }: TripBarProps): ReactElement {
  const revenueText = formatRoundedMoney(trip.revenue, useBusiness());
  const bookingsText = formatCount(trip.bookingCount, 'booking');
  const [mainText, otherText] =
    metric === 'revenue' ? [revenueText, trip.bookingCount] : [trip.bookingCount, revenueText];
  return (
    <View
      accessible
      role="img"
      aria-label={`${trip.title}, ${bookingsText}, ${revenueText}`}
      className="gap-1"
    >
      <View className="flex-row items-end gap-3">
        <Text numberOfLines={2} className="flex-1">
          {trip.title}
          <Text color="textMuted"> · {otherText}</Text>
        </Text>
        <Text variant="action">{mainText}</Text>
      </View>
      <ChartBar fraction={trip[metric] / maxValue} />
    </View>
  );
}

/** Ranks trips by revenue or by bookings: the top five, or all on request. */
export function TripsCard({ trips }: Pick<Insights, 'trips'>): ReactElement {
  const hasRevenue = trips.some(({ revenue }) => revenue > 0);
  const [metric, setMetric] = useState<Metric>(hasRevenue ? 'revenue' : 'bookingCount');
  const [isExpanded, setIsExpanded] = useState(false);
  const rankedTrips = [...trips].sort((first, second) => second[metric] - first[metric]);
  const maxValue = Math.max(1, ...trips.map((trip) => trip[metric]));
  const isByRevenue = metric === 'revenue';
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Text role="heading" aria-level={2} variant="section" className="flex-1">
          {isExpanded ? 'All trips' : 'Top trips'}
        </Text>
        <LinkButton
          label={isByRevenue ? 'By revenue' : 'By bookings'}
          icon="swap-vertical"
          className="-my-2.5"
          onPress={() => setMetric(isByRevenue ? 'bookingCount' : 'revenue')}
        />
      </View>
      {rankedTrips.slice(0, isExpanded ? undefined : TOP_TRIP_COUNT).map((trip) => (
        <TripBar key={trip.tripId} trip={trip} metric={metric} maxValue={maxValue} />
      ))}
      {trips.length > TOP_TRIP_COUNT && (
        <LinkButton
          label={isExpanded ? `Show top ${TOP_TRIP_COUNT}` : `Show all ${trips.length} trips`}
          className="-mb-3 -mt-1"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}
