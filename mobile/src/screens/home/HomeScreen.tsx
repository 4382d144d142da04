import type { ReactElement } from 'react';
import { FloatingButton } from '@/components/FloatingButton';
import { QueryView } from '@/components/query/QueryView';
import { Screen } from '@/components/screen/Screen';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { useQuickBookAction } from '@/hooks/useQuickBookAction';
import { useHome } from '@/services/homeService';
import { HomeHeader } from './components/HomeHeader';
import { HomeSections } from './components/HomeSections';

export function HomeScreen(): ReactElement {
  const homeQuery = useHome();
  const quickBookAction = useQuickBookAction();
  return (
    <Screen>
      <ScrollBody hero={<HomeHeader />} hasFloatingButton>
        <QueryView query={homeQuery} subject="your day" skeletonHeights={[70, 88, 88, 130]}>
          {(home) => <HomeSections home={home} />}
        </QueryView>
      </ScrollBody>
      {quickBookAction && homeQuery.data?.hasTrips && <FloatingButton {...quickBookAction} />}
    </Screen>
  );
}
