import type { ReactElement } from 'react';
import type { PhotoFilter } from '@/services/photoService';

/** What the grid and the map share. */
export interface PhotoViewProps {
  filter: PhotoFilter;
  filterBar: ReactElement;
}
