import type { ReactElement } from 'react';
import { IconWell } from '@/components/IconWell';
import { ListRow } from '@/components/ListRow';
import type { BookingDetail } from '@/types/models';

export function CrewRow({ booking }: { booking: BookingDetail }): ReactElement {
  return (
    <ListRow
      title={booking.assignedUserName}
      subtitle={booking.mateUserName ? `With ${booking.mateUserName} as mate` : 'Guide'}
      leading={<IconWell icon="boat-outline" tone="info" />}
    />
  );
}
