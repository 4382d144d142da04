import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Schemas } from '@/types/models';
import { callApi } from './apiClient';
import type { Mutation } from './queryClient';

export function useCalendarExport(): UseQueryResult<Schemas['CalendarExportDto']> {
  return useQuery({
    queryKey: ['calendarExport'],
    queryFn: () => callApi((api) => api.GET('/api/v1/calendar-export')),
  });
}

export function useCreateCalendarExport(): Mutation<void> {
  return useMutation({ mutationFn: () => callApi((api) => api.POST('/api/v1/calendar-export')) });
}

export function useRevokeCalendarExport(): Mutation<void> {
  return useMutation({ mutationFn: () => callApi((api) => api.DELETE('/api/v1/calendar-export')) });
}
