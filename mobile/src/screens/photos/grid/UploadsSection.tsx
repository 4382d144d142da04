import { type ReactElement, useState } from 'react';
import { useAdapters } from '@/adapters/Adapters';
import { FailedUploadsBanner } from '@/components/photo/FailedUploadsBanner';
import { PhotoMenu } from '@/components/photo/PhotoMenu';
import { PhotoTile } from '@/components/photo/PhotoTile';
import { TileGrid } from '@/components/photo/TileGrid';
import { Section } from '@/components/Section';
import { removeUpload } from '@/services/uploads/queuePhotos';
import { requestConfirmation } from '@/stores/confirmationStore';

export function UploadsSection({ photoIds }: { photoIds: string[] }): ReactElement {
  const { photoFiles } = useAdapters();
  const [menuPhotoId, setMenuPhotoId] = useState<string | null>(null);

  async function discardUpload(photoId: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this photo?',
      message: 'It hasn’t been uploaded. If you took it in Skiffbook, this is the only copy.',
      confirmLabel: 'Discard photo',
      cancelLabel: 'Keep photo',
    });
    if (isConfirmed) await removeUpload(photoFiles, photoId);
  }

  return (
    <Section title="Just added">
      <FailedUploadsBanner />
      <TileGrid>
        {photoIds.map((id) => (
          <PhotoTile key={id} photoId={id} label="New photo" onPress={() => setMenuPhotoId(id)} />
        ))}
      </TileGrid>
      {menuPhotoId !== null && photoIds.includes(menuPhotoId) && (
        <PhotoMenu
          photoId={menuPhotoId}
          title="New photo"
          actions={[
            {
              label: 'Discard',
              icon: 'trash-outline',
              tone: 'danger',
              onPress: () => discardUpload(menuPhotoId),
            },
          ]}
          onClose={() => setMenuPhotoId(null)}
        />
      )}
    </Section>
  );
}
