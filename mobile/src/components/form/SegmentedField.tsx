import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { type ChoiceProps, SegmentedControl } from '../SegmentedControl';
import { Field } from './Field';
import type { FieldBinding } from './useZodForm';

type SegmentedFieldProps<Input extends FieldValues, Output> = FieldBinding<Input, Output, string> &
  Pick<ChoiceProps<string>, 'label' | 'options'> & { hint?: string };

export function SegmentedField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  options,
  hint,
}: SegmentedFieldProps<Input, Output>): ReactElement {
  const { field } = useController({ control, name });
  return (
    <Field label={label} hint={hint}>
      <SegmentedControl<string>
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
