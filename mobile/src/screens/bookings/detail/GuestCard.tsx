import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { ContactButtons } from '@/components/guest/ContactButtons';
import { ListRow } from '@/components/ListRow';
import type { BookingDetail } from '@/types/models';
import { formatTripNumber, joinDetails } from '@/utils/formatText';

const SOURCE_LABELS: Record<BookingDetail['source'], string> = {
  app_quick: 'Booked in the app',
  public_site: 'Booked on your website',
  external: 'Booked on another site',
};

export function GuestCard({ booking }: { booking: BookingDetail }): ReactElement {
  const navigation = useNavigation();
  return (
    <Card>
      <View className="-my-2.5">
        <ListRow
          title={booking.guestName}
          subtitle={joinDetails(
            SOURCE_LABELS[booking.source],
            formatTripNumber(booking.guestTripNumber),
          )}
          leading={<Avatar name={booking.guestName} />}
          onPress={() => navigation.navigate('GuestDetail', { guestId: booking.guestId })}
        />
      </View>
      <ContactButtons phone={booking.guestPhone} email={booking.guestEmail} />
    </Card>
  );
}
