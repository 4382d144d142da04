import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { FloatingButton } from '@/components/FloatingButton';
import { PhotoGrid } from '@/components/photo/PhotoGrid';
import { PhotoTile } from '@/components/photo/PhotoTile';
import { EmptyState } from '@/components/query/EmptyState';
import { Notice } from '@/components/query/Notice';
import { type Photo, usePhotos } from '@/services/photoService';
import { useQueuedUploads } from '@/stores/uploadQueueStore';
import { formatDate } from '@/utils/formatTime';
import { PhotoFilterBar, type PhotoFilterProps } from '../filters/PhotoFilterBar';
import { PhotoViewer } from '../viewer/PhotoViewer';
import { UploadsSection } from './UploadsSection';

export function PhotoGridView({ filter, onChangeFilter }: PhotoFilterProps): ReactElement {
  const navigation = useNavigation();
  const photosQuery = usePhotos(filter);
  const queuedIds = useQueuedUploads().map(({ id }) => id);
  const [openPhoto, setOpenPhoto] = useState<Photo | null>(null);
  const isFiltered = Boolean(filter.tripId ?? filter.startDate);
  const hasNoPhotos =
    !isFiltered &&
    !photosQuery.isPlaceholderData &&
    photosQuery.data?.length === 0 &&
    queuedIds.length === 0;
  const addAction = {
    label: 'Add photos',
    onPress: (): void => navigation.navigate('AddPhotos', { tripId: filter.tripId }),
  };

  return (
    <>
      {!hasNoPhotos && (
        <View className="px-4 pb-3">
          <PhotoFilterBar filter={filter} onChangeFilter={onChangeFilter} />
        </View>
      )}
      <PhotoGrid
        hasFloatingButton
        query={photosQuery}
        excludedIds={queuedIds}
        header={queuedIds.length > 0 && <UploadsSection photoIds={queuedIds} />}
        renderTile={(photo) => (
          <PhotoTile
            photoId={photo.id}
            label={`Photo from ${formatDate(photo.localDate)}`}
            onPress={() => setOpenPhoto(photo)}
          />
        )}
        empty={
          <>
            {isFiltered && (
              <Notice icon="images-outline" title="No matches" message="Try another trip or date.">
                <Button
                  label="Show all photos"
                  variant="tonal"
                  onPress={() => onChangeFilter({})}
                />
              </Notice>
            )}
            {hasNoPhotos && (
              <EmptyState
                scene="redfish"
                title="Keep every catch"
                message="Add photos for your trips, reports and website, and see them on a private map of your spots."
                action={addAction}
              />
            )}
          </>
        }
      />
      {!hasNoPhotos && <FloatingButton {...addAction} />}
      {openPhoto && photosQuery.data && (
        <PhotoViewer
          photos={photosQuery.data}
          initialPhoto={openPhoto}
          onClose={() => setOpenPhoto(null)}
        />
      )}
    </>
  );
}
