import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { ScrollView, View } from 'react-native';
import { Field } from '../form/Field';
import type { FieldBinding } from '../form/useZodForm';
import { Pill } from '../Pill';
import { AddPhotoTile } from './AddPhotoTile';
import { PhotoOrderMenu } from './PhotoOrderMenu';
import { PhotoPicker } from './PhotoPicker';
import { PhotoTile } from './PhotoTile';

interface PhotosFieldProps<Input extends FieldValues, Output> extends FieldBinding<
  Input,
  Output,
  string[]
> {
  label?: string;
  hint?: string;
  maxCount: number;
}

/** Ordered photo ids, the first of which is the cover. They may still be queued for upload. */
export function PhotosField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  maxCount,
}: PhotosFieldProps<Input, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const photoIds: string[] = field.value;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [menuPhotoId, setMenuPhotoId] = useState<string | null>(null);

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <View className="h-[104px] flex-row gap-2">
        {photoIds.length > 0 && (
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            className="shrink grow-0 rounded-control"
            contentContainerClassName="gap-2"
          >
            {photoIds.map((photoId, index) => (
              <PhotoTile
                key={photoId}
                photoId={photoId}
                label={index === 0 ? 'Cover photo' : `Photo ${index + 1}`}
                className={index === 0 ? 'w-[136px]' : 'w-[88px]'}
                onPress={() => setMenuPhotoId(photoId)}
              >
                {index === 0 && <Pill tone="neutral" label="Cover" />}
              </PhotoTile>
            ))}
          </ScrollView>
        )}
        {photoIds.length < maxCount && (
          <AddPhotoTile
            label={photoIds.length === 0 ? 'Add photos' : 'Add'}
            accessibilityLabel="Add photos"
            className="min-w-16 grow"
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </View>
      {isPickerOpen && (
        <PhotoPicker
          excludedIds={photoIds}
          maxCount={maxCount - photoIds.length}
          onSelect={(newIds) => field.onChange([...photoIds, ...newIds])}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
      {menuPhotoId !== null && (
        <PhotoOrderMenu
          photoId={menuPhotoId}
          photoIds={photoIds}
          moveFirstLabel="Make it the cover"
          onChange={field.onChange}
          onClose={() => setMenuPhotoId(null)}
        />
      )}
    </Field>
  );
}
