import type { ReactElement } from 'react';

export type ReportRoutes = Record<never, never>;

export const REPORT_LINKS = {};

export function renderReportScreens(): ReactElement {
  return <></>;
}

export interface ReportsTabParams {
  view?: 'published' | 'drafts' | 'feed';
}
