import type { QueryKey } from '@tanstack/react-query';
import type { Booking } from '@/types/models';
import {
  areOverlapping,
  getDayRange,
  getMonthPart,
  shiftDate,
  shiftMonth,
} from '@/utils/localTime';
import { getBookingQuery } from '../bookingService';
import { getCalendarMonthQuery } from '../calendarService';
import { HOME_QUERY } from '../homeService';
import { MEMBERS_QUERY } from '../memberService';
import { prefetchRecentThreads } from '../messageService';
import { ACCOUNT_QUERY_KEY, queryClient } from '../queryClient';
import { TRIPS_QUERY } from '../tripService';
import { listCachedBookings } from './cachedBookings';
import { pruneCache } from './persistedCache';

const MONTHS_AHEAD = 12;
const DETAIL_DAYS_AHEAD = 14;

/** From last month to a year ahead. */
async function prefetchMonths(today: string): Promise<QueryKey[]> {
  const queries = Array.from({ length: MONTHS_AHEAD + 2 }, (_, index) =>
    getCalendarMonthQuery(shiftMonth(getMonthPart(today), index - 1)),
  );
  for (const query of queries) await queryClient.fetchQuery(query);
  return queries.map((query) => query.queryKey);
}

function isDetailCurrent(booking: Booking): boolean {
  const detail = queryClient.getQueryData(getBookingQuery(booking.id).queryKey);
  return JSON.stringify(detail, Object.keys(booking)) === JSON.stringify(booking);
}

async function prefetchBookingDetails(today: string): Promise<QueryKey[]> {
  const range = getDayRange(shiftDate(today, -1), shiftDate(today, DETAIL_DAYS_AHEAD));
  const bookings = listCachedBookings().filter((booking) => areOverlapping(booking, range));
  for (const booking of bookings) {
    if (!isDetailCurrent(booking)) await queryClient.fetchQuery(getBookingQuery(booking.id));
  }
  return bookings.map((booking) => getBookingQuery(booking.id).queryKey);
}

/**
 * Loads what a day without signal needs, one request at a time so that screens stay responsive,
 * then deletes everything else from storage. It rejects at the first failed request.
 */
export async function prefetchOfflineData(today: string): Promise<void> {
  await queryClient.fetchQuery(TRIPS_QUERY);
  await queryClient.fetchQuery(MEMBERS_QUERY);
  await pruneCache([
    ACCOUNT_QUERY_KEY,
    HOME_QUERY.queryKey,
    TRIPS_QUERY.queryKey,
    MEMBERS_QUERY.queryKey,
    ...(await prefetchMonths(today)),
    ...(await prefetchBookingDetails(today)),
    ...(await prefetchRecentThreads()),
  ]);
}
