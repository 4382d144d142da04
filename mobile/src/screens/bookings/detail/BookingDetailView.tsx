import { type ReactElement, useState } from 'react';
import { Banner } from '@/components/Banner';
import { ListCard } from '@/components/ListCard';
import { NotesCard } from '@/components/NotesCard';
import { Screen } from '@/components/screen/Screen';
import { ScrollBody } from '@/components/screen/ScrollBody';
import type { BookingDetail } from '@/types/models';
import { describeOverlap } from '@/utils/describeConflict';
import { formatSpan } from '@/utils/formatTime';
import { BookingFooter } from './BookingFooter';
import { BookingHero } from './BookingHero';
import { CrewRow } from './CrewRow';
import { GuestCard } from './GuestCard';
import { PaymentsCard } from './PaymentsCard';
import { RecordPaymentSheet } from './RecordPaymentSheet';

export function BookingDetailView({ booking }: { booking: BookingDetail }): ReactElement {
  const [isPaymentSheetOpen, setIsPaymentSheetOpen] = useState(false);
  const openPaymentSheet = (): void => setIsPaymentSheetOpen(true);
  return (
    <Screen
      footer={
        booking.allowedActions.length > 0 && (
          <BookingFooter booking={booking} onRecordPayment={openPaymentSheet} />
        )
      }
    >
      <ScrollBody hero={<BookingHero booking={booking} />}>
        {booking.conflicts.map((conflict, index) => (
          <Banner
            key={index}
            tone="danger"
            title={describeOverlap('This trip', conflict)}
            message={formatSpan(conflict)}
          />
        ))}
        <GuestCard booking={booking} />
        <PaymentsCard booking={booking} onRecordPayment={openPaymentSheet} />
        {booking.notes ? <NotesCard notes={booking.notes} /> : null}
        <ListCard>
          <CrewRow booking={booking} />
        </ListCard>
      </ScrollBody>
      {isPaymentSheetOpen && (
        <RecordPaymentSheet booking={booking} onClose={() => setIsPaymentSheetOpen(false)} />
      )}
    </Screen>
  );
}
