import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { FloatingButton } from '@/components/FloatingButton';
import { PhotoPicker } from '@/components/photo/PhotoPicker';
import { EmptyState } from '@/components/query/EmptyState';
import { ScrollBody } from '@/components/screen/ScrollBody';
import type { WebsiteForm } from '../useWebsiteForm';
import { SortableGallery } from './SortableGallery';

const MAX_GALLERY_SIZE = 60;

export function GalleryTab({ control }: Pick<WebsiteForm, 'control'>): ReactElement {
  const {
    field: { value: photoIds, onChange },
  } = useController({ control, name: 'galleryPhotoIds' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const addAction = { label: 'Add photos', onPress: (): void => setIsPickerOpen(true) };

  return (
    <>
      {photoIds.length === 0 ? (
        <ScrollBody>
          <EmptyState
            scene="offshore"
            title="Show off your best days"
            message="The photos you add here get a gallery page on your website."
            action={addAction}
          />
        </ScrollBody>
      ) : (
        <>
          <SortableGallery photoIds={photoIds} maxCount={MAX_GALLERY_SIZE} onChange={onChange} />
          {photoIds.length < MAX_GALLERY_SIZE && <FloatingButton {...addAction} />}
        </>
      )}
      {isPickerOpen && (
        <PhotoPicker
          excludedIds={photoIds}
          maxCount={MAX_GALLERY_SIZE - photoIds.length}
          onSelect={(newIds) => onChange([...newIds, ...photoIds])}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
