import type { ReactElement } from 'react';
import { QueryScreen } from '@/components/query/QueryScreen';
import type { ScreenProps } from '@/navigation/types';
import { useBooking } from '@/services/bookingService';
import { BookingDetailView } from './detail/BookingDetailView';

export function BookingDetailScreen({ route }: ScreenProps<'BookingDetail'>): ReactElement {
  const bookingQuery = useBooking(route.params.bookingId);
  return (
    <QueryScreen kind="detail" title="Booking" query={bookingQuery} subject="this booking">
      {(booking) => <BookingDetailView booking={booking} />}
    </QueryScreen>
  );
}
