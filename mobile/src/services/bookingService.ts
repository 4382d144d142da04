import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useQueuedBooking, type Write } from '@/stores/writeQueueStore';
import type { operations } from '@/types/api';
import type { Booking, BookingDetail, Conflict, Schemas } from '@/types/models';
import { callApi } from './apiClient';
import { hasErrorCode } from './ApiError';
import { sendOrQueueWrite, type WriteOutcome } from './offline/sendWrite';
import type { Mutation, QueryDefinition } from './queryClient';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';

export type BookingFilter = Pick<
  NonNullable<operations['listBookings']['parameters']['query']>,
  'search' | 'status' | 'guestId' | 'assigneeUserId'
>;

export type StatusChange = 'confirm' | 'cancel' | 'complete' | 'no-show';

export function useBookings(filter: BookingFilter): PagedQuery<Booking> {
  return usePagedQuery(['bookings', filter], (cursor) =>
    callApi((api) => api.GET('/api/v1/bookings', { params: { query: { ...filter, cursor } } })),
  );
}

export function getBookingQuery(id: string): QueryDefinition<BookingDetail> {
  return {
    queryKey: ['booking', id],
    queryFn: () => callApi((api) => api.GET('/api/v1/bookings/{id}', { params: { path: { id } } })),
  };
}

export function useBooking(id: string): UseQueryResult<BookingDetail> {
  const isQueued = useQueuedBooking(id) !== undefined;
  return useQuery({ ...getBookingQuery(id), enabled: !isQueued });
}

/** Saves a new booking or a payment, through the queue when there is no signal. */
export function useQueueableWrite(): Mutation<Write, WriteOutcome> {
  return useMutation({ mutationFn: sendOrQueueWrite });
}

export function useUpdateBooking(id: string): Mutation<Schemas['UpdateBookingDto'], Booking> {
  return useMutation({
    mutationFn: (body) =>
      callApi((api) => api.PATCH('/api/v1/bookings/{id}', { params: { path: { id } }, body })),
  });
}

export function useChangeBookingStatus(id: string): Mutation<StatusChange> {
  return useMutation({
    mutationFn: (change) =>
      callApi((api) => api.POST(`/api/v1/bookings/{id}/${change}`, { params: { path: { id } } })),
  });
}

/** Returns what is in the way if `error` is a booking conflict. */
export function readConflicts(error: unknown): Conflict[] | undefined {
  return hasErrorCode(error, 'BOOKING_CONFLICT')
    ? (error.details.conflicts as Conflict[])
    : undefined;
}
