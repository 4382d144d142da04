import type { ReactElement } from 'react';
import { QueryScreen } from '@/components/query/QueryScreen';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { NoTripsState } from '@/components/trip/NoTripsState';
import type { ScreenProps } from '@/navigation/types';
import { useTrips } from '@/services/tripService';
import { QuickBookForm } from './quickBook/QuickBookForm';

export function QuickBookScreen({ route }: ScreenProps<'QuickBook'>): ReactElement {
  const tripsQuery = useTrips();
  return (
    <QueryScreen kind="editor" title="Quick Book" query={tripsQuery} subject="your trips">
      {(trips) =>
        trips[0] ? (
          <QuickBookForm trips={trips} defaultTrip={trips[0]} params={route.params ?? {}} />
        ) : (
          <Screen header={<ScreenHeader kind="editor" title="Quick Book" />}>
            <ScrollBody>
              <NoTripsState />
            </ScrollBody>
          </Screen>
        )
      }
    </QueryScreen>
  );
}
