import type { PhotoFiles } from '@/adapters/MediaAdapters';
import { isOffline, useConnectivityStore } from '@/stores/connectivityStore';
import {
  getUploadError,
  listQueuedUploads,
  type QueuedUpload,
  retryUploads,
  setUploadStatus,
  useUploadQueueStore,
  useUploadStatusStore,
} from '@/stores/uploadQueueStore';
import { isTransientError } from '../ApiError';
import { cachePhotoImages } from '../photoService';
import { refreshQueries } from '../queryClient';
import { removeUpload } from './queuePhotos';
import { sendUpload } from './sendUpload';

function listPendingUploads(): QueuedUpload[] {
  return listQueuedUploads().filter(({ id }) => !getUploadError(id));
}

function retryAllUploads(): void {
  retryUploads(listQueuedUploads().map(({ id }) => id));
}

async function processUpload(files: PhotoFiles, upload: QueuedUpload): Promise<void> {
  setUploadStatus(upload.id, { progress: 0 });
  try {
    cachePhotoImages([await sendUpload(files, upload)]);
    // The saved photo appears before the queued one disappears.
    await refreshQueries();
    await removeUpload(files, upload.id);
  } catch (error) {
    // Without a signal, each of the other uploads would wait for its own timeout.
    const failedUploads = isTransientError(error) ? listPendingUploads() : [upload];
    for (const { id } of failedUploads) setUploadStatus(id, { error: error as Error });
  }
}

/** Sends the current session's photos one at a time, and retries on reconnect. Returns a cleanup. */
export function watchUploadQueue(files: PhotoFiles): () => void {
  let isBusy = false;
  let isStopped = false;

  function sendNextUpload(): void {
    const [upload] = listPendingUploads();
    if (isBusy || isStopped || !upload) return;
    isBusy = true;
    void processUpload(files, upload).then(() => {
      isBusy = false;
      sendNextUpload();
    });
  }

  retryAllUploads();
  const cleanups = [
    useUploadQueueStore.subscribe(sendNextUpload),
    useUploadStatusStore.subscribe(sendNextUpload),
    useConnectivityStore.subscribe((state, previous) => {
      if (isOffline(previous) && !isOffline(state)) retryAllUploads();
    }),
  ];
  sendNextUpload();
  return (): void => {
    isStopped = true;
    for (const cleanup of cleanups) cleanup();
  };
}
