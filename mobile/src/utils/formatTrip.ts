import type { Trip } from '@/types/models';
import { formatGuestCount, joinDetails } from './formatText';

/** `4 hours · up to 4 guests` */
export function formatTripFacts({ durationHours, capacity }: Trip): string {
  return joinDetails(
    formatGuestCount(durationHours, 'hour'),
    `up to ${formatGuestCount(capacity)}`,
  );
}
