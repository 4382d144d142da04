import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { FloatingButton } from '@/components/FloatingButton';
import { EmptyState } from '@/components/query/EmptyState';
import { Notice } from '@/components/query/Notice';
import { PagedList } from '@/components/query/PagedList';
import type { PagedQuery } from '@/services/usePagedQuery';

/** What the Reports tab passes to each of its views. */
export interface ReportViewProps {
  search: string;
  onWrite: () => void;
}

interface ReportListProps<Item> extends ReportViewProps {
  query: PagedQuery<Item>;
  /** Completes "Couldn’t load …". */
  subject: string;
  skeletonHeights?: number[];
  /** Precedes the items. A list with a header is not empty. */
  header?: ReactNode;
  emptyState: Omit<ComponentProps<typeof EmptyState>, 'action'>;
  renderItem: (item: Item) => ReactElement;
}

/** A list of reports with one Write button, which floats unless the empty state has it. */
export function ReportList<Item extends { id: string }>({
  search,
  onWrite,
  emptyState,
  ...listProps
}: ReportListProps<Item>): ReactElement {
  const isEmpty = listProps.query.data?.length === 0 && !listProps.header;
  const hasNoReports = isEmpty && !search && !listProps.query.isPlaceholderData;
  const empty = (
    <>
      {hasNoReports && (
        <EmptyState {...emptyState} action={{ label: 'Write a report', onPress: onWrite }} />
      )}
      {isEmpty && search !== '' && (
        <Notice
          icon="search-outline"
          title="No matches"
          message={`No report here matches “${search}”.`}
        />
      )}
    </>
  );

  return (
    <>
      <PagedList hasFloatingButton empty={empty} {...listProps} />
      {!hasNoReports && <FloatingButton label="Write" onPress={onWrite} />}
    </>
  );
}
