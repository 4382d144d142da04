import type { Trip } from '@/types/models';
import { formatCount, formatGuestCount, joinDetails } from './formatText';

/** `4 hours · up to 4 guests` */
export function formatTripFacts({ durationHours, capacity }: Trip): string {
  return joinDetails(formatCount(durationHours, 'hour'), `up to ${formatGuestCount(capacity)}`);
}
