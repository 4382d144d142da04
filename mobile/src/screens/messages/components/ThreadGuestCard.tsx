import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import type { Recipient } from '../useThreadContext';

/** Leads from a thread without a booking to its guest. */
export function ThreadGuestCard({ guest }: { guest: Recipient }): ReactElement {
  const navigation = useNavigation();
  return (
    <Card className="pl-2.5 pr-3">
      <ListRow
        title="Guest details"
        subtitle="Contact, notes and trips"
        leading={<Avatar name={guest.name} />}
        onPress={() => navigation.navigate('GuestDetail', { guestId: guest.id }, { pop: true })}
      />
    </Card>
  );
}
