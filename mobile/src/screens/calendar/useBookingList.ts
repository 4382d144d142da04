import { useLocalNow } from '@/hooks/useLocalNow';
import { type BookingFilter, useBookings } from '@/services/bookingService';
import { listCachedBookings } from '@/services/offline/cachedBookings';
import type { PagedQuery } from '@/services/usePagedQuery';
import { useIsOffline } from '@/stores/connectivityStore';
import { useQueuedBookingPreviews } from '@/stores/writeQueueStore';
import type { Booking } from '@/types/models';
import { filterLocalBookings } from './filterLocalBookings';

/** Lists queued bookings first. Offline, the cached calendar stands in for a list that never loaded. */
export function useBookingList(filter: BookingFilter): PagedQuery<Booking> {
  const localNow = useLocalNow();
  const isOffline = useIsOffline();
  const query = useBookings(filter);
  const queuedBookings = filterLocalBookings(useQueuedBookingPreviews(), filter, localNow);

  const isLoaded = query.data !== undefined && !query.isPlaceholderData;
  // The calendar holds no canceled bookings.
  const isCacheUsed = isOffline && !isLoaded && filter.status !== 'cancelled';
  const savedBookings = isCacheUsed
    ? filterLocalBookings(listCachedBookings(), filter, localNow)
    : query.data;
  if (!savedBookings) return query;

  const queuedIds = new Set(queuedBookings.map((booking) => booking.id));
  const otherBookings = savedBookings.filter((booking) => !queuedIds.has(booking.id));
  return { ...query, data: [...queuedBookings, ...otherBookings] };
}
