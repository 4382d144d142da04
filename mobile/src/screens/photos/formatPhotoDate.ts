import type { Photo } from '@/services/photoService';
import { formatLocal } from '@/utils/formatTime';

/** `March 12, 2027` */
export function formatPhotoDate({ localDate }: Photo): string {
  return formatLocal(localDate, 'MMMM d, yyyy');
}
