import { useOfflinePrefetch } from '@/hooks/useOfflinePrefetch';

/** The work that runs behind the screens while a business is selected. */
export function BackgroundSync(): null {
  useOfflinePrefetch();
  return null;
}
