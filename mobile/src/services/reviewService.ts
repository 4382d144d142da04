import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { usePermission } from '@/hooks/useAccount';
import type { Schemas } from '@/types/models';
import { callApi } from './apiClient';
import type { Mutation, QueryDefinition } from './queryClient';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';

export type Review = Schemas['ReviewDto'];
export type ReviewSummary = Schemas['ReviewSummaryDto'];

const SUMMARY_QUERY: QueryDefinition<ReviewSummary> = {
  queryKey: ['reviewSummary'],
  queryFn: () => callApi((api) => api.GET('/api/v1/reviews/summary')),
};

export function useReviewSummary(): UseQueryResult<ReviewSummary> {
  return useQuery(SUMMARY_QUERY);
}

/** Counts the recent reviews without a reply. It is 0 for a member who may not reply. */
export function useNewReviewCount(): number {
  const canReply = usePermission('editWebsite');
  const { data } = useQuery({ ...SUMMARY_QUERY, enabled: canReply });
  return canReply ? (data?.newReviewCount ?? 0) : 0;
}

export function useReviews(rating: number | undefined): PagedQuery<Review> {
  return usePagedQuery(['reviews', rating], (cursor) =>
    callApi((api) => api.GET('/api/v1/reviews', { params: { query: { rating, cursor } } })),
  );
}

export function useReview(id: string): UseQueryResult<Review> {
  return useQuery({
    queryKey: ['review', id],
    queryFn: () => callApi((api) => api.GET('/api/v1/reviews/{id}', { params: { path: { id } } })),
    // The editor keeps the values that it opens with, so it must not open with outdated ones.
    gcTime: 0,
  });
}

/** The data is null for a booking without a review. */
export function useBookingReview(bookingId: string): UseQueryResult<Review | null> {
  return useQuery({
    queryKey: ['bookingReview', bookingId],
    queryFn: () =>
      callApi((api) => api.GET('/api/v1/reviews', { params: { query: { bookingId } } })),
    select: ({ items }) => items[0] ?? null,
  });
}

export function useSaveReply(id: string): Mutation<Schemas['SaveReplyDto']> {
  return useMutation({
    mutationFn: (body) =>
      callApi((api) => api.PUT('/api/v1/reviews/{id}/reply', { params: { path: { id } }, body })),
  });
}

export function useDeleteReply(id: string): Mutation<void> {
  return useMutation({
    mutationFn: () =>
      callApi((api) => api.DELETE('/api/v1/reviews/{id}/reply', { params: { path: { id } } })),
  });
}
