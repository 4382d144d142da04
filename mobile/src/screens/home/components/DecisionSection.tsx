import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Pill } from '@/components/Pill';
import { needsStatusDecision, StatusButtons } from '@/components/schedule/StatusButtons';
import { useBookingPill } from '@/components/schedule/useBookingPill';
import { Section } from '@/components/Section';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import type { Booking } from '@/types/models';
import { formatGuestCount, joinDetails } from '@/utils/formatText';
import { formatDateTime } from '@/utils/formatTime';

function DecisionCard({ booking }: { booking: Booking }): ReactElement {
  const navigation = useNavigation();
  const pill = useBookingPill(booking);
  const isNarrow = useIsNarrow();
  return (
    <Card className="px-4 pb-3.5 pt-1">
      <ListRow
        title={booking.guestName}
        subtitle={`${formatDateTime(booking.localStart)}\n${joinDetails(booking.tripTitle, formatGuestCount(booking.partySize))}`}
        leading={!isNarrow && <Avatar name={booking.guestName} />}
        trailing={<Pill {...pill} />}
        hasChevron={false}
        onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
      />
      <StatusButtons isCompact booking={booking} />
    </Card>
  );
}

interface DecisionSectionProps {
  title: string;
  bookings: Booking[];
}

/** The bookings that wait for this member to change their status. */
export function DecisionSection({ title, bookings }: DecisionSectionProps): ReactElement | null {
  const waitingBookings = bookings.filter(needsStatusDecision);
  if (waitingBookings.length === 0) return null;
  return (
    <Section title={title}>
      {waitingBookings.map((booking) => (
        <DecisionCard key={booking.id} booking={booking} />
      ))}
    </Section>
  );
}
