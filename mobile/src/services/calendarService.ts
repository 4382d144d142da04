import { useMutation, useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { QueryState } from '@/components/query/QueryView';
import { useQueuedBookingPreviews } from '@/stores/writeQueueStore';
import type { Booking, Schemas } from '@/types/models';
import { getMonthDates, listMonths } from '@/utils/localTime';
import { listScheduleItems, type ScheduleItem } from '@/utils/scheduleItems';
import { callApi } from './apiClient';
import type { Mutation, QueryDefinition } from './queryClient';

type Calendar = Schemas['CalendarDto'];

export function getCalendarMonthQuery(month: string): QueryDefinition<Calendar> {
  return {
    queryKey: ['calendar', month],
    queryFn: () =>
      callApi((api) => api.GET('/api/v1/calendar', { params: { query: getMonthDates(month) } })),
  };
}

function combineMonths(
  results: UseQueryResult<Calendar>[],
  queuedBookings: Booking[],
): QueryState<ScheduleItem[]> {
  const calendars = results.flatMap((result) => result.data ?? []);
  const queue = { bookings: queuedBookings, blocks: [], busyTimes: [] };
  return {
    data:
      calendars.length === results.length ? listScheduleItems([queue, ...calendars]) : undefined,
    error: results.find((result) => result.error)?.error ?? null,
    refetch: () => Promise.all(results.map((result) => result.refetch())),
  };
}

/**
 * Loads the whole months that cover the dates, so that every view shares one cache entry a month.
 * The result includes queued bookings.
 */
export function useSchedule(startDate: string, endDate: string): QueryState<ScheduleItem[]> {
  const queuedBookings = useQueuedBookingPreviews();
  return useQueries({
    queries: listMonths(startDate, endDate).map(getCalendarMonthQuery),
    combine: useCallback(
      (results: UseQueryResult<Calendar>[]) => combineMonths(results, queuedBookings),
      [queuedBookings],
    ),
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
