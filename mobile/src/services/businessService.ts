import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Business, Schemas } from '@/types/models';
import { callApi } from './apiClient';
import type { Mutation } from './queryClient';

export function useBusinessOptions(): UseQueryResult<Schemas['BusinessOptionsDto']> {
  return useQuery({
    queryKey: ['businessOptions'],
    queryFn: () => callApi((api) => api.GET('/api/v1/business-options')),
    staleTime: 'static',
  });
}

export function useCreateBusiness(): Mutation<Schemas['CreateBusinessDto'], Business> {
  return useMutation({
    mutationFn: (body) => callApi((api) => api.POST('/api/v1/businesses', { body })),
  });
}
