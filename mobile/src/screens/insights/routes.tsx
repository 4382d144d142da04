import type { ReactElement } from 'react';

export type InsightsRoutes = { Insights: undefined };

export const INSIGHTS_LINKS = {};

export function renderInsightsScreens(): ReactElement {
  return <></>;
}
