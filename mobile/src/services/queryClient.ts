import {
  MutationCache,
  QueryCache,
  QueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useSessionStore } from '@/stores/sessionStore';
import { hasErrorCode } from './ApiError';

export type Mutation<Variables, Data = unknown> = UseMutationResult<Data, Error, Variables>;

export const ACCOUNT_QUERY_KEY = ['account'];

const MAX_REFETCH_WAIT_MS = 1500;

/** Refetches what is on screen. The wait is capped, so that a weak signal cannot stall a save. */
function refreshQueries(): Promise<void> {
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
      refetchOnReconnect: true,
      staleTime: 30_000,
      retry: (retryCount, error): boolean => retryCount < 1 && hasErrorCode(error, 'NETWORK_ERROR'),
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
  }
});
