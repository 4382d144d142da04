import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/query/Notice';
import { PagedList } from '@/components/query/PagedList';
import { QueryScreen } from '@/components/query/QueryScreen';
import { BookingCard } from '@/components/schedule/BookingCard';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { Section } from '@/components/Section';
import { usePermission } from '@/hooks/useAccount';
import type { ScreenProps } from '@/navigation/types';
import { useBookings } from '@/services/bookingService';
import { useGuest } from '@/services/guestService';
import { GuestProfile } from './components/GuestProfile';

export function GuestDetailScreen({ navigation, route }: ScreenProps<'GuestDetail'>): ReactElement {
  const { guestId } = route.params;
  const guestQuery = useGuest(guestId);
  const bookingsQuery = useBookings({ guestId });
  const canManage = usePermission('manageOwnBookings');
  const openEditor = canManage
    ? (): void => navigation.navigate('GuestEditor', { guestId })
    : undefined;

  return (
    <QueryScreen kind="detail" title="Guest" query={guestQuery} subject="this guest">
      {(guest) => (
        <Screen
          header={
            <ScreenHeader title="Guest">
              <IconButton
                icon="chatbubbles-outline"
                label="Messages"
                onPress={() => navigation.navigate('Thread', { guestId })}
              />
              {openEditor && (
                <IconButton icon="create-outline" label="Edit guest" onPress={openEditor} />
              )}
            </ScreenHeader>
          }
          footer={
            canManage && (
              <Button
                icon="add"
                label="Book again"
                onPress={() => navigation.navigate('QuickBook', { guest })}
              />
            )
          }
        >
          <PagedList
            query={bookingsQuery}
            subject="their trips"
            header={
              <>
                <GuestProfile guest={guest} onEdit={openEditor} />
                <Section title="Trips" />
              </>
            }
            renderItem={(booking) => <BookingCard booking={booking} hasDate isGuestHidden />}
            empty={
              <Notice
                icon="boat-outline"
                title="No trips yet"
                message="This guest’s bookings will be listed here."
              />
            }
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
