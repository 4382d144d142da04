import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { UploadStatus } from '@/stores/uploadQueueStore';
import { Pill } from '../Pill';

export function describeUploadStatus({ progress, error }: UploadStatus): string {
  if (error) return 'not uploaded';
  return progress === undefined ? 'waiting to upload' : 'uploading';
}

/** Covers the tile of a queued photo. */
export function UploadOverlay({ progress, error }: UploadStatus): ReactElement {
  const percent = Math.round((progress ?? 0) * 100);
  return (
    <View className="absolute inset-0 items-center justify-center gap-2 bg-scrim">
      {error ? (
        <Pill tone="danger" icon="refresh" label="Retry" />
      ) : (
        <>
          <Pill tone="info" label={progress === undefined ? 'Waiting' : `${percent}%`} />
          <View className="h-1 w-16 overflow-hidden rounded-full bg-onPrimaryTint">
            <View className="h-1 bg-onPrimary" style={{ width: `${percent}%` }} />
          </View>
        </>
      )}
    </View>
  );
}
