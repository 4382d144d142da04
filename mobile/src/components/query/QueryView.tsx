import type { ReactNode } from 'react';
import { hasErrorCode } from '@/services/ApiError';
import { describeError } from '@/services/describeError';
import { Button } from '../Button';
import { Notice } from './Notice';
import { Skeleton } from './Skeleton';

export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  /** Completes "Couldn’t load …", such as "your trips". */
  subject: string;
  skeletonHeights?: number[];
  /** Shown when the data is an empty array. */
  empty?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's loading, error and empty states. Cached data wins over an error. */
export function QueryView<Data>({
  query,
  subject,
  skeletonHeights,
  empty,
  children,
}: QueryViewProps<Data>): ReactNode {
  const { data, error } = query;
  if (data !== undefined) {
    const isEmpty = Array.isArray(data) && data.length === 0;
    return isEmpty && empty ? empty : children(data);
  }
  if (!error) return <Skeleton heights={skeletonHeights} />;

  const errorText = { title: `Couldn’t load ${subject}`, message: describeError(error) };
  if (hasErrorCode(error, 'NOT_FOUND')) return <Notice icon="help-circle-outline" {...errorText} />;
  return (
    <Notice icon="cloud-offline-outline" tone="danger" {...errorText}>
      <Button
        label="Retry"
        icon="refresh"
        variant="tonal"
        className="min-w-40"
        onPress={query.refetch}
      />
    </Notice>
  );
}
