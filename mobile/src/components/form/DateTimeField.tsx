import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { DateTimeBox } from './DateTimeBox';
import { Field } from './Field';
import type { FieldBinding } from './useZodForm';

interface DateTimeFieldProps<Input extends FieldValues, Output> extends FieldBinding<
  Input,
  Output,
  string
> {
  mode: 'date' | 'time';
  label: string;
  onChange?: (value: string) => void;
}

export function DateTimeField<Input extends FieldValues, Output>({
  control,
  name,
  mode,
  label,
  onChange,
}: DateTimeFieldProps<Input, Output>): ReactElement {
  const {
    field: { ref, value, onChange: setValue },
    fieldState,
  } = useController({ control, name });
  return (
    <Field label={label} error={fieldState.error?.message} focusRef={ref}>
      <DateTimeBox
        mode={mode}
        label={label}
        value={value}
        isInvalid={fieldState.invalid}
        onChange={(nextValue) => {
          setValue(nextValue);
          onChange?.(nextValue);
        }}
      />
    </Field>
  );
}
