import { useEffect } from 'react';
import { useAdapters } from '@/adapters/Adapters';
import { watchUploadQueue } from './watchUploadQueue';

/** Uploads queued photos while it is mounted. */
export function usePhotoUploader(): void {
  const { photoFiles } = useAdapters();
  useEffect(() => watchUploadQueue(photoFiles), [photoFiles]);
}
