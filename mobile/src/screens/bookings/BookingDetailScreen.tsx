import type { ReactElement } from 'react';
import { QueryScreen } from '@/components/query/QueryScreen';
import type { ScreenProps } from '@/navigation/types';
import { hasErrorCode } from '@/services/ApiError';
import { useBooking } from '@/services/bookingService';
import { listCachedBookings } from '@/services/offline/cachedBookings';
import { useQueuedBooking } from '@/stores/writeQueueStore';
import { BookingDetailView } from './detail/BookingDetailView';

export function BookingDetailScreen({ route }: ScreenProps<'BookingDetail'>): ReactElement {
  const { bookingId } = route.params;
  const queuedBooking = useQueuedBooking(bookingId);
  const detailQuery = useBooking(bookingId);
  const { data: detail, error, refetch } = detailQuery;
  // Until the details load, and without a signal, the calendar's copy stands in for them.
  const booking =
    detail ?? queuedBooking?.preview ?? listCachedBookings().find(({ id }) => id === bookingId);
  const query = { data: hasErrorCode(error, 'NOT_FOUND') ? undefined : booking, error, refetch };
  return (
    <QueryScreen kind="detail" title="Booking" query={query} subject="this booking">
      {(loadedBooking) => <BookingDetailView booking={loadedBooking} detailQuery={detailQuery} />}
    </QueryScreen>
  );
}
