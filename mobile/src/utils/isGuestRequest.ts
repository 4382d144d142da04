import type { Booking } from '@/types/models';

/** A pending website booking waits for the guide's answer. Any other waits for the guest's payment. */
export function isGuestRequest({ status, source }: Booking): boolean {
  return status === 'pending' && source === 'public_site';
}
