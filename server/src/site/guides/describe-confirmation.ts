import { REQUEST_LIFETIME_HOURS } from '../../bookings/booking-record.js';
import type { Guide } from './guide.js';

export function describeConfirmation({ instantBook }: Guide): string {
  return instantBook
    ? 'Your trip is confirmed as soon as you book.'
    : `We hold your time and answer your request within ${REQUEST_LIFETIME_HOURS} hours.`;
}
