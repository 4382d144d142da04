import type { ReactElement } from 'react';
import { QueryScreen } from '@/components/query/QueryScreen';
import type { ScreenProps } from '@/navigation/types';
import { useBooking } from '@/services/bookingService';
import { useTrips } from '@/services/tripService';
import { BookingEditor } from './components/BookingEditor';

export function EditBookingScreen({ route }: ScreenProps<'EditBooking'>): ReactElement {
  const isReschedule = route.params.mode === 'reschedule';
  const title = isReschedule ? 'Reschedule' : 'Edit booking';
  const bookingQuery = useBooking(route.params.bookingId);
  const tripsQuery = useTrips();
  return (
    <QueryScreen kind="editor" title={title} query={bookingQuery} subject="this booking">
      {(booking) => (
        <QueryScreen kind="editor" title={title} query={tripsQuery} subject="your trips">
          {(trips) => (
            <BookingEditor
              title={title}
              booking={booking}
              trips={trips}
              isReschedule={isReschedule}
            />
          )}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}
