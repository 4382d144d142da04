import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Field } from './Field';
import { TextBox, type TextBoxProps } from './TextBox';
import type { FieldBinding } from './useZodForm';

export interface TextFieldProps<Input extends FieldValues, Output>
  extends FieldBinding<Input, Output, string>, TextBoxProps {
  hint?: string;
  /** For a field whose icon and placeholder already name it. */
  isLabelHidden?: boolean;
}

export const EMAIL_INPUT_PROPS = {
  icon: 'mail-outline',
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export const NAME_INPUT_PROPS = {
  icon: 'person-outline',
  autoCapitalize: 'words',
  autoCorrect: false,
} as const;

export const PHONE_INPUT_PROPS = { icon: 'call-outline', inputMode: 'tel' } as const;

export function TextField<Input extends FieldValues, Output>({
  control,
  name,
  hint,
  isLabelHidden = false,
  onChangeText,
  ...textBoxProps
}: TextFieldProps<Input, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field
      label={isLabelHidden ? undefined : textBoxProps.label}
      hint={hint}
      error={fieldState.error?.message}
    >
      <TextBox
        {...textBoxProps}
        inputRef={ref}
        value={value}
        isInvalid={fieldState.invalid}
        onBlur={onBlur}
        onChangeText={(text) => {
          onChange(text);
          onChangeText?.(text);
        }}
      />
    </Field>
  );
}
