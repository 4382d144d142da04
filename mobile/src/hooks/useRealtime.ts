import { useEffect } from 'react';
import { useThrottledCallback } from 'use-debounce';
import { useAdapters } from '@/adapters/Adapters';
import { refreshThread } from '@/services/messageService';
import { registerPushToken } from '@/services/pushService';
import { refreshQueries } from '@/services/queryClient';
import { watchRealtime } from '@/services/watchRealtime';
import { useIsOffline } from '@/stores/connectivityStore';
import { useSessionStore } from '@/stores/sessionStore';
import { showToast } from '@/utils/feedback';

const MIN_REFRESH_INTERVAL_MS = 1000;

/** Keeps the screens up to date through the socket and push notifications. */
export function useRealtime(): void {
  const { token, businessId } = useSessionStore();
  const { push } = useAdapters();
  const isOffline = useIsOffline();
  const scheduleRefresh = useThrottledCallback(
    () => void refreshQueries(),
    MIN_REFRESH_INTERVAL_MS,
  );

  useEffect(() => {
    if (!token) return undefined;
    return watchRealtime({
      token,
      businessId,
      onChange: scheduleRefresh,
      onThreadChange: refreshThread,
    });
  }, [token, businessId, scheduleRefresh]);

  useEffect(() => {
    // The app works without a push token, and the next launch or reconnection stores it again.
    if (!isOffline) registerPushToken(push).catch(() => undefined);
  }, [push, isOffline]);

  useEffect(
    () =>
      push.onMessage(({ title }) => {
        showToast('info', title);
        scheduleRefresh();
      }),
    [push, scheduleRefresh],
  );
}
