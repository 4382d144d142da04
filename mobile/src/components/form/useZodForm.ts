import { useEffect, useRef } from 'react';
import {
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldPathByValue,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import { Keyboard } from 'react-native';
import { ApiError } from '@/services/ApiError';
import { describeError } from '@/services/describeError';
import { showError } from '@/utils/feedback';
import type { InputSchema } from '@/utils/fieldSchemas';
import { createZodResolver } from './createZodResolver';

/** The props that bind a field to a form value of type `Value`. */
export interface FieldBinding<Input extends FieldValues, Output, Value> {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, Value>;
}

interface ZodFormOptions<Input extends FieldValues, Output> {
  schema: InputSchema<Output, Input>;
  defaultValues: NoInfer<Input & DefaultValues<Input>>;
  onSubmit: (values: NoInfer<Output>) => Promise<unknown>;
  /** Shows the API errors with these codes under a field. Others go to `<FormError>`. */
  fieldsByErrorCode?: Record<string, NoInfer<FieldPath<Input>>>;
}

export interface ZodForm<Input extends FieldValues, Output> extends UseFormReturn<
  Input,
  unknown,
  Output
> {
  submitForm: () => void;
}

/** A form that validates with `schema` and turns a failed submit into a visible error. */
export function useZodForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
  onSubmit,
  fieldsByErrorCode = {},
}: ZodFormOptions<Input, Output>): ZodForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({
    resolver: createZodResolver(schema),
    defaultValues,
  });

  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return (): void => {
      isMountedRef.current = false;
    };
  }, []);

  async function submitValues(values: Output): Promise<void> {
    Keyboard.dismiss();
    try {
      await onSubmit(values);
    } catch (error) {
      // The user may leave a form while it is saving.
      if (!isMountedRef.current) return showError(error);
      const code = error instanceof ApiError ? error.code : 'UNKNOWN';
      const fieldName = fieldsByErrorCode[code] ?? 'root';
      form.setError(
        fieldName,
        { type: code, message: describeError(error) },
        { shouldFocus: true },
      );
    }
  }

  return { ...form, submitForm: () => void form.handleSubmit(submitValues)() };
}
