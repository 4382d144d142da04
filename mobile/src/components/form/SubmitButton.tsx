import type { ReactElement } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { Button } from '../Button';
import type { ZodForm } from './useZodForm';

interface SubmitButtonProps<Input extends FieldValues, Output> {
  form: ZodForm<Input, Output>;
  label: string;
  isDestructive?: boolean;
  className?: string;
}

export function SubmitButton<Input extends FieldValues, Output>({
  form,
  label,
  isDestructive = false,
  className,
}: SubmitButtonProps<Input, Output>): ReactElement {
  const { isSubmitting } = useFormState({ control: form.control });
  return (
    <Button
      label={label}
      variant={isDestructive ? 'danger' : 'primary'}
      isLoading={isSubmitting}
      onPress={form.submitForm}
      className={className}
    />
  );
}
