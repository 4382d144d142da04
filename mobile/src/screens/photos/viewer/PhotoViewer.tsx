import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAdapters } from '@/adapters/Adapters';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import type { Photo } from '@/services/photoService';
import { useTrip } from '@/services/tripService';
import { joinDetails } from '@/utils/formatText';
import { formatPhotoDate } from '../formatPhotoDate';
import { ViewerActions } from './ViewerActions';

interface PhotoViewerProps {
  photos: Photo[];
  initialPhoto: Photo;
  onClose: () => void;
}

/** Pages through `photos` as they were when it opened, so that a finished upload cannot shift them. */
export function PhotoViewer({ initialPhoto, onClose, ...props }: PhotoViewerProps): ReactElement {
  const { ImageViewer } = useAdapters();
  const insets = useSafeAreaInsets();
  const [photos] = useState(props.photos);
  const [urls] = useState(() => photos.map(({ url }) => url));
  const [photo, setPhoto] = useState(initialPhoto);
  const trip = useTrip(photo.tripId);
  const positionText = photos.length > 1 && `${urls.indexOf(photo.url) + 1} of ${photos.length}`;

  return (
    <ImageViewer
      urls={urls}
      initialIndex={urls.indexOf(initialPhoto.url)}
      onIndexChange={(index) => setPhoto(photos[index] ?? photo)}
      onClose={onClose}
      header={
        <View
          className="flex-row items-center gap-2 bg-scrim px-2 pb-2"
          style={{ paddingTop: insets.top + 8 }}
        >
          <IconButton isPlain icon="close" label="Close" color="onPrimary" onPress={onClose} />
          <View className="flex-1">
            <Text role="heading" variant="row" color="onPrimary">
              {formatPhotoDate(photo)}
            </Text>
            <Text variant="caption" color="onPrimary" numberOfLines={1}>
              {joinDetails(positionText, trip?.title ?? 'No trip')}
            </Text>
          </View>
        </View>
      }
      footer={<ViewerActions key={photo.id} photo={photo} onClose={onClose} />}
    />
  );
}
