import type { InsightsDto } from './dto/insights.dto.js';
import type { TripBookingCounts, TripRevenue } from './insights.repository.js';

type Totals = Pick<InsightsDto, 'bookingCount' | 'revenue' | 'trips' | 'sourceCounts'>;

function sumColumn<Column extends string>(rows: Record<Column, number>[], column: Column): number {
  return rows.reduce((sum, row) => sum + row[column], 0);
}

/** Derives each total from its per-trip rows, so that the two always agree. */
export function calculateTotals(counts: TripBookingCounts[], revenues: TripRevenue[]): Totals {
  const trips = revenues
    .map((trip) => ({
      ...trip,
      bookingCount: counts.find(({ tripId }) => tripId === trip.tripId)?.bookingCount ?? 0,
    }))
    .filter((trip) => trip.bookingCount > 0 || trip.revenue > 0)
    .sort(
      (first, second) => second.revenue - first.revenue || second.bookingCount - first.bookingCount,
    );
  return {
    bookingCount: sumColumn(trips, 'bookingCount'),
    revenue: sumColumn(trips, 'revenue'),
    trips,
    sourceCounts: {
      publicSite: sumColumn(counts, 'publicSite'),
      appQuick: sumColumn(counts, 'appQuick'),
      external: sumColumn(counts, 'external'),
    },
  };
}
