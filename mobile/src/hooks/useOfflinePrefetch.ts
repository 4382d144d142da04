import { useEffect } from 'react';
import { useThrottledCallback } from 'use-debounce';
import { useHome } from '@/services/homeService';
import { prefetchOfflineData } from '@/services/offline/prefetchOfflineData';
import { useIsOffline } from '@/stores/connectivityStore';

const MIN_INTERVAL_MS = 30_000;

/** Keeps the offline data current. Home reloads after every change, so it serves as the trigger. */
export function useOfflinePrefetch(): void {
  const { data: home, dataUpdatedAt } = useHome();
  const isOffline = useIsOffline();
  const today = home?.today;
  // A failed run needs no report: the next reload of Home starts another.
  const schedulePrefetch = useThrottledCallback(
    (date: string) => void prefetchOfflineData(date).catch(() => undefined),
    MIN_INTERVAL_MS,
  );

  useEffect(() => {
    if (today && !isOffline) schedulePrefetch(today);
  }, [today, dataUpdatedAt, isOffline, schedulePrefetch]);
}
