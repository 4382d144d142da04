import type { Trip } from '@/types/models';
import { formatCount, joinDetails, preventWrapping } from './formatText';

/** `4 hours · up to 4 guests` */
export function formatTripFacts({ durationHours, capacity }: Trip): string {
  return joinDetails(
    formatCount(durationHours, 'hour'),
    preventWrapping(`up to ${formatCount(capacity, 'guest')}`),
  );
}
