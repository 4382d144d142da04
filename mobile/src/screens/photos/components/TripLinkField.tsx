import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Field } from '@/components/form/Field';
import { SelectBox } from '@/components/form/SelectBox';
import type { FieldBinding } from '@/components/form/useZodForm';
import { useTrip } from '@/services/tripService';
import { TripSheet } from './TripSheet';

export function TripLinkField<Input extends FieldValues, Output>(
  binding: FieldBinding<Input, Output, string | null>,
): ReactElement {
  const { field } = useController(binding);
  const trip = useTrip(field.value);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Field label="Trip">
      <SelectBox
        hasChevron
        label="Trip"
        icon="boat-outline"
        valueText={trip?.title ?? 'No trip'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TripSheet
          noTripLabel="No trip"
          tripId={field.value}
          onSelect={(tripId) => {
            setIsOpen(false);
            field.onChange(tripId);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
