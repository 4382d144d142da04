import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  useQuery,
} from '@tanstack/react-query';
import type { Booking, Schemas } from '@/types/models';
import { callApi } from './apiClient';
import { getBookingQuery } from './bookingService';
import { type Mutation, queryClient, type QueryDefinition } from './queryClient';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';

export type Conversation = Schemas['ConversationDto'];
export type Message = Schemas['MessageDto'];
export type Thread = Schemas['ThreadPageDto'];
export type ThreadQuery = UseInfiniteQueryResult<Thread>;

type Cursor = string | undefined;

interface PagedQueryDefinition<Page> {
  queryKey: QueryKey;
  queryFn: (context: { pageParam: Cursor }) => Promise<Page>;
  initialPageParam: Cursor;
  getNextPageParam: (page: Page) => string | null;
}

const PREFETCHED_THREAD_COUNT = 10;
const INBOX_QUERY_KEY = ['inbox'];

const UNREAD_COUNT_QUERY: QueryDefinition<Schemas['UnreadCountDto']> = {
  queryKey: ['unreadCount'],
  queryFn: () => callApi((api) => api.GET('/api/v1/conversations/unread-count')),
};

function definePagedQuery<Page extends { nextCursor: string | null }>(
  queryKey: QueryKey,
  fetchPage: (cursor: Cursor) => Promise<Page>,
): PagedQueryDefinition<Page> {
  return {
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
  };
}

function fetchInboxPage(cursor: Cursor, search?: string): Promise<Schemas['ConversationPageDto']> {
  return callApi((api) =>
    api.GET('/api/v1/conversations', { params: { query: { cursor, search } } }),
  );
}

function getThreadQuery(guestId: string): PagedQueryDefinition<Thread> {
  return definePagedQuery(['thread', guestId], (cursor) =>
    callApi((api) =>
      api.GET('/api/v1/conversations/{guestId}/messages', {
        params: { path: { guestId }, query: { cursor } },
      }),
    ),
  );
}

export function useInbox(search: string): PagedQuery<Conversation> {
  // Search results have their own key, so that they are not stored for offline use.
  const queryKey = search ? ['inboxSearch', search] : INBOX_QUERY_KEY;
  return usePagedQuery(queryKey, (cursor) => fetchInboxPage(cursor, search));
}

/** Undefined until it has loaded. */
export function useUnreadCount(): number | undefined {
  return useQuery(UNREAD_COUNT_QUERY).data?.unreadCount;
}

function mergeThreadPages({ pages }: InfiniteData<Thread>): Thread {
  return pages.reduce((thread, page) => ({ ...page, items: [...thread.items, ...page.items] }));
}

export function useThread(guestId: string): ThreadQuery {
  return useInfiniteQuery({ ...getThreadQuery(guestId), select: mergeThreadPages });
}

export function useThreadBooking(bookingId: string = ''): Booking | undefined {
  return useQuery({ ...getBookingQuery(bookingId), enabled: bookingId !== '' }).data;
}

export function findCachedConversation(guestId: string): Conversation | undefined {
  return queryClient
    .getQueryData<InfiniteData<Schemas['ConversationPageDto']>>(INBOX_QUERY_KEY)
    ?.pages.flatMap((page) => page.items)
    .find(({ id }) => id === guestId);
}

export function useRetryMessage(id: string): Mutation<void> {
  return useMutation({
    mutationFn: () =>
      callApi((api) => api.POST('/api/v1/messages/{id}/retry', { params: { path: { id } } })),
  });
}

function refreshInbox(): void {
  for (const queryKey of [INBOX_QUERY_KEY, ['inboxSearch'], UNREAD_COUNT_QUERY.queryKey]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

export function refreshThread(guestId: string): void {
  void queryClient.invalidateQueries({ queryKey: getThreadQuery(guestId).queryKey });
  refreshInbox();
}

/** Not a mutation, because a mutation refetches every query. */
export async function markThreadRead(guestId: string, lastMessageId: string): Promise<void> {
  await callApi((api) =>
    api.POST('/api/v1/conversations/{guestId}/read', {
      params: { path: { guestId } },
      body: { lastMessageId },
    }),
  );
  refreshInbox();
}

/** Loads the inbox and its latest threads for offline use. Returns their query keys. */
export async function prefetchRecentThreads(): Promise<QueryKey[]> {
  await queryClient.fetchQuery(UNREAD_COUNT_QUERY);
  const inbox = await queryClient.fetchInfiniteQuery(
    definePagedQuery(INBOX_QUERY_KEY, fetchInboxPage),
  );
  const threadQueries = inbox.pages
    .flatMap((page) => page.items)
    .slice(0, PREFETCHED_THREAD_COUNT)
    .map(({ id }) => getThreadQuery(id));
  for (const query of threadQueries) await queryClient.fetchInfiniteQuery(query);
  return [
    INBOX_QUERY_KEY,
    ...[UNREAD_COUNT_QUERY, ...threadQueries].map((query) => query.queryKey),
  ];
}
