import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { selectBusiness, useSessionStore } from '@/stores/sessionStore';
import type { Account } from '@/types/models';
import { callApi } from './apiClient';
import { ACCOUNT_QUERY_KEY } from './queryClient';

/** Loads the account, and keeps the selected business one that the user belongs to. */
async function fetchAccount(): Promise<Account> {
  const account = await callApi((api) => api.GET('/api/v1/account'));
  const { userId, businessId } = useSessionStore.getState();
  const isMember = account.memberships.some((membership) => membership.businessId === businessId);
  if (userId === account.user.id && !isMember) {
    selectBusiness(account.memberships[0]?.businessId ?? null);
  }
  return account;
}

export function useAccountQuery(): UseQueryResult<Account> {
  const isSignedIn = useSessionStore((session) => session.token !== null);
  return useQuery({ queryKey: ACCOUNT_QUERY_KEY, queryFn: fetchAccount, enabled: isSignedIn });
}
