import type { ReactElement } from 'react';
import { EmptyState } from '@/components/query/EmptyState';
import { QueryView } from '@/components/query/QueryView';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { useCalendarSources } from '@/services/calendarSourceService';
import { ExportSection } from './components/ExportSection';
import { FeedSection } from './components/FeedSection';
import { GoogleSection } from './components/GoogleSection';
import { SyncStatusCard } from './components/SyncStatusCard';

const SKELETON_HEIGHTS = [124, 200, 130, 150];

export function CalendarConnectionsScreen(): ReactElement {
  const sourcesQuery = useCalendarSources();
  return (
    <Screen header={<ScreenHeader title="Calendar connections" />}>
      <ScrollBody>
        <QueryView query={sourcesQuery} subject="your calendars" skeletonHeights={SKELETON_HEIGHTS}>
          {(sources) => (
            <>
              {sources.length > 0 ? (
                <SyncStatusCard sources={sources} />
              ) : (
                <EmptyState
                  scene="offshore"
                  title="Keep one schedule"
                  message="Connect your other calendars and booking sites. When you’re busy there, nobody can book you here."
                />
              )}
              <GoogleSection sources={sources.filter(({ kind }) => kind === 'provider')} />
              <FeedSection sources={sources.filter(({ kind }) => kind === 'ical')} />
              <ExportSection />
            </>
          )}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
