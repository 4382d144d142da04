import AsyncStorage from '@react-native-async-storage/async-storage';
import { experimental_createQueryPersister as createQueryPersister } from '@tanstack/query-persist-client-core';
import { hashKey, type QueryKey } from '@tanstack/react-query';
import { useSessionStore } from '@/stores/sessionStore';
import { queryClient } from '../queryClient';

const KEY_PREFIX = 'skiffbook.cache.';

/** The first elements of the query keys that are kept for offline use. */
const OFFLINE_QUERY_NAMES: unknown[] = [
  'account',
  'home',
  'trips',
  'members',
  'calendar',
  'booking',
  'inbox',
  'unreadCount',
  'thread',
];

for (const name of OFFLINE_QUERY_NAMES) queryClient.setQueryDefaults([name], { gcTime: Infinity });

function getSessionPrefix(): string {
  const { userId, businessId } = useSessionStore.getState();
  return `${KEY_PREFIX}${userId}.${businessId}`;
}

async function listStorageKeys(): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
}

async function listStorageEntries(): Promise<[string, string][]> {
  const entries = await AsyncStorage.multiGet(await listStorageKeys());
  return entries.flatMap(([key, value]) => (value === null ? [] : [[key, value]]));
}

/** Each query has its own storage key, because Android cannot read a value above about 2 MB. */
function createSessionPersister(): ReturnType<typeof createQueryPersister<string>> {
  return createQueryPersister({
    storage: { ...AsyncStorage, entries: listStorageEntries },
    prefix: getSessionPrefix(),
    maxAge: Infinity,
  });
}

/** Restored data shows at once, and is refetched when a screen uses it. */
export async function restoreCache(): Promise<void> {
  await createSessionPersister().restoreQueries(queryClient);
  await queryClient.invalidateQueries();
}

/** Deletes every stored query but `keptQueryKeys` of the current session. */
export async function pruneCache(keptQueryKeys: QueryKey[]): Promise<void> {
  const keptKeys = new Set(
    keptQueryKeys.map((queryKey) => `${getSessionPrefix()}-${hashKey(queryKey)}`),
  );
  const staleKeys = (await listStorageKeys()).filter((key) => !keptKeys.has(key));
  if (staleKeys.length > 0) await AsyncStorage.multiRemove(staleKeys);
}

/** Stores offline queries as they load, and clears them when the session ends. Returns a cleanup. */
export function watchCache(): () => void {
  const removeCacheListener = queryClient.getQueryCache().subscribe((event) => {
    const queryKey = event.query.queryKey as QueryKey;
    const isLoaded = event.type === 'updated' && event.action.type === 'success';
    if (isLoaded && OFFLINE_QUERY_NAMES.includes(queryKey[0])) {
      void createSessionPersister().persistQueryByKey(queryKey, queryClient);
    }
  });
  const removeSessionListener = useSessionStore.subscribe(({ token }) => {
    if (token === null) void pruneCache([]);
  });
  return (): void => {
    removeCacheListener();
    removeSessionListener();
  };
}
