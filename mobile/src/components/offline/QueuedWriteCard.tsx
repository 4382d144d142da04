import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useBusiness } from '@/hooks/useAccount';
import { describeErrorCode } from '@/services/describeError';
import type { QueuedWrite } from '@/stores/writeQueueStore';
import { formatDateTime } from '@/utils/formatTime';
import { formatMoney } from '@/utils/money';
import { Card } from '../Card';
import { IconWell } from '../IconWell';
import { ListRow } from '../ListRow';
import { Pill } from '../Pill';
import { BookingCard } from '../schedule/BookingCard';
import { SYNC_PILLS } from '../schedule/bookingPills';
import { Text } from '../Text';
import { TripThumbnail } from '../trip/TripCover';
import { QueuedWriteActions } from './QueuedWriteActions';

function QueuedWriteRow({ write }: { write: QueuedWrite }): ReactElement {
  const navigation = useNavigation();
  const business = useBusiness();
  const pill = <Pill {...SYNC_PILLS[write.status]} />;
  switch (write.kind) {
    case 'booking':
      return (
        <ListRow
          title={write.preview.guestName}
          subtitle={formatDateTime(write.preview.localStart)}
          leading={<TripThumbnail tripId={write.preview.tripId} size={44} />}
          trailing={pill}
          hasChevron={false}
          onPress={() => navigation.navigate('BookingDetail', { bookingId: write.id })}
        />
      );
    case 'payment':
      return (
        <ListRow
          title={`${formatMoney(write.request.amount, business)} payment`}
          subtitle={write.guestName}
          leading={<IconWell icon="cash-outline" tone="success" />}
          trailing={pill}
        />
      );
    case 'message':
      return (
        <ListRow
          title="Message"
          subtitle={write.request.body}
          leading={<IconWell icon="chatbubbles-outline" tone="accent" />}
          trailing={pill}
          hasChevron={false}
          onPress={() => navigation.navigate('Thread', { guestId: write.request.guestId })}
        />
      );
  }
}

/** A pending or failed write of any kind. */
export function QueuedWriteCard({ write }: { write: QueuedWrite }): ReactElement {
  if (write.kind === 'booking' && write.status === 'pending')
    return <BookingCard booking={write.preview} hasDate />;
  return (
    <Card className="px-4 pb-3.5 pt-1">
      <QueuedWriteRow write={write} />
      {write.errorCode ? (
        <Text color="danger" className="pb-3">
          {describeErrorCode(write.errorCode)}
        </Text>
      ) : null}
      <QueuedWriteActions write={write} />
    </Card>
  );
}
