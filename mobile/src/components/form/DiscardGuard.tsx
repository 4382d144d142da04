import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type FieldValues, useFormState } from 'react-hook-form';
import { DISCARD_QUESTION } from '@/constants/discardQuestion';
import { requestConfirmation } from '@/stores/confirmationStore';
import type { ZodForm } from './useZodForm';

/** Asks before a changed form is left by a button, a gesture or Android's back key. */
export function DiscardGuard<Input extends FieldValues, Output>({
  form,
}: {
  form: ZodForm<Input, Output>;
}): null {
  const navigation = useNavigation();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });

  // A submit handler leaves the screen while `isSubmitting` is still true.
  usePreventRemove(isDirty && !isSubmitting, ({ data }) => {
    void requestConfirmation(DISCARD_QUESTION).then(
      (isConfirmed) => isConfirmed && navigation.dispatch(data.action),
    );
  });
  return null;
}
