import {
  MutationCache,
  QueryCache,
  QueryClient,
  type QueryKey,
  type UseMutationResult,
} from '@tanstack/react-query';
import { isOffline } from '@/stores/connectivityStore';
import { useSessionStore } from '@/stores/sessionStore';
import { hasErrorCode } from './ApiError';

export type Mutation<Variables, Data = unknown> = UseMutationResult<Data, Error, Variables>;

/** Options that a hook and the offline prefetch share. */
export interface QueryDefinition<Data> {
  queryKey: QueryKey;
  queryFn: () => Promise<Data>;
}

export const ACCOUNT_QUERY_KEY = ['account'];

const MAX_REFETCH_WAIT_MS = 1500;

/** Refetches what is on screen. The wait is capped, so that a weak signal cannot stall a save. */
export function refreshQueries(): Promise<void> {
  if (isOffline()) return queryClient.invalidateQueries({ refetchType: 'none' });
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, MAX_REFETCH_WAIT_MS);
    void queryClient.invalidateQueries().then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: 'always',
      staleTime: 30_000,
      // A request without a response takes the app offline, and reconnecting refetches it.
      retry: false,
    },
    mutations: { networkMode: 'always' },
  },
  queryCache: new QueryCache({
    onError: (error): void => {
      if (hasErrorCode(error, 'MEMBERSHIP_REQUIRED')) {
        void queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
      }
    },
  }),
  // Every write invalidates every query, so no screen needs to know what a write affects. A refused
  // write does too: it usually means that the screen was out of date.
  mutationCache: new MutationCache({ onSettled: refreshQueries }),
});

// Query keys name neither user nor business, so the cache is dropped when either changes.
useSessionStore.subscribe((session, previous) => {
  if (session.userId !== previous.userId) {
    queryClient.removeQueries();
  } else if (session.businessId !== previous.businessId) {
    queryClient.removeQueries({
      predicate: ({ queryKey }) => queryKey[0] !== ACCOUNT_QUERY_KEY[0],
    });
    // Loading the account again stores it with the offline data of the new business.
    void queryClient.refetchQueries({ queryKey: ACCOUNT_QUERY_KEY }, { cancelRefetch: false });
  }
});
