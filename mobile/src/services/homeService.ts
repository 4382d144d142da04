import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Schemas } from '@/types/models';
import { callApi } from './apiClient';
import type { Mutation } from './queryClient';

export type Home = Schemas['HomeDto'];

export function useHome(): UseQueryResult<Home> {
  return useQuery({ queryKey: ['home'], queryFn: () => callApi((api) => api.GET('/api/v1/home')) });
}

export function useDismissConflictAlert(): Mutation<string> {
  return useMutation({
    mutationFn: (id) =>
      callApi((api) =>
        api.POST('/api/v1/conflict-alerts/{id}/dismiss', { params: { path: { id } } }),
      ),
  });
}
