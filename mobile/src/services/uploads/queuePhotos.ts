import { randomUUID } from 'expo-crypto';
import type { PhotoFiles } from '@/adapters/MediaAdapters';
import { useSessionStore } from '@/stores/sessionStore';
import {
  dequeueUpload,
  enqueueUploads,
  type QueuedUpload,
  type UploadFields,
  useUploadQueueStore,
} from '@/stores/uploadQueueStore';
import { ApiError } from '../ApiError';
import { compressPhoto } from './compressPhoto';

/** A photo from the camera or the library that is not queued yet. */
export interface DevicePhoto {
  uri: string;
  fields: UploadFields;
}

/** Compresses and stores either all of the photos or none. Returns their ids. */
export async function queuePhotos(files: PhotoFiles, photos: DevicePhoto[]): Promise<string[]> {
  const { userId, businessId } = useSessionStore.getState();
  const uploads: QueuedUpload[] = [];
  try {
    for (const { uri, fields } of photos) {
      const id = randomUUID();
      await files.saveFile(id, await compressPhoto(uri));
      uploads.push({ id, userId, businessId, fields });
    }
  } catch (cause) {
    for (const { id } of uploads) files.deleteFile(id);
    throw new ApiError({ statusCode: 0, code: 'PHOTO_NOT_STORED', message: String(cause) });
  }
  await enqueueUploads(uploads);
  return uploads.map(({ id }) => id);
}

export async function removeUpload(files: PhotoFiles, photoId: string): Promise<void> {
  await dequeueUpload(photoId);
  files.deleteFile(photoId);
}

/** Removes the queued photos of `userId` in every business. */
export async function removeUserUploads(files: PhotoFiles, userId: string): Promise<void> {
  for (const upload of useUploadQueueStore.getState().uploads) {
    if (upload.userId === userId) await removeUpload(files, upload.id);
  }
}
