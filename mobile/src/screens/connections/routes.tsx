import type { ReactElement } from 'react';
import { EDITOR_OPTIONS, Stack } from '@/navigation/Stack';
import { CONNECTIONS_PATH } from '@/services/googleCalendarService';
import { CalendarConnectionsScreen } from './CalendarConnectionsScreen';
import { FeedEditorScreen } from './FeedEditorScreen';

export type ConnectionRoutes = {
  CalendarConnections: undefined;
  FeedEditor: { sourceId: string } | undefined;
};

export const CONNECTION_LINKS = { CalendarConnections: CONNECTIONS_PATH };

export function renderConnectionScreens(): ReactElement {
  return (
    <>
      <Stack.Screen name="CalendarConnections" component={CalendarConnectionsScreen} />
      <Stack.Screen name="FeedEditor" component={FeedEditorScreen} options={EDITOR_OPTIONS} />
    </>
  );
}
