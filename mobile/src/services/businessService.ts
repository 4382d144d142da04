import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { selectBusiness } from '@/stores/sessionStore';
import type { Account, Business, Schemas } from '@/types/models';
import { callApi } from './apiClient';
import { ACCOUNT_QUERY_KEY, type Mutation, queryClient } from './queryClient';

/** Loads the account first, because screens read the selected business from its memberships. */
export async function selectJoinedBusiness(businessId: string): Promise<void> {
  await queryClient.refetchQueries({ queryKey: ACCOUNT_QUERY_KEY });
  const account = queryClient.getQueryData<Account>(ACCOUNT_QUERY_KEY);
  const isLoaded = account?.memberships.some((membership) => membership.businessId === businessId);
  if (isLoaded) selectBusiness(businessId);
}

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
    onSuccess: (business) => selectJoinedBusiness(business.id),
  });
}

export function useUpdateBusiness(): Mutation<Schemas['UpdateBusinessDto']> {
  return useMutation({
    mutationFn: (body) => callApi((api) => api.PATCH('/api/v1/business', { body })),
  });
}

export function useTransferOwnership(): Mutation<Schemas['TransferOwnershipDto']> {
  return useMutation({
    mutationFn: (body) => callApi((api) => api.POST('/api/v1/business/transfer', { body })),
  });
}

export function useLeaveBusiness(): Mutation<void> {
  return useMutation({ mutationFn: () => callApi((api) => api.POST('/api/v1/business/leave')) });
}

export function useDeleteBusiness(): Mutation<Schemas['PasswordConfirmationDto']> {
  return useMutation({
    mutationFn: (body) => callApi((api) => api.DELETE('/api/v1/business', { body })),
  });
}
