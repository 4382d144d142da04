import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { QueryScreen } from '@/components/query/QueryScreen';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import type { ScreenProps } from '@/navigation/types';
import { hasErrorCode } from '@/services/ApiError';
import { useThread } from '@/services/messageService';
import { openLink, toDialString } from '@/utils/contactLinks';
import { Chat } from './components/Chat';
import { NoEmailBanner } from './components/NoEmailBanner';
import { ThreadBookingCard } from './components/ThreadBookingCard';
import { ThreadGuestCard } from './components/ThreadGuestCard';
import { useMarkThreadRead } from './useMarkThreadRead';
import { useThreadContext } from './useThreadContext';

export function ThreadScreen({ route }: ScreenProps<'Thread'>): ReactElement {
  const threadQuery = useThread(route.params.guestId);
  const { data: thread, error, refetch } = threadQuery;
  useMarkThreadRead(thread);
  const context = useThreadContext(route.params, thread);
  const dialString = toDialString(context?.guest.phone ?? '');

  return (
    <QueryScreen
      kind="detail"
      title="Messages"
      query={{ data: hasErrorCode(error, 'NOT_FOUND') ? undefined : context, error, refetch }}
      subject="these messages"
    >
      {({ guest, booking }) => (
        <Screen
          header={
            <ScreenHeader title={guest.name}>
              {dialString ? (
                <IconButton
                  icon="call-outline"
                  label="Call"
                  onPress={() => openLink(`tel:${dialString}`)}
                />
              ) : null}
            </ScreenHeader>
          }
        >
          <View className="gap-2 px-4 pb-1">
            {booking ? <ThreadBookingCard booking={booking} /> : <ThreadGuestCard guest={guest} />}
            {!guest.email && <NoEmailBanner guest={guest} canText={dialString !== ''} />}
          </View>
          <Chat
            guest={guest}
            booking={booking}
            threadQuery={threadQuery}
            canWrite={Boolean(guest.email ?? dialString)}
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
