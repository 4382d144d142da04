import {
  queryOptions,
  skipToken,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { operations } from '@/types/api';
import type { Schemas } from '@/types/models';
import { callApi } from './apiClient';
import type { Mutation } from './queryClient';

export type Member = Schemas['MemberDto'];
export type AssignmentTime = operations['listMemberConflicts']['parameters']['query'];

export const MEMBERS_QUERY = queryOptions({
  queryKey: ['members'],
  queryFn: () => callApi((api) => api.GET('/api/v1/members')),
});

/** The active members: the owner, then guides, then mates. */
export function useMembers(): UseQueryResult<Member[]> {
  return useQuery(MEMBERS_QUERY);
}

/** What occupies each member at a time. Without `query`, no request is sent. */
export function useMemberConflicts(
  query: AssignmentTime | undefined,
): UseQueryResult<Schemas['MemberConflictsDto'][]> {
  return useQuery({
    queryKey: ['memberConflicts', query],
    queryFn: query
      ? (): Promise<Schemas['MemberConflictsDto'][]> =>
          callApi((api) => api.GET('/api/v1/members/conflicts', { params: { query } }))
      : skipToken,
    staleTime: 0,
  });
}

export function useUpdateMember(id: string): Mutation<Schemas['UpdateAccessDto']> {
  return useMutation({
    mutationFn: (body) =>
      callApi((api) => api.PATCH('/api/v1/members/{id}', { params: { path: { id } }, body })),
  });
}

export function useRevokeMember(id: string): Mutation<void> {
  return useMutation({
    mutationFn: () =>
      callApi((api) => api.POST('/api/v1/members/{id}/revoke', { params: { path: { id } } })),
  });
}
