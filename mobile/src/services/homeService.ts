import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Schemas } from '@/types/models';
import { callApi } from './apiClient';
import type { Mutation, QueryDefinition } from './queryClient';

export type Home = Schemas['HomeDto'];

export const HOME_QUERY: QueryDefinition<Home> = {
  queryKey: ['home'],
  queryFn: () => callApi((api) => api.GET('/api/v1/home')),
};

export function useHome(): UseQueryResult<Home> {
  return useQuery(HOME_QUERY);
}

export function useDismissConflictAlert(): Mutation<string> {
  return useMutation({
    mutationFn: (id) =>
      callApi((api) =>
        api.POST('/api/v1/conflict-alerts/{id}/dismiss', { params: { path: { id } } }),
      ),
  });
}
