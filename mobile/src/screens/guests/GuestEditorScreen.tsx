import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FormScreen } from '@/components/form/FormScreen';
import {
  EMAIL_INPUT_PROPS,
  NAME_INPUT_PROPS,
  PHONE_INPUT_PROPS,
  TextField,
} from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { QueryScreen } from '@/components/query/QueryScreen';
import type { ScreenProps } from '@/navigation/types';
import { useGuest, useUpdateGuest } from '@/services/guestService';
import type { Guest } from '@/types/models';
import { showSuccess } from '@/utils/feedback';
import { createTextSchema, guestContactSchema } from '@/utils/fieldSchemas';

const TITLE = 'Edit guest';

const schema = guestContactSchema.extend({ notes: createTextSchema(5000) });

function GuestEditor({ guest }: { guest: Guest }): ReactElement {
  const navigation = useNavigation();
  const updateGuest = useUpdateGuest(guest.id);
  const form = useZodForm({
    schema,
    defaultValues: {
      name: guest.name,
      phone: guest.phone ?? '',
      email: guest.email ?? '',
      notes: guest.notes ?? '',
    },
    onSubmit: async (values) => {
      await updateGuest.mutateAsync(values);
      showSuccess('Guest saved');
      navigation.goBack();
    },
    fieldsByErrorCode: { GUEST_EMAIL_TAKEN: 'email' },
  });
  return (
    <FormScreen form={form} title={TITLE} submitLabel="Save guest">
      <TextField
        control={form.control}
        name="name"
        label="Name"
        autoComplete="off"
        {...NAME_INPUT_PROPS}
      />
      <TextField
        control={form.control}
        name="phone"
        label="Phone"
        autoComplete="off"
        {...PHONE_INPUT_PROPS}
      />
      <TextField
        control={form.control}
        name="email"
        label="Email"
        autoComplete="off"
        {...EMAIL_INPUT_PROPS}
      />
      <TextField
        control={form.control}
        name="notes"
        label="Private notes"
        hint="Only your team sees these"
        multiline
      />
    </FormScreen>
  );
}

export function GuestEditorScreen({ route }: ScreenProps<'GuestEditor'>): ReactElement {
  const guestQuery = useGuest(route.params.guestId);
  return (
    <QueryScreen kind="editor" title={TITLE} query={guestQuery} subject="this guest">
      {(guest) => <GuestEditor guest={guest} />}
    </QueryScreen>
  );
}
