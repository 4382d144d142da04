import { findCachedConversation, type Thread, useThreadBooking } from '@/services/messageService';
import { listCachedBookings } from '@/services/offline/cachedBookings';
import type { Booking, Guest } from '@/types/models';
import type { MessageRoutes } from './routes';

export type Recipient = Pick<Guest, 'id' | 'name' | 'phone' | 'email'>;

export interface ThreadContext {
  guest: Recipient;
  /** The booking from which the thread was opened, else the guest's next one. */
  booking: Booking | null;
}

function findCachedRecipient(guestId: string, booking: Booking | null): Recipient | undefined {
  const source =
    booking ??
    findCachedConversation(guestId) ??
    listCachedBookings().find((cachedBooking) => cachedBooking.guestId === guestId);
  if (!source) return undefined;
  return {
    id: guestId,
    name: source.guestName,
    phone: source.guestPhone,
    email: source.guestEmail,
  };
}

/** Without `thread`, other cached data identifies the guest, so that the guide can still write. */
export function useThreadContext(
  { guestId, bookingId }: MessageRoutes['Thread'],
  thread: Thread | undefined,
): ThreadContext | undefined {
  const selectedBooking = useThreadBooking(bookingId);
  const booking = selectedBooking ?? thread?.nextBooking ?? null;
  const guest = thread?.guest ?? findCachedRecipient(guestId, booking);
  return guest && { guest, booking };
}
