import type { ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { FormError } from '@/components/form/FormError';
import { PasswordField } from '@/components/form/PasswordField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useZodForm } from '@/components/form/useZodForm';
import { Sheet } from '@/components/Sheet';
import { CURRENT_PASSWORD_PROPS, currentPasswordSchema } from '@/screens/auth/accountFields';
import { showSuccess } from '@/utils/feedback';

interface DeletionSheetProps {
  title: string;
  consequence: string;
  successMessage: string;
  onDelete: (values: { password: string }) => Promise<unknown>;
  onClose: () => void;
}

/** Names the consequence of a deletion, and asks for the password. */
export function DeletionSheet({
  title,
  consequence,
  successMessage,
  onDelete,
  onClose,
}: DeletionSheetProps): ReactElement {
  const form = useZodForm({
    schema: currentPasswordSchema,
    defaultValues: { password: '' },
    onSubmit: async (values) => {
      await onDelete(values);
      onClose();
      showSuccess(successMessage);
    },
    fieldsByErrorCode: { WRONG_PASSWORD: 'password' },
  });
  return (
    <Sheet title={title} onClose={onClose}>
      <Banner tone="danger" icon="warning" title="This can’t be undone" message={consequence} />
      <PasswordField control={form.control} {...CURRENT_PASSWORD_PROPS} />
      <FormError form={form} />
      <SubmitButton isDestructive form={form} label="Delete forever" />
    </Sheet>
  );
}
