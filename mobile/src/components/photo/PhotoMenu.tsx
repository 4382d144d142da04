import type { ReactElement } from 'react';
import { describeError } from '@/services/describeError';
import { retryUploads, useUploadStatus } from '@/stores/uploadQueueStore';
import { ActionSheet, type SheetAction } from '../ActionSheet';

interface PhotoMenuProps {
  photoId: string;
  title: string;
  actions: SheetAction[];
  onClose: () => void;
}

/** The menu of a photo that may be queued. After a failed upload, it starts with Retry. */
export function PhotoMenu({ photoId, actions, ...sheetProps }: PhotoMenuProps): ReactElement {
  const error = useUploadStatus(photoId)?.error;
  const retryAction: SheetAction = {
    label: 'Retry upload',
    description: describeError(error),
    icon: 'refresh',
    onPress: () => retryUploads([photoId]),
  };
  return <ActionSheet {...sheetProps} actions={error ? [retryAction, ...actions] : actions} />;
}
