import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FormScreen } from '@/components/form/FormScreen';
import { useZodForm } from '@/components/form/useZodForm';
import { PhotoImage } from '@/components/photo/PhotoImage';
import { type Photo, useUpdatePhoto } from '@/services/photoService';
import { showSuccess } from '@/utils/feedback';
import { getCoordinates } from '@/utils/mapRegion';
import { photoSchema } from '../photoForm';
import { usePhotoDeletion } from '../usePhotoDeletion';
import { PinField } from './PinField';
import { TripLinkField } from './TripLinkField';

export function PhotoEditor({ photo }: { photo: Photo }): ReactElement {
  const navigation = useNavigation();
  const updatePhoto = useUpdatePhoto(photo.id);
  const deletion = usePhotoDeletion(photo.id);
  const form = useZodForm({
    schema: photoSchema,
    defaultValues: { tripId: photo.tripId, pin: getCoordinates(photo) },
    onSubmit: async ({ tripId, pin }) => {
      await updatePhoto.mutateAsync({ tripId, lat: null, lng: null, ...pin });
      showSuccess('Photo saved');
      navigation.goBack();
    },
  });

  return (
    <FormScreen form={form} title="Edit photo" submitLabel="Save photo" deletion={deletion}>
      <PhotoImage
        photoId={photo.id}
        size="medium"
        style={{ aspectRatio: 3 / 2, borderRadius: 16 }}
      />
      <TripLinkField control={form.control} name="tripId" />
      <PinField control={form.control} name="pin" hint="Guests never see your pins" />
    </FormScreen>
  );
}
