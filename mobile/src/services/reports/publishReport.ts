import { findReportDraft, removeReportDraft, setReportDraftState } from '@/stores/reportDraftStore';
import { saveLastTargets } from '@/stores/reportTargetStore';
import { useSessionStore } from '@/stores/sessionStore';
import type { Report, ReportValues } from '@/types/reports';
import { callApi } from '../apiClient';
import { waitForUploads } from '../uploads/waitForUploads';
import { putReport, serializeWrite } from './reportRequests';

async function sendPublication(id: string, values: ReportValues): Promise<Report> {
  const savedReport = await putReport(id, values, { draftOnly: false });
  if (savedReport.status === 'published') return savedReport;

  const { targets } = values;
  saveLastTargets(targets);
  return callApi((api) =>
    api.POST('/api/v1/reports/{id}/publish', { params: { path: { id } }, body: { targets } }),
  );
}

/** Waits for the photos, then sets `values` live: as a first publication, or as an update. */
export async function publishReport(id: string, values: ReportValues): Promise<Report> {
  const session = useSessionStore.getState();
  const submittedValues = findReportDraft(id)?.values;
  await waitForUploads(values.photoIds);
  return serializeWrite(async () => {
    const { userId, businessId } = useSessionStore.getState();
    if (userId !== session.userId || businessId !== session.businessId) {
      throw new Error(`The session changed while report ${id} was waiting for its uploads`);
    }
    const report = await sendPublication(id, values);
    // Text that was typed during the wait is kept as a revision.
    if (findReportDraft(id)?.values === submittedValues) await removeReportDraft(id);
    else await setReportDraftState(id, 'revision');
    return report;
  });
}
