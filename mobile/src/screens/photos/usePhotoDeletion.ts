import { useState } from 'react';
import { fetchPhotoUsage, useDeletePhoto } from '@/services/photoService';
import { requestConfirmation } from '@/stores/confirmationStore';
import { showError, showSuccess } from '@/utils/feedback';
import { describeDeletion } from './describeDeletion';

interface PhotoDeletion {
  /** Says where the photo is used, and deletes it once that is confirmed. */
  requestDeletion: (photoId: string) => void;
  isDeleting: boolean;
}

export function usePhotoDeletion(onDeleted?: () => void): PhotoDeletion {
  const deletePhoto = useDeletePhoto();
  const [isDeleting, setIsDeleting] = useState(false);

  async function confirmAndDelete(photoId: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this photo?',
      message: describeDeletion(await fetchPhotoUsage(photoId)),
      confirmLabel: 'Delete photo',
      cancelLabel: 'Keep photo',
    });
    if (!isConfirmed) return;
    await deletePhoto.mutateAsync(photoId);
    showSuccess('Photo deleted');
    onDeleted?.();
  }

  function requestDeletion(photoId: string): void {
    setIsDeleting(true);
    confirmAndDelete(photoId)
      .catch(showError)
      .finally(() => setIsDeleting(false));
  }

  return { requestDeletion, isDeleting };
}
