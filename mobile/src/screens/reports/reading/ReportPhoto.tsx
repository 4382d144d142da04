import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAdapters } from '@/adapters/Adapters';
import { IconButton } from '@/components/IconButton';
import { Pill } from '@/components/Pill';
import { Touchable } from '@/components/Touchable';
import type { Schemas } from '@/types/models';

/** Taller photos are cropped, so that one never fills the screen. */
const MIN_ASPECT_RATIO = 0.8;

interface ReportPhotoProps {
  photo: Schemas['PhotoImageDto'];
  /** Every photo of the report, including `photo`. */
  photos: Schemas['PhotoImageDto'][];
}

function ReportPhotoViewer({
  photo,
  photos,
  onClose,
}: ReportPhotoProps & { onClose: () => void }): ReactElement {
  const { ImageViewer } = useAdapters();
  const insets = useSafeAreaInsets();
  const initialIndex = photos.indexOf(photo);
  const [urls] = useState(() => photos.map(({ url }) => url));
  const [index, setIndex] = useState(initialIndex);
  return (
    <ImageViewer
      urls={urls}
      initialIndex={initialIndex}
      onIndexChange={setIndex}
      onClose={onClose}
      header={
        <View className="px-4" style={{ paddingTop: insets.top + 10 }}>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </View>
      }
      footer={
        <View className="items-center" style={{ paddingBottom: insets.bottom + 16 }}>
          <Pill tone="neutral" label={`${index + 1} of ${urls.length}`} />
        </View>
      }
    />
  );
}

/** A tap opens the report's photos on the full screen. */
export function ReportPhoto({ photo, photos }: ReportPhotoProps): ReactElement {
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  return (
    <View>
      <Touchable
        aria-label={`Photo ${photos.indexOf(photo) + 1} of ${photos.length}`}
        onPress={() => setIsViewerOpen(true)}
        className="overflow-hidden rounded-card bg-neutralTint"
      >
        <Image
          accessibilityLabel=""
          source={photo.mediumUrl}
          style={{ aspectRatio: Math.max(MIN_ASPECT_RATIO, photo.width / photo.height) }}
        />
      </Touchable>
      {isViewerOpen && (
        <ReportPhotoViewer photo={photo} photos={photos} onClose={() => setIsViewerOpen(false)} />
      )}
    </View>
  );
}
