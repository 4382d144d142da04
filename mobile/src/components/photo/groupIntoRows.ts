import type { Photo } from '@/services/photoService';
import { getMonthPart } from '@/utils/localTime';

const COLUMN_COUNT = 3;

export interface PhotoRow {
  id: string;
  month: string;
  isFirstOfMonth: boolean;
  photos: Photo[];
}

/** Splits photos that are ordered by date into grid rows. Each month starts a new row. */
export function groupIntoRows(photos: Photo[]): PhotoRow[] {
  const rows: PhotoRow[] = [];
  for (const photo of photos) {
    const month = getMonthPart(photo.localDate);
    const lastRow = rows.at(-1);
    const isFirstOfMonth = lastRow?.month !== month;
    if (lastRow && !isFirstOfMonth && lastRow.photos.length < COLUMN_COUNT) {
      lastRow.photos.push(photo);
    } else {
      rows.push({ id: photo.id, month, isFirstOfMonth, photos: [photo] });
    }
  }
  return rows;
}
