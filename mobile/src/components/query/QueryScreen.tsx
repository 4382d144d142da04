import type { ReactElement } from 'react';
import { Screen } from '../screen/Screen';
import { ScreenHeader } from '../screen/ScreenHeader';
import { ScrollBody } from '../screen/ScrollBody';
import { type QueryState, QueryView } from './QueryView';

interface QueryScreenProps<Data> {
  title: string;
  kind: 'detail' | 'editor';
  query: QueryState<Data>;
  /** Completes "Couldn’t load …". */
  subject: string;
  children: (data: Data) => ReactElement;
}

const SKELETON_HEIGHTS = { detail: [80, 130, 120, 120], editor: [70, 58, 52, 52, 52] };

/** For a screen whose whole frame depends on its data. Until that loads, it shows a plain frame. */
export function QueryScreen<Data>({
  title,
  kind,
  query,
  subject,
  children,
}: QueryScreenProps<Data>): ReactElement {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen header={<ScreenHeader kind={kind} title={title} />}>
      <ScrollBody>
        <QueryView query={query} subject={subject} skeletonHeights={SKELETON_HEIGHTS[kind]}>
          {children}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
