import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { IconWell } from '@/components/IconWell';
import { ListRow } from '@/components/ListRow';
import { PhotoImage } from '@/components/photo/PhotoImage';
import { QueryView } from '@/components/query/QueryView';
import { Sheet } from '@/components/Sheet';
import { type Photo, usePhoto } from '@/services/photoService';
import { useTrip } from '@/services/tripService';
import { formatCount, joinDetails } from '@/utils/formatText';
import { formatDate } from '@/utils/formatTime';
import { formatCoordinates } from '@/utils/mapRegion';
import type { PinCluster } from './clusterPins';

interface SpotSheetProps {
  spot: PinCluster;
  onOpenPhoto: (photo: Photo) => void;
  onClose: () => void;
}

/** Steps through the photos that were taken at one spot. */
export function SpotSheet({ spot, onOpenPhoto, onClose }: SpotSheetProps): ReactElement {
  const navigation = useNavigation();
  const [index, setIndex] = useState(0);
  const photoCount = spot.pins.length;
  const { id: photoId } = spot.pins[index] ?? spot.pins[0];
  const photoQuery = usePhoto(photoId);
  const trip = useTrip(photoQuery.data?.tripId ?? null);

  function editPhoto(): void {
    onClose();
    navigation.navigate('PhotoEditor', { photoId });
  }

  function openPhoto(photo: Photo): void {
    onClose();
    onOpenPhoto(photo);
  }

  return (
    <Sheet
      title={`${formatCount(photoCount, 'photo')} here`}
      subtitle={formatCoordinates(spot)}
      leading={<IconWell icon="location" tone="info" />}
      onClose={onClose}
    >
      <PhotoImage
        photoId={photoId}
        size="medium"
        style={{ aspectRatio: 3 / 2, borderRadius: 16 }}
      />
      <QueryView query={photoQuery} subject="this photo" skeletonHeights={[64, 52]}>
        {(photo) => (
          <>
            <ListRow
              title={formatDate(photo.localDate)}
              subtitle={joinDetails(
                photoCount > 1 && `${index + 1} of ${photoCount}`,
                trip?.title ?? 'No trip',
              )}
              trailing={
                photoCount > 1 && (
                  <IconButton
                    icon="chevron-forward"
                    label="Next photo"
                    onPress={() => setIndex((index + 1) % photoCount)}
                  />
                )
              }
            />
            <View className="flex-row gap-3">
              <Button
                label="Edit"
                icon="create-outline"
                variant="tonal"
                className="flex-1"
                onPress={editPhoto}
              />
              <Button
                label="View"
                icon="expand"
                className="flex-1"
                onPress={() => openPhoto(photo)}
              />
            </View>
          </>
        )}
      </QueryView>
    </Sheet>
  );
}
