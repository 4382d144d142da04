import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Pill } from '@/components/Pill';
import { STATUS_PILLS } from '@/components/schedule/bookingPills';
import { Text } from '@/components/Text';
import { TripThumbnail } from '@/components/trip/TripCover';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useLocalNow } from '@/hooks/useLocalNow';
import type { Booking } from '@/types/models';
import { joinDetails } from '@/utils/formatText';
import { formatTime } from '@/utils/formatTime';
import { getDatePart } from '@/utils/localTime';
import { formatRelativeDay } from '../formatMessageTime';

export function ThreadBookingCard({ booking }: { booking: Booking }): ReactElement {
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const today = getDatePart(useLocalNow());
  const { label, tone } = STATUS_PILLS[booking.status];
  return (
    <Card
      className={`flex-row items-center gap-2.5 py-2.5 pr-3 ${isNarrow ? 'pl-3.5' : 'pl-2.5'}`}
      onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id }, { pop: true })}
    >
      {!isNarrow && <TripThumbnail tripId={booking.tripId} size={44} />}
      <View className="flex-1">
        <Text variant="row" numberOfLines={1}>
          {booking.tripTitle}
        </Text>
        <Text variant="caption" color="textMuted">
          {joinDetails(
            formatRelativeDay(booking.localStart, today),
            formatTime(booking.localStart),
          )}
        </Text>
      </View>
      <Pill label={label} tone={tone} />
    </Card>
  );
}
