import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Schemas } from '@/types/models';
import { callApi } from './apiClient';
import { selectJoinedBusiness } from './businessService';
import type { Mutation } from './queryClient';

export type Invite = Schemas['InviteDto'];

/** The pending, expired and declined invites of the selected business. */
export function useInvites(): UseQueryResult<Invite[]> {
  return useQuery({
    queryKey: ['invites'],
    queryFn: () => callApi((api) => api.GET('/api/v1/invites')),
  });
}

export function useCreateInvite(): Mutation<Schemas['CreateInviteDto']> {
  return useMutation({
    mutationFn: (body) => callApi((api) => api.POST('/api/v1/invites', { body })),
  });
}

export function useUpdateInvite(id: string): Mutation<Schemas['UpdateAccessDto']> {
  return useMutation({
    mutationFn: (body) =>
      callApi((api) => api.PATCH('/api/v1/invites/{id}', { params: { path: { id } }, body })),
  });
}

/** Accepting also selects the invite's business. */
export function useInviteAction(
  id: string,
  action: 'resend' | 'revoke' | 'accept' | 'decline',
): Mutation<void, Invite> {
  return useMutation({
    mutationFn: () =>
      callApi((api) => api.POST(`/api/v1/invites/{id}/${action}`, { params: { path: { id } } })),
    onSuccess: (invite) => invite.status === 'accepted' && selectJoinedBusiness(invite.businessId),
  });
}

/** The pending invites to the user's verified email. */
export function useReceivedInvites(): UseQueryResult<Invite[]> {
  return useQuery({
    queryKey: ['receivedInvites'],
    queryFn: () => callApi((api) => api.GET('/api/v1/invites/received')),
  });
}
