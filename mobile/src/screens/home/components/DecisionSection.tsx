import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Pill } from '@/components/Pill';
import { getBookingPill } from '@/components/schedule/bookingPills';
import { needsStatusDecision, StatusButtons } from '@/components/schedule/StatusButtons';
import { Section } from '@/components/Section';
import { useBusiness } from '@/hooks/useAccount';
import type { Booking } from '@/types/models';
import { formatGuestCount, joinDetails } from '@/utils/formatText';
import { formatDateTime } from '@/utils/formatTime';

interface DecisionSectionProps {
  title: string;
  bookings: Booking[];
}

/** The bookings that wait for this member to change their status. */
export function DecisionSection({ title, bookings }: DecisionSectionProps): ReactElement | null {
  const navigation = useNavigation();
  const business = useBusiness();
  const waitingBookings = bookings.filter(needsStatusDecision);
  if (waitingBookings.length === 0) return null;
  return (
    <Section title={title}>
      {waitingBookings.map((booking) => (
        <Card key={booking.id} className="px-4 pb-3.5 pt-1">
          <ListRow
            title={booking.guestName}
            subtitle={joinDetails(
              formatDateTime(booking.localStart),
              formatGuestCount(booking.partySize),
            )}
            leading={<Avatar name={booking.guestName} />}
            trailing={<Pill {...getBookingPill(booking, business)} />}
            hasChevron={false}
            onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
          />
          <StatusButtons isCompact booking={booking} />
        </Card>
      ))}
    </Section>
  );
}
