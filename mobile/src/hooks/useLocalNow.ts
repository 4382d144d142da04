import { useEffect, useState } from 'react';
import { convertToLocalTime } from '@/utils/localTime';
import { useBusiness } from './useAccount';

const TICK_INTERVAL_MS = 60_000;

/** The current time in the business time zone, such as `2027-03-12T06:12`. */
export function useLocalNow(): string {
  const { timeZone } = useBusiness();
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), TICK_INTERVAL_MS);
    return (): void => clearInterval(timer);
  }, []);
  return convertToLocalTime(now, timeZone);
}
