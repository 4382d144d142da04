import type { ReactElement } from 'react';
import type { Guest } from '@/types/models';
import { formatCount, joinDetails } from '@/utils/formatText';
import { Avatar } from '../Avatar';
import { ListRow } from '../ListRow';

interface GuestRowProps {
  guest: Guest;
  onPress: () => void;
}

export function GuestRow({ guest, onPress }: GuestRowProps): ReactElement {
  return (
    <ListRow
      title={guest.name}
      subtitle={joinDetails(formatCount(guest.bookingCount, 'trip'), guest.phone ?? guest.email)}
      leading={<Avatar name={guest.name} />}
      onPress={onPress}
    />
  );
}
