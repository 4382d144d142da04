import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { operations } from '@/types/api';
import type { Booking, BookingDetail, Conflict, Schemas } from '@/types/models';
import { callApi } from './apiClient';
import { hasErrorCode } from './ApiError';
import type { Mutation } from './queryClient';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';

export type BookingFilter = Pick<
  NonNullable<operations['listBookings']['parameters']['query']>,
  'search' | 'status' | 'guestId'
>;

export type StatusChange = 'confirm' | 'cancel' | 'complete' | 'no-show';

export function useBookings(filter: BookingFilter): PagedQuery<Booking> {
  return usePagedQuery(['bookings', filter], (cursor) =>
    callApi((api) => api.GET('/api/v1/bookings', { params: { query: { ...filter, cursor } } })),
  );
}

export function useBooking(id: string): UseQueryResult<BookingDetail> {
  return useQuery({
    queryKey: ['booking', id],
    queryFn: () => callApi((api) => api.GET('/api/v1/bookings/{id}', { params: { path: { id } } })),
  });
}

export function useCreateBooking(): Mutation<Schemas['CreateBookingDto'], Booking> {
  return useMutation({
    mutationFn: (body) => callApi((api) => api.POST('/api/v1/bookings', { body })),
  });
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

export function useRecordPayment(id: string): Mutation<Schemas['RecordPaymentDto']> {
  return useMutation({
    mutationFn: (body) =>
      callApi((api) =>
        api.POST('/api/v1/bookings/{id}/payments', { params: { path: { id } }, body }),
      ),
  });
}

/** Returns what is in the way if `error` is a booking conflict. */
export function readConflicts(error: unknown): Conflict[] | undefined {
  return hasErrorCode(error, 'BOOKING_CONFLICT')
    ? (error.details.conflicts as Conflict[])
    : undefined;
}
