import { useOfflinePrefetch } from '@/hooks/useOfflinePrefetch';
import { useRealtime } from '@/hooks/useRealtime';
import { usePhotoUploader } from '@/services/uploads/usePhotoUploader';

/** The work that runs behind the screens while a business is selected. */
export function BackgroundSync(): null {
  useOfflinePrefetch();
  usePhotoUploader();
  useRealtime();
  return null;
}
