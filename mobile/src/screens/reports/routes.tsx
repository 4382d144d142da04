import type { ReactElement } from 'react';
import { EDITOR_OPTIONS, Stack } from '@/navigation/Stack';
import { FeedReportScreen } from './FeedReportScreen';
import { ReportDetailScreen } from './ReportDetailScreen';
import { ReportEditorScreen } from './ReportEditorScreen';

export type ReportRoutes = {
  ReportDetail: { reportId: string };
  FeedReport: { reportId: string };
  /** Without `reportId`, it starts a new report. */
  ReportEditor: { reportId?: string } | undefined;
};

export interface ReportsTabParams {
  view?: 'published' | 'drafts' | 'feed';
  /** The report that was just published. */
  liveReportId?: string;
}

export const REPORT_LINKS = {
  ReportDetail: 'reports/:reportId',
  FeedReport: 'feed/:reportId',
  ReportEditor: 'report-editor',
};

export function renderReportScreens(): ReactElement {
  return (
    <>
      <Stack.Screen name="ReportDetail" component={ReportDetailScreen} />
      <Stack.Screen name="FeedReport" component={FeedReportScreen} />
      <Stack.Screen name="ReportEditor" component={ReportEditorScreen} options={EDITOR_OPTIONS} />
    </>
  );
}
