import type { ReactElement } from 'react';
import { Stack } from '@/navigation/Stack';
import { WebsiteEditorScreen } from './WebsiteEditorScreen';

export type WebsiteRoutes = { WebsiteEditor: undefined };

export const WEBSITE_LINKS = { WebsiteEditor: 'website' };

export function renderWebsiteScreens(): ReactElement {
  return <Stack.Screen name="WebsiteEditor" component={WebsiteEditorScreen} />;
}
