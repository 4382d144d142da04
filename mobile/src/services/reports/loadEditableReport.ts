import { isOffline } from '@/stores/connectivityStore';
import { findReportDraft, type ReportDraft } from '@/stores/reportDraftStore';
import type { Report, ReportValues } from '@/types/reports';
import { isTransientError } from '../ApiError';
import { queryClient } from '../queryClient';
import { fetchReport } from './reportRequests';

export interface EditableReport {
  id: string;
  status: Report['status'] | 'new';
  values: ReportValues;
}

function convertDraft({ id, state, values }: ReportDraft): EditableReport {
  return { id, status: state === 'revision' ? 'published' : 'draft', values };
}

function convertReport(report: Report): EditableReport {
  const { id, status, title, date, lat, lng, species, bodyHtml, photoIds, targets } = report;
  const pin = lat === null || lng === null ? null : { lat, lng };
  const conditions = report.conditions ?? '';
  return {
    id,
    status,
    values: { title, date, pin, conditions, species, bodyHtml, photoIds, targets },
  };
}

/** Unsent changes on the device come first, then the server's version, then any cached copy. */
export async function loadEditableReport(id: string): Promise<EditableReport> {
  const draft = findReportDraft(id);
  if (draft && (draft.state !== 'synced' || isOffline())) return convertDraft(draft);
  try {
    return convertReport(await fetchReport(id));
  } catch (error) {
    const cachedReport = queryClient.getQueryData<Report>(['report', id]);
    const fallback = draft ? convertDraft(draft) : cachedReport && convertReport(cachedReport);
    if (fallback && isTransientError(error)) return fallback;
    throw error;
  }
}
