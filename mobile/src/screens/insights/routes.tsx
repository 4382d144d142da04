import type { ReactElement } from 'react';

export type InsightsRoutes = Record<never, never>;

export const INSIGHTS_LINKS = {};

export function renderInsightsScreens(): ReactElement {
  return <></>;
}
