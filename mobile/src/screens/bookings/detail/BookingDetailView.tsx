import { type ReactElement, useState } from 'react';
import { Banner } from '@/components/Banner';
import { ListCard } from '@/components/ListCard';
import { NotesCard } from '@/components/NotesCard';
import { OfflineBanner } from '@/components/offline/OfflineBanner';
import { QueuedWriteCard } from '@/components/offline/QueuedWriteCard';
import { type QueryState, QueryView } from '@/components/query/QueryView';
import { Screen } from '@/components/screen/Screen';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { useBookingWithQueuedPayments } from '@/hooks/useBookingWithQueuedPayments';
import { MessagesRow } from '@/screens/messages/components/MessagesRow';
import { BookingReview } from '@/screens/reviews/components/BookingReview';
import { useQueuedBooking, useQueuedPayments } from '@/stores/writeQueueStore';
import type { Booking, BookingDetail } from '@/types/models';
import { describeOverlap } from '@/utils/describeConflict';
import { formatSpan } from '@/utils/formatTime';
import { BalanceCard } from './BalanceCard';
import { BookingFooter, hasFooterActions } from './BookingFooter';
import { BookingHero } from './BookingHero';
import { CrewRow } from './CrewRow';
import { GuestCard } from './GuestCard';
import { PaymentsCard } from './PaymentsCard';
import { QueuedBookingCard } from './QueuedBookingCard';
import { RecordPaymentSheet } from './RecordPaymentSheet';

interface BookingDetailViewProps {
  booking: Booking;
  /** Has no data for a queued booking, or for one that is cached only as part of the calendar. */
  detailQuery: QueryState<BookingDetail>;
}

export function BookingDetailView({
  booking: savedBooking,
  detailQuery,
}: BookingDetailViewProps): ReactElement {
  const detail = detailQuery.data;
  const booking = useBookingWithQueuedPayments(savedBooking);
  const queuedBooking = useQueuedBooking(booking.id);
  const queuedPayments = useQueuedPayments(booking.id);
  const [isPaymentSheetOpen, setIsPaymentSheetOpen] = useState(false);
  const openPaymentSheet = (): void => setIsPaymentSheetOpen(true);
  return (
    <Screen
      footer={
        hasFooterActions(booking) && (
          <BookingFooter booking={booking} onRecordPayment={openPaymentSheet} />
        )
      }
    >
      <ScrollBody hero={<BookingHero booking={booking} />}>
        {queuedBooking ? <QueuedBookingCard write={queuedBooking} /> : <OfflineBanner />}
        {detail?.conflicts.map((conflict, index) => (
          <Banner
            key={index}
            tone="danger"
            title={describeOverlap('This trip', conflict)}
            message={formatSpan(conflict)}
          />
        ))}
        <GuestCard booking={booking} tripNumber={detail?.guestTripNumber} />
        {detail ? (
          <PaymentsCard booking={{ ...detail, ...booking }} onRecordPayment={openPaymentSheet} />
        ) : (
          <BalanceCard booking={booking} />
        )}
        {queuedPayments.map((write) => (
          <QueuedWriteCard key={write.id} write={write} />
        ))}
        {booking.notes ? <NotesCard notes={booking.notes} /> : null}
        {detail?.status === 'completed' && <BookingReview booking={detail} />}
        {!queuedBooking && (
          <QueryView query={detailQuery} subject="the other details" skeletonHeights={[130]}>
            {(loadedDetail) => (
              <ListCard>
                <CrewRow booking={loadedDetail} />
                <MessagesRow booking={loadedDetail} />
              </ListCard>
            )}
          </QueryView>
        )}
      </ScrollBody>
      {isPaymentSheetOpen && (
        <RecordPaymentSheet booking={booking} onClose={() => setIsPaymentSheetOpen(false)} />
      )}
    </Screen>
  );
}
