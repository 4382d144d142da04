import { convertToLocalTime } from '@/utils/localTime';
import { useBusiness } from './useAccount';
import { useNow } from './useNow';

/** The current time in the business time zone, such as `2027-03-12T06:12`. */
export function useLocalNow(): string {
  return convertToLocalTime(useNow(), useBusiness().timeZone);
}
