import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { z } from 'zod/v3';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { LinkButton } from '@/components/LinkButton';
import { Sheet } from '@/components/Sheet';
import { linkUrlSchema } from './linkUrlSchema';

const schema = z.object({ url: linkUrlSchema });

interface LinkSheetProps {
  url: string | null;
  onChange: (url: string | null) => void;
  onClose: () => void;
}

export function LinkSheet({ url, onChange, onClose }: LinkSheetProps): ReactElement {
  function applyLink(nextUrl: string | null): void {
    onClose();
    onChange(nextUrl);
  }

  const form = useZodForm({
    schema,
    defaultValues: { url: url ?? '' },
    onSubmit: (values) => Promise.resolve(applyLink(values.url)),
  });
  const { isDirty } = useFormState({ control: form.control });
  return (
    <Sheet title={url ? 'Edit link' : 'Add a link'} isDirty={isDirty} onClose={onClose}>
      <TextField
        control={form.control}
        name="url"
        label="Web address"
        icon="link-outline"
        placeholder="example.com/tides"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton form={form} label="Save link" />
      {url ? (
        <LinkButton label="Remove link" color="danger" onPress={() => applyLink(null)} />
      ) : null}
    </Sheet>
  );
}
