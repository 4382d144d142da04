import { isOffline } from '@/stores/connectivityStore';
import { useSessionStore } from '@/stores/sessionStore';
import {
  enqueueWrite,
  getPrerequisiteId,
  listQueuedWrites,
  removeSentWrite,
  type Write,
} from '@/stores/writeQueueStore';
import { callApi } from '../apiClient';
import { hasErrorCode, isTransientError } from '../ApiError';
import { addCachedBooking } from './cachedBookings';

export type WriteOutcome = 'sent' | 'queued';

export async function sendWrite(write: Write): Promise<void> {
  switch (write.kind) {
    case 'booking':
      // Cached at once, in case the signal drops before the calendar is refetched.
      addCachedBooking(
        await callApi((api) => api.POST('/api/v1/bookings', { body: write.request })),
      );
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
