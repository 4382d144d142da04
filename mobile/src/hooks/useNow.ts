import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 60_000;

/** The current time in epoch milliseconds, updated once a minute. */
export function useNow(): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), TICK_INTERVAL_MS);
    return (): void => clearInterval(timer);
  }, []);
  return nowMs;
}
