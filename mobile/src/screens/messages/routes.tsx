import type { ReactElement } from 'react';
import { Stack } from '@/navigation/Stack';
import { NewMessageScreen } from './NewMessageScreen';
import { ThreadScreen } from './ThreadScreen';

export type MessageRoutes = {
  /** `bookingId` is the booking that new messages concern. The default is the guest's next one. */
  Thread: { guestId: string; bookingId?: string };
  NewMessage: undefined;
};

export const MESSAGE_LINKS = { NewMessage: 'inbox/new', Thread: 'inbox/:guestId' };

export function renderMessageScreens(): ReactElement {
  return (
    <>
      <Stack.Screen name="NewMessage" component={NewMessageScreen} />
      <Stack.Screen name="Thread" component={ThreadScreen} />
    </>
  );
}
