import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Schemas } from '@/types/models';
import { callApi } from './apiClient';

export type Member = Schemas['MemberDto'];

export const MEMBERS_QUERY = queryOptions({
  queryKey: ['members'],
  queryFn: () => callApi((api) => api.GET('/api/v1/members')),
});

/** The active members: the owner, then guides, then mates. */
export function useMembers(): UseQueryResult<Member[]> {
  return useQuery(MEMBERS_QUERY);
}
