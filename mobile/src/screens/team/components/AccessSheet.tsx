import type { PropsWithChildren, ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { z } from 'zod/v3';
import { Banner } from '@/components/Banner';
import { FormError } from '@/components/form/FormError';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useZodForm } from '@/components/form/useZodForm';
import { Sheet } from '@/components/Sheet';
import { showSuccess } from '@/utils/feedback';
import { type Access, accessSchema } from '../accessSchema';
import { AccessField } from './AccessField';

const schema = z.object({ access: accessSchema });

interface AccessSheetProps extends PropsWithChildren {
  title: string;
  email: string | null;
  access: Access;
  /** Shown while the form changes a guide to a mate. */
  demotionWarning?: string;
  onSave: (access: Access) => Promise<unknown>;
  onClose: () => void;
}

/** `children` are further actions. Save replaces them after an edit, which they would discard. */
export function AccessSheet({
  title,
  email,
  access,
  demotionWarning,
  onSave,
  onClose,
  children,
}: AccessSheetProps): ReactElement {
  const form = useZodForm({
    schema,
    defaultValues: { access },
    onSubmit: async (values) => {
      await onSave(values.access);
      onClose();
      showSuccess('Changes saved');
    },
  });
  const { isDirty } = useFormState({ control: form.control });
  const { role } = useWatch({ control: form.control, name: 'access' });
  const isDemotion = access.role === 'guide' && role === 'mate';

  return (
    <Sheet title={title} subtitle={email ?? undefined} isDirty={isDirty} onClose={onClose}>
      <AccessField control={form.control} name="access" />
      {isDemotion && demotionWarning ? (
        <Banner tone="warning" title="A mate can’t run trips" message={demotionWarning} />
      ) : null}
      <FormError form={form} />
      {isDirty ? <SubmitButton form={form} label="Save changes" /> : children}
    </Sheet>
  );
}
