import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useAdapters } from '@/adapters/Adapters';
import { Banner } from '@/components/Banner';
import { FormScreen } from '@/components/form/FormScreen';
import { useZodForm } from '@/components/form/useZodForm';
import type { ScreenProps } from '@/navigation/types';
import { queuePhotos } from '@/services/uploads/queuePhotos';
import { showSuccess } from '@/utils/feedback';
import { formatCount } from '@/utils/formatText';
import { DevicePhotosField } from './components/DevicePhotosField';
import { PinField } from './components/PinField';
import { TripLinkField } from './components/TripLinkField';
import {
  applyTripAndPin,
  countUnlocatedPhotos,
  describePinUse,
  newPhotosSchema,
} from './photoForm';

export function AddPhotosScreen({ navigation, route }: ScreenProps<'AddPhotos'>): ReactElement {
  const { photoFiles } = useAdapters();
  const form = useZodForm({
    schema: newPhotosSchema,
    defaultValues: { photos: [], tripId: route.params.tripId ?? null, pin: null },
    onSubmit: async (values) => {
      await queuePhotos(photoFiles, applyTripAndPin(values));
      showSuccess(`Adding ${formatCount(values.photos.length, 'photo')}`);
      navigation.goBack();
    },
  });
  const { control } = form;
  const photos = useWatch({ control, name: 'photos' });
  const unlocatedCount = countUnlocatedPhotos(photos);

  return (
    <FormScreen
      form={form}
      title="Add photos"
      submitLabel={photos.length === 0 ? 'Upload' : `Upload ${formatCount(photos.length, 'photo')}`}
    >
      <DevicePhotosField control={control} />
      <TripLinkField control={control} name="tripId" />
      {photos.length > 0 && unlocatedCount === 0 ? (
        <Banner
          tone="success"
          icon="location"
          title="Location found"
          message="It goes on your map. Guests never see your pins."
        />
      ) : (
        <PinField control={control} name="pin" hint={describePinUse(unlocatedCount)} />
      )}
    </FormScreen>
  );
}
