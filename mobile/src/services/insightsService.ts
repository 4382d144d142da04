import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAdapters } from '@/adapters/Adapters';
import type { operations } from '@/types/api';
import type { Schemas } from '@/types/models';
import { callApi } from './apiClient';
import type { Mutation } from './queryClient';

export type Insights = Schemas['InsightsDto'];
export type PeriodDays = NonNullable<
  operations['getInsights']['parameters']['query']
>['periodDays'];
export type ExportQuery = operations['exportYear']['parameters']['query'];

export function useInsights(periodDays: PeriodDays): UseQueryResult<Insights> {
  return useQuery({
    queryKey: ['insights', periodDays],
    queryFn: () =>
      callApi((api) => api.GET('/api/v1/insights', { params: { query: { periodDays } } })),
  });
}

/** Opens the share sheet with a year's CSV file, unless it has no rows. Resolves with the row count. */
export function useShareExport(): Mutation<ExportQuery, number> {
  const { shareTextFile } = useAdapters();
  return useMutation({
    mutationFn: async (query) => {
      const { rowCount, ...file } = await callApi((api) =>
        api.GET('/api/v1/insights/export', { params: { query } }),
      );
      if (rowCount > 0) await shareTextFile({ ...file, mimeType: 'text/csv' });
      return rowCount;
    },
  });
}
