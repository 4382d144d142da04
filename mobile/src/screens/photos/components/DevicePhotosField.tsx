import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';
import { Field } from '@/components/form/Field';
import { Icon } from '@/components/Icon';
import { PhotoSourceButtons } from '@/components/photo/PhotoSourceButtons';
import { TileGrid } from '@/components/photo/TileGrid';
import { Touchable } from '@/components/Touchable';
import { getCoordinates } from '@/utils/mapRegion';
import type { NewPhotosValues } from '../photoForm';

const MAX_PHOTO_COUNT = 30;

export function DevicePhotosField({
  control,
}: {
  control: Control<NewPhotosValues>;
}): ReactElement {
  const {
    field: { value: photos, onChange },
    fieldState,
  } = useController({ control, name: 'photos' });
  return (
    <>
      <Field error={fieldState.error?.message}>
        <PhotoSourceButtons
          maxCount={MAX_PHOTO_COUNT - photos.length}
          onPick={(newPhotos) => onChange([...photos, ...newPhotos])}
        />
      </Field>
      <TileGrid>
        {photos.map((photo, index) => (
          <View
            key={photo.uri}
            className="aspect-square overflow-hidden rounded-control bg-neutralTint"
          >
            <Image accessibilityLabel="" source={photo.uri} style={{ flex: 1 }} />
            {getCoordinates(photo.fields) && (
              <View
                accessible
                role="img"
                aria-label="Has a pin"
                className="absolute bottom-1.5 left-1.5 size-7 items-center justify-center rounded-full bg-successTint"
              >
                <Icon name="location" size={16} color="success" />
              </View>
            )}
            <Touchable
              aria-label={`Remove photo ${index + 1}`}
              onPress={() => onChange(photos.filter(({ uri }) => uri !== photo.uri))}
              className="absolute right-0 top-0 size-11 items-end p-1.5"
            >
              <View className="size-7 items-center justify-center rounded-full bg-surface">
                <Icon name="close" size={18} color="text" />
              </View>
            </Touchable>
          </View>
        ))}
      </TileGrid>
    </>
  );
}
