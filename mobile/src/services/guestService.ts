import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { useIsOffline } from '@/stores/connectivityStore';
import type { Guest, Schemas } from '@/types/models';
import { callApi } from './apiClient';
import { searchCachedGuests } from './offline/cachedBookings';
import type { Mutation } from './queryClient';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';

const MIN_SUGGESTION_SEARCH_LENGTH = 2;
const SUGGESTION_COUNT = 3;

export function useGuests(search: string): PagedQuery<Guest> {
  return usePagedQuery(['guests', search], (cursor) =>
    callApi((api) => api.GET('/api/v1/guests', { params: { query: { search, cursor } } })),
  );
}

export function useGuestSuggestions(search: string): Guest[] {
  const isOffline = useIsOffline();
  const isEnabled = search.length >= MIN_SUGGESTION_SEARCH_LENGTH;
  const query = { search, limit: SUGGESTION_COUNT };
  const { data } = useQuery({
    queryKey: ['guestSuggestions', search],
    queryFn: () => callApi((api) => api.GET('/api/v1/guests', { params: { query } })),
    enabled: isEnabled && !isOffline,
    placeholderData: keepPreviousData,
  });
  const cachedGuests = useMemo(
    () => (isOffline ? searchCachedGuests(search).slice(0, SUGGESTION_COUNT) : undefined),
    [isOffline, search],
  );
  return isEnabled ? (cachedGuests ?? data?.items ?? []) : [];
}

export function useGuest(id: string): UseQueryResult<Guest> {
  return useQuery({
    queryKey: ['guest', id],
    queryFn: () => callApi((api) => api.GET('/api/v1/guests/{id}', { params: { path: { id } } })),
  });
}

export function useUpdateGuest(id: string): Mutation<Schemas['UpdateGuestDto']> {
  return useMutation({
    mutationFn: (body) =>
      callApi((api) => api.PATCH('/api/v1/guests/{id}', { params: { path: { id } }, body })),
  });
}
