import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { QueryScreen } from '@/components/query/QueryScreen';
import { useLocalNow } from '@/hooks/useLocalNow';
import type { ScreenProps } from '@/navigation/types';
import { useEditableReport } from '@/services/reportService';
import { getLastTargets } from '@/stores/reportTargetStore';
import { getDatePart } from '@/utils/localTime';
import { ReportEditor } from './editor/ReportEditor';
import { createReportValues } from './editor/reportForm';

function NewReportEditor(): ReactElement {
  const today = getDatePart(useLocalNow());
  const [id] = useState(randomUUID);
  const values = createReportValues(today, getLastTargets());
  return <ReportEditor report={{ id, status: 'new', values }} />;
}

function StoredReportEditor({ reportId }: { reportId: string }): ReactElement {
  const reportQuery = useEditableReport(reportId);
  return (
    <QueryScreen kind="editor" title="Edit report" query={reportQuery} subject="this report">
      {(report) => <ReportEditor key={report.id} report={report} />}
    </QueryScreen>
  );
}

export function ReportEditorScreen({ route }: ScreenProps<'ReportEditor'>): ReactElement {
  const reportId = route.params?.reportId;
  return reportId ? <StoredReportEditor reportId={reportId} /> : <NewReportEditor />;
}
