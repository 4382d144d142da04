import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import type { PagedQuery } from '@/services/usePagedQuery';
import { Banner } from '../Banner';
import { useRefreshControl } from '../screen/useRefreshControl';
import { type QueryState, QueryView } from './QueryView';
import { Skeleton } from './Skeleton';

interface PagedListProps<Item> {
  query: QueryState<Item[]> &
    Pick<
      PagedQuery<unknown>,
      'hasNextPage' | 'isFetchingNextPage' | 'isFetchNextPageError' | 'fetchNextPage'
    >;
  /** Completes "Couldn’t load …". */
  subject: string;
  skeletonHeights?: number[];
  renderItem: (item: Item) => ReactElement;
  empty: ReactNode;
  /** Scrolls with the list. */
  header?: ReactNode;
  hasFloatingButton?: boolean;
}

/** A virtualized list of cards that loads the next page near its end. */
export function PagedList<Item extends { id: string }>({
  query,
  subject,
  skeletonHeights,
  renderItem,
  empty,
  header,
  hasFloatingButton = false,
}: PagedListProps<Item>): ReactElement {
  const refreshControl = useRefreshControl();

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  return (
    <FlashList
      data={query.data ?? []}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <View className="pb-3">{renderItem(item)}</View>}
      onEndReached={loadNextPage}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: hasFloatingButton ? 84 : 12 }}
      ListHeaderComponent={header ? <View className="gap-3 pb-3">{header}</View> : null}
      ListEmptyComponent={
        <QueryView query={query} subject={subject} skeletonHeights={skeletonHeights}>
          {() => empty}
        </QueryView>
      }
      ListFooterComponent={
        <>
          {query.isFetchingNextPage && <Skeleton heights={[88]} />}
          {query.isFetchNextPageError && (
            <Banner
              tone="danger"
              title="Couldn’t load more"
              action={{ label: 'Retry', onPress: loadNextPage }}
            />
          )}
        </>
      }
    />
  );
}
