import type { ReactElement } from 'react';
import { EDITOR_OPTIONS, Stack } from '@/navigation/Stack';
import { AddPhotosScreen } from './AddPhotosScreen';
import { PhotoEditorScreen } from './PhotoEditorScreen';
import { PhotosScreen } from './PhotosScreen';

export type PhotoRoutes = {
  Photos: undefined;
  AddPhotos: { tripId?: string };
  PhotoEditor: { photoId: string };
};

export const PHOTO_LINKS = { Photos: 'photos' };

export function renderPhotoScreens(): ReactElement {
  return (
    <>
      <Stack.Screen name="Photos" component={PhotosScreen} />
      <Stack.Screen name="AddPhotos" component={AddPhotosScreen} options={EDITOR_OPTIONS} />
      <Stack.Screen name="PhotoEditor" component={PhotoEditorScreen} options={EDITOR_OPTIONS} />
    </>
  );
}
