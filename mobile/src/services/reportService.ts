import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { findReportDraft, removeReportDraft, setReportDraftState } from '@/stores/reportDraftStore';
import type {
  FeedReport,
  FeedReportSummary,
  Report,
  ReportSummary,
  ReportValues,
} from '@/types/reports';
import { callApi } from './apiClient';
import { hasErrorCode } from './ApiError';
import type { Mutation } from './queryClient';
import { type EditableReport, loadEditableReport } from './reports/loadEditableReport';
import { publishReport } from './reports/publishReport';
import { fetchReport, serializeWrite } from './reports/reportRequests';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';

export function useReports(status: Report['status'], search: string): PagedQuery<ReportSummary> {
  return usePagedQuery(['reports', status, search], (cursor) =>
    callApi((api) => api.GET('/api/v1/reports', { params: { query: { status, search, cursor } } })),
  );
}

export function useReport(id: string): UseQueryResult<Report> {
  return useQuery({ queryKey: ['report', id], queryFn: () => fetchReport(id) });
}

/** Loads once per editor, because an older cached version would overwrite newer text. */
export function useEditableReport(id: string): UseQueryResult<EditableReport> {
  return useQuery({
    queryKey: ['editableReport', id],
    queryFn: () => loadEditableReport(id),
    staleTime: 'static',
    gcTime: 0,
  });
}

export function useSpeciesSuggestions(): string[] {
  const { data } = useQuery({
    queryKey: ['reportSpecies'],
    queryFn: () => callApi((api) => api.GET('/api/v1/reports/species')),
  });
  return data?.species ?? [];
}

export function useFeed(search: string): PagedQuery<FeedReportSummary> {
  return usePagedQuery(['feed', search], (cursor) =>
    callApi((api) => api.GET('/api/v1/feed', { params: { query: { search, cursor } } })),
  );
}

export function useFeedReport(id: string): UseQueryResult<FeedReport> {
  return useQuery({
    queryKey: ['feedReport', id],
    queryFn: () => callApi((api) => api.GET('/api/v1/feed/{id}', { params: { path: { id } } })),
  });
}

export function usePublishReport(id: string): Mutation<ReportValues, Report> {
  return useMutation({ mutationFn: (values) => publishReport(id, values) });
}

export function useUnpublishReport(id: string): Mutation<void> {
  const params = { path: { id } };
  return useMutation({
    mutationFn: async () => {
      await callApi((api) => api.POST('/api/v1/reports/{id}/unpublish', { params }));
      if (findReportDraft(id)?.state === 'revision') await setReportDraftState(id, 'pending');
    },
  });
}

export function useDeleteReport(id: string): Mutation<void> {
  async function deleteReport(): Promise<void> {
    try {
      await callApi((api) => api.DELETE('/api/v1/reports/{id}', { params: { path: { id } } }));
    } catch (error) {
      // A draft may not have reached the server yet.
      if (!hasErrorCode(error, 'NOT_FOUND')) throw error;
    }
    await removeReportDraft(id);
  }
  return useMutation({ mutationFn: () => serializeWrite(deleteReport) });
}

export function useRecordShare(): Mutation<string> {
  return useMutation({
    mutationFn: (id) =>
      callApi((api) => api.POST('/api/v1/reports/{id}/shares', { params: { path: { id } } })),
  });
}
