import type { ReactElement } from 'react';
import type { ScreenProps } from '@/navigation/types';
import {
  type CalendarSource,
  useCalendarSources,
  useCreateFeed,
  useUpdateSource,
} from '@/services/calendarSourceService';
import { FeedForm } from './components/FeedForm';

function ExistingFeedForm({ source }: { source: CalendarSource }): ReactElement {
  const updateSource = useUpdateSource(source.id);
  return <FeedForm source={source} onSave={updateSource.mutateAsync} />;
}

export function FeedEditorScreen({ route }: ScreenProps<'FeedEditor'>): ReactElement {
  const source = useCalendarSources().data?.find(({ id }) => id === route.params?.sourceId);
  const createFeed = useCreateFeed();
  return source ? (
    <ExistingFeedForm source={source} />
  ) : (
    <FeedForm onSave={createFeed.mutateAsync} />
  );
}
