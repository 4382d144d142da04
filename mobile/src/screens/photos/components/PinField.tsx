import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import type { Coordinates } from '@/adapters/MediaAdapters';
import { Field } from '@/components/form/Field';
import { SelectBox } from '@/components/form/SelectBox';
import type { FieldBinding } from '@/components/form/useZodForm';
import { PinPicker } from '@/components/photo/PinPicker';
import { formatCoordinates } from '@/utils/mapRegion';

export function PinField<Input extends FieldValues, Output>({
  hint,
  ...binding
}: FieldBinding<Input, Output, Coordinates | null> & { hint: string }): ReactElement {
  const { field } = useController(binding);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Field label="Location" hint={hint}>
      <SelectBox
        hasChevron
        label="Location"
        icon="location-outline"
        valueText={field.value ? formatCoordinates(field.value) : 'Drop a pin'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PinPicker
          value={field.value}
          onConfirm={(pin) => {
            setIsOpen(false);
            field.onChange(pin);
          }}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
