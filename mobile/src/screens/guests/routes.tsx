import type { ReactElement } from 'react';
import { EDITOR_OPTIONS, Stack } from '@/navigation/Stack';
import { GuestDetailScreen } from './GuestDetailScreen';
import { GuestEditorScreen } from './GuestEditorScreen';
import { GuestsScreen } from './GuestsScreen';

export type GuestRoutes = {
  Guests: undefined;
  GuestDetail: { guestId: string };
  GuestEditor: { guestId: string };
};

export const GUEST_LINKS = { Guests: 'guests', GuestDetail: 'guests/:guestId' };

export function renderGuestScreens(): ReactElement {
  return (
    <>
      <Stack.Screen name="Guests" component={GuestsScreen} />
      <Stack.Screen name="GuestDetail" component={GuestDetailScreen} />
      <Stack.Screen name="GuestEditor" component={GuestEditorScreen} options={EDITOR_OPTIONS} />
    </>
  );
}
