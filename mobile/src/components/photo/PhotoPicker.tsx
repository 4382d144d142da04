import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useAdapters } from '@/adapters/Adapters';
import { describeError } from '@/services/describeError';
import { usePhotos } from '@/services/photoService';
import { type DevicePhoto, queuePhotos } from '@/services/uploads/queuePhotos';
import { useQueuedUploads } from '@/stores/uploadQueueStore';
import { formatCount } from '@/utils/formatText';
import { formatDate } from '@/utils/formatTime';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Notice } from '../query/Notice';
import { Section } from '../Section';
import { Sheet } from '../Sheet';
import { PhotoGrid } from './PhotoGrid';
import { PhotoSourceButtons } from './PhotoSourceButtons';
import { PhotoTile } from './PhotoTile';
import { SelectionBadge } from './SelectionBadge';
import { TileGrid } from './TileGrid';

interface PhotoPickerProps {
  excludedIds: string[];
  /** With 1, the first tap selects. */
  maxCount: number;
  /** The photos may still be queued: see `waitForUploads`. `onDismiss` follows it. */
  onSelect: (photoIds: string[]) => void;
  onDismiss: () => void;
}

/** Chooses from the business's photos, the camera and the library. Open while it is mounted. */
export function PhotoPicker({
  excludedIds,
  maxCount,
  onSelect,
  onDismiss,
}: PhotoPickerProps): ReactElement {
  const { photoFiles } = useAdapters();
  const photosQuery = usePhotos({});
  const uploads = useQueuedUploads().filter(({ id }) => !excludedIds.includes(id));
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function confirmSelection(photoIds: string[]): void {
    onSelect(photoIds);
    onDismiss();
  }

  function addDevicePhotos(photos: DevicePhoto[]): Promise<void> {
    return queuePhotos(photoFiles, photos).then(
      (newIds) => confirmSelection([...selectedIds, ...newIds]),
      (error) => setErrorMessage(describeError(error)),
    );
  }

  function togglePhoto(photoId: string): void {
    setErrorMessage(null);
    if (maxCount === 1) confirmSelection([photoId]);
    else if (selectedIds.includes(photoId))
      setSelectedIds(selectedIds.filter((id) => id !== photoId));
    else if (selectedIds.length < maxCount) setSelectedIds([...selectedIds, photoId]);
    else setErrorMessage(`There’s room for ${formatCount(maxCount, 'more photo')}.`);
  }

  function renderTile(photoId: string, label: string): ReactElement {
    const index = selectedIds.indexOf(photoId);
    return (
      <PhotoTile
        key={photoId}
        photoId={photoId}
        label={label}
        isChecked={maxCount > 1 ? index >= 0 : undefined}
        onPress={() => togglePhoto(photoId)}
      >
        {maxCount > 1 && <SelectionBadge index={index} />}
      </PhotoTile>
    );
  }

  return (
    <Sheet
      isFullHeight
      title={maxCount > 1 ? 'Choose photos' : 'Choose a photo'}
      onClose={onDismiss}
    >
      <PhotoSourceButtons maxCount={maxCount - selectedIds.length} onPick={addDevicePhotos} />
      {errorMessage !== null && <Banner tone="danger" title={errorMessage} />}
      <View className="-mx-4 flex-1">
        <PhotoGrid
          query={photosQuery}
          excludedIds={excludedIds}
          renderTile={({ id, localDate }) => renderTile(id, `Photo from ${formatDate(localDate)}`)}
          header={
            uploads.length > 0 && (
              <Section title="Just added">
                <TileGrid>{uploads.map(({ id }) => renderTile(id, 'New photo'))}</TileGrid>
              </Section>
            )
          }
          empty={
            <Notice
              icon="images-outline"
              title="No photos to choose"
              message="Take one, or choose from your library."
            />
          }
        />
      </View>
      {selectedIds.length > 0 && (
        <Button
          label={`Add ${formatCount(selectedIds.length, 'photo')}`}
          className="mb-4"
          onPress={() => confirmSelection(selectedIds)}
        />
      )}
    </Sheet>
  );
}
