import {
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  type InfiniteQueryObserverBaseResult,
} from '@tanstack/react-query';

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type PagedQuery<Item> = InfiniteQueryObserverBaseResult<Item[]>;

/** Loads a cursor-paged list as one array. The old list stays visible while a filter changes. */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>,
): PagedQuery<Item> {
  return useInfiniteQuery<Page<Item>, Error, Item[], QueryKey, string | undefined>({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    placeholderData: keepPreviousData,
  });
}
