import type { ReactElement } from 'react';
import { describeError } from '@/services/describeError';
import { retryUploads, useQueuedUploads, useUploadStatusStore } from '@/stores/uploadQueueStore';
import { formatCount } from '@/utils/formatText';
import { Banner } from '../Banner';

/** Renders nothing unless an upload has failed. */
export function FailedUploadsBanner(): ReactElement | null {
  const photoIds = useQueuedUploads().map(({ id }) => id);
  const statuses = useUploadStatusStore();
  const errors = photoIds.flatMap((id) => statuses[id]?.error ?? []);
  if (errors.length === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-upload-outline"
      title={`${formatCount(errors.length, 'photo')} didn’t upload`}
      message={describeError(errors[0])}
      action={{
        label: 'Retry',
        accessibilityLabel: 'Retry uploads',
        onPress: () => retryUploads(photoIds),
      }}
    />
  );
}
