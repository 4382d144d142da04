import { Fragment, type ReactElement, type ReactNode } from 'react';
import type { Photo } from '@/services/photoService';
import type { PagedQuery } from '@/services/usePagedQuery';
import { formatMonth } from '@/utils/formatTime';
import { PagedList } from '../query/PagedList';
import { Section } from '../Section';
import { groupIntoRows, type PhotoRow } from './groupIntoRows';
import { TileGrid } from './TileGrid';

interface PhotoGridProps {
  query: PagedQuery<Photo>;
  excludedIds?: string[];
  renderTile: (photo: Photo) => ReactElement;
  empty: ReactNode;
  header?: ReactNode;
  hasFloatingButton?: boolean;
}

/** A paged grid of photos under month headings. */
export function PhotoGrid({
  query,
  excludedIds = [],
  renderTile,
  ...listProps
}: PhotoGridProps): ReactElement {
  const photos = query.data?.filter(({ id }) => !excludedIds.includes(id));

  function renderRow(row: PhotoRow): ReactElement {
    const tiles = (
      <TileGrid>
        {row.photos.map((photo, columnIndex) => (
          <Fragment key={columnIndex}>{renderTile(photo)}</Fragment>
        ))}
      </TileGrid>
    );
    return row.isFirstOfMonth ? <Section title={formatMonth(row.month)}>{tiles}</Section> : tiles;
  }

  return (
    <PagedList
      {...listProps}
      query={{ ...query, data: photos && groupIntoRows(photos) }}
      subject="your photos"
      skeletonHeights={[28, 111, 111, 111, 111]}
      renderItem={renderRow}
    />
  );
}
