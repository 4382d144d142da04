import { useQuery } from '@tanstack/react-query';
import { Image, type ImageStyle } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAdapters } from '@/adapters/Adapters';
import { useColors } from '@/hooks/useColors';
import { usePhotoImage } from '@/services/photoService';
import { useIsQueued } from '@/stores/uploadQueueStore';
import { Icon } from '../Icon';
import { useImageFailure } from './useImageFailure';

export interface PhotoImageProps {
  photoId: string;
  size?: 'thumbnail' | 'medium';
  style: ImageStyle;
}

/** Shows a photo from its local file while it is queued, and from the server afterward. */
export function PhotoImage({ photoId, size = 'thumbnail', style }: PhotoImageProps): ReactElement {
  const colors = useColors();
  const { photoFiles } = useAdapters();
  const isQueued = useIsQueued(photoId);
  const imageQuery = usePhotoImage(photoId, !isQueued);
  const { data: fileUri } = useQuery({
    queryKey: ['photoFile', photoId],
    queryFn: () => photoFiles.getFileUri(photoId),
    enabled: isQueued,
    staleTime: 'static',
  });
  const uri = isQueued ? fileUri : imageQuery.data?.[`${size}Url`];
  const { hasFailed, recordFailure } = useImageFailure(uri);

  if (hasFailed || (imageQuery.isError && !uri)) {
    return (
      <View className="items-center justify-center bg-neutralTint" style={style}>
        <Icon name="image-outline" size={28} />
      </View>
    );
  }
  return (
    <Image
      accessibilityLabel=""
      recyclingKey={photoId}
      source={uri}
      onError={recordFailure}
      style={[{ backgroundColor: colors.neutralTint }, style]}
    />
  );
}
