import { isOffline, useConnectivityStore } from '@/stores/connectivityStore';
import { useSessionStore } from '@/stores/sessionStore';
import { useWriteQueueStore } from '@/stores/writeQueueStore';
import { replayQueue } from './replayQueue';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Replays the queue whenever it, the session or the connection changes. Returns a cleanup. */
export function watchWriteQueue(): () => void {
  let isBusy = false;
  let retryCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleRetry(): void {
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS);
    retryCount += 1;
    retryTimer = setTimeout(() => {
      isBusy = false;
      startReplay();
    }, delayMs);
  }

  function startReplay(): void {
    if (isBusy || isOffline()) return;
    isBusy = true;
    replayQueue().then((isComplete) => {
      if (!isComplete) return scheduleRetry();
      isBusy = false;
      retryCount = 0;
    }, scheduleRetry);
  }

  const cleanups = [useWriteQueueStore, useSessionStore, useConnectivityStore].map((store) =>
    store.subscribe(startReplay),
  );
  startReplay();
  return (): void => {
    for (const cleanup of cleanups) cleanup();
    clearTimeout(retryTimer);
  };
}
