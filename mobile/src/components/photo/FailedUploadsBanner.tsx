import type { ReactElement } from 'react';
import { describeError } from '@/services/describeError';
import { useIsOffline } from '@/stores/connectivityStore';
import { retryUploads, useQueuedUploads, useUploadStatusStore } from '@/stores/uploadQueueStore';
import { formatCount } from '@/utils/formatText';
import { Banner } from '../Banner';

/** Renders nothing unless an upload has failed. */
export function FailedUploadsBanner(): ReactElement | null {
  const photoIds = useQueuedUploads().map(({ id }) => id);
  const statuses = useUploadStatusStore();
  const isOffline = useIsOffline();
  const errors = photoIds.flatMap((id) => statuses[id]?.error ?? []);
  if (errors.length === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-upload-outline"
      title={`${formatCount(errors.length, 'photo')} didn’t upload`}
      message={
        isOffline
          ? 'Saved on this phone. Uploading resumes once you have a signal.'
          : describeError(errors[0])
      }
      action={{
        label: 'Retry',
        accessibilityLabel: 'Retry uploads',
        onPress: () => retryUploads(photoIds),
      }}
    />
  );
}
