import type { ReactElement } from 'react';
import { Screen } from '@/components/screen/Screen';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { FeatureRows } from './components/FeatureRows';
import { ProfileHeader } from './components/ProfileHeader';
import { SetupRows } from './components/SetupRows';
import { ShortcutTiles } from './components/ShortcutTiles';

export function MoreScreen(): ReactElement {
  return (
    <Screen>
      <ScrollBody hero={<ProfileHeader />}>
        <ShortcutTiles />
        <FeatureRows />
        <SetupRows />
      </ScrollBody>
    </Screen>
  );
}
