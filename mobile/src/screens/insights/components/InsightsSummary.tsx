import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FigureStrip } from '@/components/FigureStrip';
import { EmptyState } from '@/components/query/EmptyState';
import { Text } from '@/components/Text';
import { useBusiness } from '@/hooks/useAccount';
import { useQuickBookAction } from '@/hooks/useQuickBookAction';
import type { Insights } from '@/services/insightsService';
import { formatShortDate } from '@/utils/formatTime';
import { formatRoundedMoney } from '@/utils/money';
import { SourcesCard } from './SourcesCard';
import { StatTile } from './StatTile';
import { TripsCard } from './TripsCard';

function formatNumber(count: number): string {
  return count.toLocaleString('en-US');
}

export function InsightsSummary({ insights }: { insights: Insights }): ReactElement {
  const business = useBusiness();
  const quickBookAction = useQuickBookAction();
  const { periodDays, bookingCount, previous, trips } = insights;
  return (
    <>
      <View className="flex-row gap-3">
        <StatTile
          label="Revenue"
          icon="cash-outline"
          tone="success"
          value={insights.revenue}
          previousValue={previous.revenue}
          formatValue={(amount) => formatRoundedMoney(amount, business)}
        />
        <StatTile
          label="Bookings"
          icon="boat-outline"
          tone="info"
          value={bookingCount}
          previousValue={previous.bookingCount}
          formatValue={formatNumber}
        />
      </View>
      {trips.length > 0 ? (
        <TripsCard trips={trips} />
      ) : (
        <EmptyState
          scene="offshore"
          title={`No bookings in ${periodDays} days`}
          message="Once you confirm one, you’ll see your top trips and where guests come from."
          action={quickBookAction}
        />
      )}
      {bookingCount > 0 && <SourcesCard counts={insights.sourceCounts} />}
      <FigureStrip
        figures={[
          { label: 'Report views', value: formatNumber(insights.reportViews) },
          { label: 'Shares', value: formatNumber(insights.reportShares) },
        ]}
      />
      <Text variant="caption" color="textMuted" className="px-1">
        From {formatShortDate(insights.startDate)} to today, compared with the {periodDays} days
        before. Confirmed and completed bookings count on the day they were made, and revenue on the
        day it was paid.
      </Text>
    </>
  );
}
