import { isOffline } from '@/stores/connectivityStore';
import { useSessionStore } from '@/stores/sessionStore';
import {
  enqueueWrite,
  getPrerequisiteId,
  listQueuedWrites,
  removeSentWrite,
  type Write,
} from '@/stores/writeQueueStore';
import type { Booking, Schemas } from '@/types/models';
import { callApi } from '../apiClient';
import { hasErrorCode, isTransientError } from '../ApiError';
import { addCachedBooking } from './cachedBookings';

export type WriteOutcome = 'sent' | 'queued';

const bookingListeners = new Set<(booking: Booking) => void>();

/** Calls `listener` with each new booking that the server accepts. Returns a cleanup. */
export function watchSentBookings(listener: (booking: Booking) => void): () => void {
  bookingListeners.add(listener);
  return () => void bookingListeners.delete(listener);
}

async function sendBooking(body: Schemas['CreateBookingDto']): Promise<void> {
  const booking = await callApi((api) => api.POST('/api/v1/bookings', { body }));
  // Cached at once, in case the signal drops before the calendar is refetched.
  addCachedBooking(booking);
  for (const listener of bookingListeners) listener(booking);
}

export async function sendWrite(write: Write): Promise<void> {
  switch (write.kind) {
    case 'booking':
      await sendBooking(write.request);
      break;
    case 'payment':
      await callApi((api) =>
        api.POST('/api/v1/bookings/{id}/payments', {
          params: { path: { id: write.bookingId } },
          body: write.request,
        }),
      );
      break;
    case 'message':
      await callApi((api) => api.POST('/api/v1/messages', { body: write.request }));
  }
}

/** Sends a write now if it can, so that a refusal reaches its form. Otherwise it queues the write. */
export async function sendOrQueueWrite(write: Write): Promise<WriteOutcome> {
  // Read first, because a 401 ends the session.
  const owner = useSessionStore.getState();
  const mustWait = listQueuedWrites().some(
    ({ id, status }) => status === 'pending' || id === getPrerequisiteId(write),
  );
  if (!isOffline() && !mustWait) {
    try {
      await sendWrite(write);
      await removeSentWrite(write.request.id);
      return 'sent';
    } catch (error) {
      if (!isTransientError(error) && !hasErrorCode(error, 'UNAUTHORIZED')) throw error;
    }
  }
  await enqueueWrite(write, owner);
  return 'queued';
}
