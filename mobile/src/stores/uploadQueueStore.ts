import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useShallow } from 'zustand/shallow';
import type { Schemas } from '@/types/models';
import { useSessionStore } from './sessionStore';
import type { WriteOwner } from './writeQueueStore';

export type UploadFields = Omit<Schemas['PhotoUploadDto'], 'id' | 'file'>;

export interface QueuedUpload extends WriteOwner {
  /** The id of the photo. It also names the file, and makes sending it twice harmless. */
  id: string;
  fields: UploadFields;
}

interface UploadQueueState {
  /** The unsent photos of every user of this device, oldest first. */
  uploads: QueuedUpload[];
}

export interface UploadStatus {
  /** From 0 to 1. Absent until the upload starts. */
  progress?: number;
  error?: Error;
}

export const useUploadQueueStore = create<UploadQueueState>()(
  persist((): UploadQueueState => ({ uploads: [] }), {
    name: 'skiffbook.uploadQueue',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** By photo id. It is not persisted, so a restart tries every upload again. */
export const useUploadStatusStore = create<Record<string, UploadStatus | undefined>>(() => ({}));

export function setUploadStatus(photoId: string, status: UploadStatus | undefined): void {
  useUploadStatusStore.setState({ [photoId]: status });
}

export function getUploadError(photoId: string): Error | undefined {
  return useUploadStatusStore.getState()[photoId]?.error;
}

export function retryUploads(photoIds: string[]): void {
  for (const photoId of photoIds.filter(getUploadError)) setUploadStatus(photoId, undefined);
}

/** Resolves once the queue is on disk. */
export async function enqueueUploads(newUploads: QueuedUpload[]): Promise<void> {
  await useUploadQueueStore.setState(({ uploads }) => ({ uploads: [...uploads, ...newUploads] }));
}

export async function dequeueUpload(photoId: string): Promise<void> {
  await useUploadQueueStore.setState(({ uploads }) => ({
    uploads: uploads.filter(({ id }) => id !== photoId),
  }));
  setUploadStatus(photoId, undefined);
}

function filterByOwner(uploads: QueuedUpload[], owner: WriteOwner): QueuedUpload[] {
  return uploads.filter(
    ({ userId, businessId }) => userId === owner.userId && businessId === owner.businessId,
  );
}

/** The uploads of the signed-in user in the selected business. */
export function listQueuedUploads(): QueuedUpload[] {
  return filterByOwner(useUploadQueueStore.getState().uploads, useSessionStore.getState());
}

export function useQueuedUploads(): QueuedUpload[] {
  const session = useSessionStore();
  return useUploadQueueStore(useShallow(({ uploads }) => filterByOwner(uploads, session)));
}

export function useIsQueued(photoId: string): boolean {
  return useUploadQueueStore(({ uploads }) => uploads.some(({ id }) => id === photoId));
}

/** Returns undefined for a photo that is not queued. */
export function useUploadStatus(photoId: string): UploadStatus | undefined {
  const status = useUploadStatusStore((statuses) => statuses[photoId]);
  return useIsQueued(photoId) ? (status ?? {}) : undefined;
}
