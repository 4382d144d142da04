import type { ReactElement } from 'react';
import { Stack } from '@/navigation/Stack';
import { InsightsScreen } from './InsightsScreen';

export type InsightsRoutes = { Insights: undefined };

export const INSIGHTS_LINKS = { Insights: 'insights' };

export function renderInsightsScreens(): ReactElement {
  return <Stack.Screen name="Insights" component={InsightsScreen} />;
}
