import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useUploadStatus } from '@/stores/uploadQueueStore';
import { Touchable } from '../Touchable';
import { PhotoImage, type PhotoImageProps } from './PhotoImage';
import { describeUploadStatus, UploadOverlay } from './UploadOverlay';

interface PhotoTileProps extends PropsWithChildren, Omit<PhotoImageProps, 'style'> {
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** Set it, to true or false, when the tile is a checkbox. */
  isChecked?: boolean;
  /** Replaces the default square shape. */
  className?: string;
}

/** A pressable photo with the state of its upload. `children` are badges in its top left corner. */
export function PhotoTile({
  photoId,
  size,
  label,
  onPress,
  isChecked,
  className = 'aspect-square',
  children,
}: PhotoTileProps): ReactElement {
  const uploadStatus = useUploadStatus(photoId);
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      aria-label={uploadStatus ? `${label}, ${describeUploadStatus(uploadStatus)}` : label}
      onPress={onPress}
      className={`overflow-hidden rounded-control ${className}`}
    >
      <PhotoImage photoId={photoId} size={size} style={{ flex: 1 }} />
      {uploadStatus && <UploadOverlay {...uploadStatus} />}
      <View className="absolute inset-0 items-start p-1.5">{children}</View>
    </Touchable>
  );
}
