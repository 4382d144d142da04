import type { ReactElement } from 'react';
import { z } from 'zod/v3';
import { FormScreen } from '@/components/form/FormScreen';
import { EMAIL_INPUT_PROPS, TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import type { ScreenProps } from '@/navigation/types';
import { useCreateInvite } from '@/services/inviteService';
import { showSuccess } from '@/utils/feedback';
import { emailSchema } from '@/utils/fieldSchemas';
import { accessSchema } from './accessSchema';
import { AccessField } from './components/AccessField';

const schema = z.object({ email: emailSchema, access: accessSchema });

export function NewInviteScreen({ navigation }: ScreenProps<'NewInvite'>): ReactElement {
  const createInvite = useCreateInvite();
  const form = useZodForm({
    schema,
    defaultValues: { email: '', access: { role: 'mate', canEditWebsite: false } },
    onSubmit: async ({ email, access }) => {
      await createInvite.mutateAsync({ email, ...access });
      showSuccess('Invite sent');
      navigation.goBack();
    },
    fieldsByErrorCode: { ALREADY_MEMBER: 'email' },
  });
  return (
    <FormScreen form={form} title="Invite someone" submitLabel="Send invite">
      <TextField
        control={form.control}
        name="email"
        label="Email"
        placeholder="name@example.com"
        hint="They sign in with this address, and have 14 days to accept"
        autoComplete="off"
        {...EMAIL_INPUT_PROPS}
      />
      <AccessField control={form.control} name="access" />
    </FormScreen>
  );
}
