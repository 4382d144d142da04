import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Touchable } from '@/components/Touchable';
import type { Schemas } from '@/types/models';
import { ReportPhotoViewer } from './ReportPhotoViewer';

/** Taller photos are cropped, so that one never fills the screen. */
const MIN_ASPECT_RATIO = 0.8;

interface ReportPhotoProps {
  photo: Schemas['PhotoImageDto'];
  /** Every photo of the report, including `photo`. */
  photos: Schemas['PhotoImageDto'][];
}

/** A tap opens the report's photos on the full screen. */
export function ReportPhoto({ photo, photos }: ReportPhotoProps): ReactElement {
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const index = photos.indexOf(photo);
  return (
    <View>
      <Touchable
        aria-label={`Photo ${index + 1} of ${photos.length}`}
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
        <ReportPhotoViewer
          photos={photos}
          initialIndex={index}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </View>
  );
}
