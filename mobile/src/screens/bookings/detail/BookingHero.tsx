import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Pill } from '@/components/Pill';
import { STATUS_PILLS, SYNC_PILLS } from '@/components/schedule/bookingPills';
import { Text } from '@/components/Text';
import { TripCover } from '@/components/trip/TripCover';
import { useColors } from '@/hooks/useColors';
import { useQueuedBooking } from '@/stores/writeQueueStore';
import type { Booking } from '@/types/models';
import { formatGuestCount } from '@/utils/formatText';
import { formatDate, formatTimeRange } from '@/utils/formatTime';
import { BookingMenu } from './BookingMenu';

export function BookingHero({ booking }: { booking: Booking }): ReactElement {
  const navigation = useNavigation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const queuedBooking = useQueuedBooking(booking.id);
  return (
    <View className="pb-2.5">
      <TripCover tripId={booking.tripId} style={{ height: insets.top + 156 }} />
      {/* Keeps the light status bar legible over a bright photo. */}
      <LinearGradient
        colors={[colors.scrim, 'transparent']}
        style={{ position: 'absolute', top: 0, left: 0, right: 0, height: insets.top + 24 }}
      />
      <View
        className="absolute inset-x-4 flex-row justify-between"
        style={{ top: insets.top + 10 }}
      >
        <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
        <BookingMenu booking={booking} />
      </View>
      <Card className="mx-4 -mt-9 gap-0.5 px-4 py-3.5">
        <View className="flex-row flex-wrap-reverse items-center justify-between gap-x-2 gap-y-1">
          <Text role="heading" variant="heading" className="shrink">
            {booking.tripTitle}
          </Text>
          <Pill
            {...(queuedBooking ? SYNC_PILLS[queuedBooking.status] : STATUS_PILLS[booking.status])}
          />
        </View>
        {/* Separate texts wrap between the details, never inside one. */}
        <View className="flex-row flex-wrap gap-x-1">
          <Text color="textMuted">{`${formatDate(booking.localStart)} ·`}</Text>
          <Text color="textMuted">{`${formatTimeRange(booking)} ·`}</Text>
          <Text color="textMuted">{formatGuestCount(booking.partySize)}</Text>
        </View>
      </Card>
    </View>
  );
}
