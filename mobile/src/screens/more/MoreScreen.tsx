import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconWell } from '@/components/IconWell';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { OfflineBanner } from '@/components/offline/OfflineBanner';
import { Pill } from '@/components/Pill';
import { Screen } from '@/components/screen/Screen';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { useMembership } from '@/hooks/useAccount';
import { useSyncSummary } from '@/screens/connections/useSyncSummary';
import { useNewReviewCount } from '@/services/reviewService';
import { buildMenu, type MenuItem } from './buildMenu';
import { ProfileHeader } from './components/ProfileHeader';
import { ShortcutTiles } from './components/ShortcutTiles';

export function MoreScreen(): ReactElement {
  const navigation = useNavigation();
  const { shortcuts, features, setup } = buildMenu(useMembership().permissions);
  const syncSummary = useSyncSummary();
  const newReviewCount = useNewReviewCount();
  const reviewsPill = newReviewCount > 0 && <Pill label={`${newReviewCount} new`} tone="warning" />;

  function renderRow({ label, route, icon, tone }: MenuItem): ReactElement {
    return (
      <ListRow
        key={route}
        title={label}
        subtitle={route === 'CalendarConnections' ? syncSummary : undefined}
        leading={<IconWell icon={`${icon}-outline`} tone={tone} />}
        trailing={route === 'Reviews' && reviewsPill}
        onPress={() => navigation.navigate(route)}
      />
    );
  }

  return (
    <Screen>
      <ScrollBody hero={<ProfileHeader />}>
        <OfflineBanner />
        <ShortcutTiles items={shortcuts} />
        <ListCard>{features.map(renderRow)}</ListCard>
        <ListCard>{setup.map(renderRow)}</ListCard>
      </ScrollBody>
    </Screen>
  );
}
