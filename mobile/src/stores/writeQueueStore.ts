import AsyncStorage from '@react-native-async-storage/async-storage';
import { useMemo } from 'react';
import { create } from 'zustand';
import { useShallow } from 'zustand/shallow';
import type { Booking, Schemas } from '@/types/models';
import { useSessionStore } from './sessionStore';

/** A write that can wait for a signal. `request.id` makes sending it twice harmless. */
export type Write =
  | { kind: 'booking'; request: Schemas['CreateBookingDto']; preview: Booking }
  | { kind: 'payment'; request: Schemas['RecordPaymentDto']; bookingId: string; guestName: string }
  | { kind: 'message'; request: Schemas['SendMessageDto'] };

export interface WriteOwner {
  userId: string | null;
  businessId: string | null;
}

export type QueuedWrite = Write &
  WriteOwner & {
    id: string;
    queuedAt: string;
    status: 'pending' | 'failed';
    /** The API error code of a failed write. */
    errorCode: string | null;
    serverErrorCount: number;
  };

export type QueuedWriteOfKind<Kind extends Write['kind']> = Extract<QueuedWrite, { kind: Kind }>;

interface WriteQueueState {
  formatVersion: 1;
  /** The unsent writes of every user of this device, oldest first. */
  writes: QueuedWrite[];
}

const STORAGE_KEY = 'skiffbook.writeQueue';
const EMPTY_QUEUE: WriteQueueState = { formatVersion: 1, writes: [] };

export const useWriteQueueStore = create<WriteQueueState>(() => EMPTY_QUEUE);

export async function restoreWriteQueue(): Promise<void> {
  const storedJson = await AsyncStorage.getItem(STORAGE_KEY);
  useWriteQueueStore.setState(
    storedJson ? (JSON.parse(storedJson) as WriteQueueState) : EMPTY_QUEUE,
  );
}

/** Resolves once the change is on disk. */
function changeWrites(change: (writes: QueuedWrite[]) => QueuedWrite[]): Promise<void> {
  useWriteQueueStore.setState(({ writes }) => ({ writes: change(writes) }));
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(useWriteQueueStore.getState()));
}

/** Returns the id of the booking that must exist before `write` can be sent. */
export function getPrerequisiteId(write: Write): string | undefined {
  if (write.kind === 'payment') return write.bookingId;
  return write.kind === 'message' ? (write.request.bookingId ?? undefined) : undefined;
}

/** Appends a write. One whose id is already queued is replaced in its position. */
export function enqueueWrite(write: Write, { userId, businessId }: WriteOwner): Promise<void> {
  const { id } = write.request;
  const queuedWrite: QueuedWrite = {
    ...write,
    id,
    userId,
    businessId,
    queuedAt: new Date().toISOString(),
    status: 'pending',
    errorCode: null,
    serverErrorCount: 0,
  };
  return changeWrites((writes) =>
    writes.some((other) => other.id === id)
      ? writes.map((other) => (other.id === id ? queuedWrite : other))
      : [...writes, queuedWrite],
  );
}

export function updateWrite(
  id: string,
  changes: Partial<Pick<QueuedWrite, 'status' | 'errorCode' | 'serverErrorCount'>>,
): Promise<void> {
  return changeWrites((writes) =>
    writes.map((write) => (write.id === id ? { ...write, ...changes } : write)),
  );
}

export function removeSentWrite(id: string): Promise<void> {
  return changeWrites((writes) => writes.filter((write) => write.id !== id));
}

export function retryWrite(id: string): Promise<void> {
  return updateWrite(id, { status: 'pending', errorCode: null, serverErrorCount: 0 });
}

/** Also discards the writes that depend on it. */
export function discardWrite(id: string): Promise<void> {
  return changeWrites((writes) =>
    writes.filter((write) => write.id !== id && getPrerequisiteId(write) !== id),
  );
}

export function removeUserWrites(userId: string): Promise<void> {
  return changeWrites((writes) => writes.filter((write) => write.userId !== userId));
}

function filterByOwner(writes: QueuedWrite[], { userId, businessId }: WriteOwner): QueuedWrite[] {
  return writes.filter((write) => write.userId === userId && write.businessId === businessId);
}

/** The writes of the signed-in user in the selected business. */
export function listQueuedWrites(): QueuedWrite[] {
  return filterByOwner(useWriteQueueStore.getState().writes, useSessionStore.getState());
}

export function useQueuedWrites(): QueuedWrite[] {
  const session = useSessionStore();
  return useWriteQueueStore(useShallow(({ writes }) => filterByOwner(writes, session)));
}

export function useQueuedBooking(
  bookingId: string | undefined,
): QueuedWriteOfKind<'booking'> | undefined {
  return useQueuedWrites()
    .filter((write) => write.kind === 'booking')
    .find((write) => write.id === bookingId);
}

export function useQueuedBookingPreviews(): Booking[] {
  const writes = useQueuedWrites();
  return useMemo(
    () => writes.flatMap((write) => (write.kind === 'booking' ? write.preview : [])),
    [writes],
  );
}

export function useQueuedPayments(bookingId: string): QueuedWriteOfKind<'payment'>[] {
  return useQueuedWrites()
    .filter((write) => write.kind === 'payment')
    .filter((write) => write.bookingId === bookingId);
}

export function useQueuedMessages(guestId: string): QueuedWriteOfKind<'message'>[] {
  return useQueuedWrites()
    .filter((write) => write.kind === 'message')
    .filter((write) => write.request.guestId === guestId);
}

export function queueMessage(request: Schemas['SendMessageDto']): Promise<void> {
  return enqueueWrite({ kind: 'message', request }, useSessionStore.getState());
}
