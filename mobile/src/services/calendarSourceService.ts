import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Schemas } from '@/types/models';
import { callApi } from './apiClient';
import { type Mutation, queryClient } from './queryClient';

export type CalendarSource = Schemas['CalendarSourceDto'];

const SOURCES_QUERY_KEY = ['calendarSources'];
const SYNC_POLL_INTERVAL_MS = 1500;
const IDLE_POLL_INTERVAL_MS = 5 * 60_000;
/** Covers the server's own limits for downloading and parsing a calendar. */
const SYNC_TIMEOUT_MS = 65_000;

function isAnySyncing(sources: CalendarSource[] = []): boolean {
  return sources.some((source) => source.isSyncing);
}

function serializeSyncResults(sources: CalendarSource[]): string {
  return JSON.stringify(sources.map(({ lastSyncAt, lastError }) => [lastSyncAt, lastError]));
}

/** A sync that ends in the background changes busy times, so it refreshes the other queries. */
async function fetchSources(): Promise<CalendarSource[]> {
  const cachedSources = queryClient.getQueryData<CalendarSource[]>(SOURCES_QUERY_KEY);
  const sources = await callApi((api) => api.GET('/api/v1/calendar-sources'));
  if (cachedSources && serializeSyncResults(cachedSources) !== serializeSyncResults(sources)) {
    void queryClient.invalidateQueries({
      predicate: ({ queryKey }) => queryKey[0] !== SOURCES_QUERY_KEY[0],
    });
  }
  return sources;
}

export function useCalendarSources(): UseQueryResult<CalendarSource[]> {
  return useQuery({
    queryKey: SOURCES_QUERY_KEY,
    queryFn: fetchSources,
    refetchInterval: ({ state }) =>
      !state.error && isAnySyncing(state.data) ? SYNC_POLL_INTERVAL_MS : IDLE_POLL_INTERVAL_MS,
  });
}

export function useCreateFeed(): Mutation<{ name: string; url: string }, CalendarSource> {
  return useMutation({
    mutationFn: (feed) =>
      callApi((api) => api.POST('/api/v1/calendar-sources', { body: { kind: 'ical', ...feed } })),
  });
}

export function useUpdateSource(
  id: string,
): Mutation<Schemas['UpdateCalendarSourceDto'], CalendarSource> {
  return useMutation({
    mutationFn: (body) =>
      callApi((api) =>
        api.PATCH('/api/v1/calendar-sources/{id}', { params: { path: { id } }, body }),
      ),
  });
}

export function useRemoveFeed(): Mutation<string> {
  return useMutation({
    mutationFn: (id) =>
      callApi((api) => api.DELETE('/api/v1/calendar-sources/{id}', { params: { path: { id } } })),
  });
}

export function useSyncSources(): Mutation<void, CalendarSource[]> {
  return useMutation({
    mutationFn: () => callApi((api) => api.POST('/api/v1/calendar-sources/sync'), SYNC_TIMEOUT_MS),
  });
}
