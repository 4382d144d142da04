import type { ReactElement } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { Banner } from '../Banner';
import type { ZodForm } from './useZodForm';

const RETRYABLE_CODES: unknown[] = ['NETWORK_ERROR', 'TIMEOUT'];

/** Shows a failed submit that belongs to no field. */
export function FormError<Input extends FieldValues, Output>({
  form,
}: {
  form: ZodForm<Input, Output>;
}): ReactElement | null {
  const error = useFormState({ control: form.control }).errors.root;
  if (!error?.message) return null;
  const retryAction = { label: 'Retry', onPress: form.submitForm };
  return (
    <Banner
      tone="danger"
      title={error.message}
      action={RETRYABLE_CODES.includes(error.type) ? retryAction : undefined}
    />
  );
}
