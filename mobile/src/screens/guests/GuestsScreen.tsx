import type { ReactElement } from 'react';
import { GuestList } from '@/components/guest/GuestList';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import type { ScreenProps } from '@/navigation/types';

export function GuestsScreen({ navigation }: ScreenProps<'Guests'>): ReactElement {
  return (
    <Screen header={<ScreenHeader title="Guests" />}>
      <GuestList onSelect={(guestId) => navigation.navigate('GuestDetail', { guestId })} />
    </Screen>
  );
}
