import { useOfflinePrefetch } from '@/hooks/useOfflinePrefetch';
import { useRealtime } from '@/hooks/useRealtime';

/** The work that runs behind the screens while a business is selected. */
export function BackgroundSync(): null {
  useOfflinePrefetch();
  useRealtime();
  return null;
}
