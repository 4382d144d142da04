import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { ContactButtons } from '@/components/guest/ContactButtons';
import { ListRow } from '@/components/ListRow';
import type { Booking } from '@/types/models';
import { formatTripNumber, joinDetails } from '@/utils/formatText';

const SOURCE_LABELS: Record<Booking['source'], string> = {
  app_quick: 'Booked with Quick Book',
  public_site: 'Booked on your website',
  external: 'Booked on another site',
};

interface GuestCardProps {
  booking: Booking;
  /** Absent while the booking's details are not loaded. */
  tripNumber: number | undefined;
}

export function GuestCard({ booking, tripNumber }: GuestCardProps): ReactElement {
  const navigation = useNavigation();
  const openGuest = (): void => navigation.navigate('GuestDetail', { guestId: booking.guestId });
  return (
    <Card>
      <View className="-my-2.5">
        <ListRow
          title={booking.guestName}
          subtitle={joinDetails(
            SOURCE_LABELS[booking.source],
            tripNumber !== undefined && formatTripNumber(tripNumber),
          )}
          leading={<Avatar name={booking.guestName} />}
          onPress={booking.guestId ? openGuest : undefined}
        />
      </View>
      <ContactButtons phone={booking.guestPhone} email={booking.guestEmail} />
    </Card>
  );
}
