import {
  useMutation,
  useMutationState,
  useQueries,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { QueryState } from '@/components/query/QueryView';
import type { Schemas } from '@/types/models';
import { getMonthDates, listMonths } from '@/utils/localTime';
import type { MemberHours } from '@/utils/openHours';
import { callApi } from './apiClient';
import { getCalendarMonthQuery } from './calendarService';
import { type Mutation, queryClient } from './queryClient';

export type Availability = Schemas['AvailabilityDto'];
export type AvailabilityChanges = Omit<Schemas['SaveAvailabilityDto'], 'userId'>;
export type AvailabilityPreview = Schemas['AvailabilityPreviewDto'];
export type AvailabilityRule = Schemas['AvailabilityRuleDto'];
export type DateOverride = Schemas['DateOverrideDto'];

type SaveDateOverride = Schemas['SaveDateOverrideDto'];

/** Includes the changes that are still being saved, so a change shows at once and a failed one drops out. */
export function useAvailability(userId: string): QueryState<Availability> {
  const { data, error, refetch } = useQuery({
    queryKey: ['availability', userId],
    queryFn: () =>
      callApi((api) => api.GET('/api/v1/availability', { params: { query: { userId } } })),
  });
  const pendingChanges = useMutationState({
    filters: { mutationKey: ['availability', userId], status: 'pending' },
    select: (mutation) => mutation.state.variables as AvailabilityChanges,
  });
  return {
    data: data && pendingChanges.reduce<Availability>((all, next) => ({ ...all, ...next }), data),
    error,
    refetch,
  };
}

export function useSaveAvailability(userId: string): Mutation<AvailabilityChanges, Availability> {
  return useMutation({
    mutationKey: ['availability', userId],
    // Saves in one scope run in order, so that a slow request cannot overwrite a later change.
    scope: { id: 'availability' },
    mutationFn: (changes) =>
      callApi((api) => api.PUT('/api/v1/availability', { body: { ...changes, userId } })),
    onSuccess: (availability) => queryClient.setQueryData(['availability', userId], availability),
  });
}

export function useSaveDateOverride(id: string): Mutation<SaveDateOverride, DateOverride> {
  return useMutation({
    mutationFn: (body) =>
      callApi((api) =>
        api.PUT('/api/v1/availability/overrides/{id}', { params: { path: { id } }, body }),
      ),
  });
}

export function useDeleteDateOverride(): Mutation<string> {
  return useMutation({
    mutationFn: (id) =>
      callApi((api) =>
        api.DELETE('/api/v1/availability/overrides/{id}', { params: { path: { id } } }),
      ),
  });
}

export function useCloseDate(): Mutation<Schemas['HoursDateDto'], DateOverride> {
  return useMutation({
    mutationFn: (body) => callApi((api) => api.POST('/api/v1/availability/close-date', { body })),
  });
}

export function useReopenDate(): Mutation<Schemas['HoursDateDto']> {
  return useMutation({
    mutationFn: (body) => callApi((api) => api.POST('/api/v1/availability/reopen-date', { body })),
  });
}

/** Counts the pending and confirmed bookings on the dates of a planned override. */
export function useOverrideBookingCount(
  query: Omit<SaveDateOverride, 'windows'>,
): number | undefined {
  return useQuery({
    queryKey: ['overrideBookingCount', query],
    queryFn: () =>
      callApi((api) => api.GET('/api/v1/availability/booking-count', { params: { query } })),
    enabled: query.startDate <= query.endDate,
  }).data?.bookingCount;
}

export function useAvailabilityPreview(): UseQueryResult<AvailabilityPreview> {
  return useQuery({
    queryKey: ['availabilityPreview'],
    queryFn: () => callApi((api) => api.GET('/api/v1/availability/preview')),
  });
}

/** The local start times that guests are offered for a trip in `month`. */
export function useOpenStarts(tripId: string, month: string): UseQueryResult<string[]> {
  const params = { path: { id: tripId }, query: getMonthDates(month) };
  return useQuery({
    queryKey: ['slots', params],
    queryFn: () => callApi((api) => api.GET('/api/v1/public/trips/{id}/slots', { params })),
    select: ({ slots }) => slots.map((slot) => slot.localStart),
  });
}

/** Reads the open hours from the cached calendar months that cover the dates. */
export function useMemberHours(startDate: string, endDate: string): MemberHours[] {
  return useQueries({
    queries: listMonths(startDate, endDate).map(getCalendarMonthQuery),
    combine: (results) => results.flatMap((result) => result.data?.hours ?? []),
  });
}
