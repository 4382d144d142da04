import type { Deletion } from '@/components/form/useDeletion';
import { fetchPhotoUsage, useDeletePhoto } from '@/services/photoService';
import type { ConfirmationText } from '@/stores/confirmationStore';
import { showSuccess } from '@/utils/feedback';
import { describeDeletion } from './describeDeletion';

interface PhotoDeletion extends Deletion {
  /** Says where the photo is used. */
  confirmation: () => Promise<ConfirmationText>;
}

export function usePhotoDeletion(photoId: string): PhotoDeletion {
  const deletePhoto = useDeletePhoto();
  return {
    label: 'Delete photo',
    confirmation: async () => ({
      title: 'Delete this photo?',
      message: describeDeletion(await fetchPhotoUsage(photoId)),
      confirmLabel: 'Delete photo',
      cancelLabel: 'Keep photo',
    }),
    onDelete: () => deletePhoto.mutateAsync(photoId).then(() => showSuccess('Photo deleted')),
  };
}
