import type { ReactElement } from 'react';
import { GuestList } from '@/components/guest/GuestList';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import type { ScreenProps } from '@/navigation/types';

export function NewMessageScreen({ navigation }: ScreenProps<'NewMessage'>): ReactElement {
  return (
    <Screen header={<ScreenHeader title="New message" />}>
      <GuestList onSelect={(guestId) => navigation.replace('Thread', { guestId })} />
    </Screen>
  );
}
