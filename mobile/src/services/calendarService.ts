import { useMutation, useQueries, type UseQueryResult } from '@tanstack/react-query';
import type { QueryState } from '@/components/query/QueryView';
import type { Schemas } from '@/types/models';
import { getMonthDates, listMonths } from '@/utils/localTime';
import { listScheduleItems, type ScheduleItem } from '@/utils/scheduleItems';
import { callApi } from './apiClient';
import type { Mutation } from './queryClient';

type Calendar = Schemas['CalendarDto'];

function fetchCalendarMonth(month: string): Promise<Calendar> {
  return callApi((api) => api.GET('/api/v1/calendar', { params: { query: getMonthDates(month) } }));
}

function combineMonths(results: UseQueryResult<Calendar>[]): QueryState<ScheduleItem[]> {
  const calendars = results.flatMap((result) => result.data ?? []);
  return {
    data: calendars.length === results.length ? listScheduleItems(calendars) : undefined,
    error: results.find((result) => result.error)?.error ?? null,
    refetch: () => Promise.all(results.map((result) => result.refetch())),
  };
}

/** Loads the whole months that cover the dates, so that every view shares one cache entry a month. */
export function useSchedule(startDate: string, endDate: string): QueryState<ScheduleItem[]> {
  return useQueries({
    queries: listMonths(startDate, endDate).map((month) => ({
      queryKey: ['calendar', month],
      queryFn: (): Promise<Calendar> => fetchCalendarMonth(month),
    })),
    combine: combineMonths,
  });
}

/** Updates the block with `id`, or creates one. */
export function useSaveBlock(id: string | undefined): Mutation<Schemas['CreateBlockDto']> {
  return useMutation({
    mutationFn: (body) =>
      id
        ? callApi((api) => api.PATCH('/api/v1/blocks/{id}', { params: { path: { id } }, body }))
        : callApi((api) => api.POST('/api/v1/blocks', { body })),
  });
}

export function useDeleteBlock(): Mutation<string> {
  return useMutation({
    mutationFn: (id) =>
      callApi((api) => api.DELETE('/api/v1/blocks/{id}', { params: { path: { id } } })),
  });
}
