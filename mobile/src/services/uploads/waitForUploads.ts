import {
  getUploadError,
  listQueuedUploads,
  retryUploads,
  useUploadStatusStore,
} from '@/stores/uploadQueueStore';

/** Resolves once none of the photos is queued. A failed upload is retried once, then rejects. */
export function waitForUploads(photoIds: string[]): Promise<void> {
  retryUploads(photoIds);
  return new Promise((resolve, reject) => {
    function checkUploads(): void {
      const uploads = listQueuedUploads().filter(({ id }) => photoIds.includes(id));
      const error = uploads.map(({ id }) => getUploadError(id)).find(Boolean);
      if (uploads.length > 0 && !error) return;
      unsubscribe();
      if (error) reject(error);
      else resolve();
    }

    const unsubscribe = useUploadStatusStore.subscribe(checkUploads);
    checkUploads();
  });
}
