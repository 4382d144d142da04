import type { ReactElement } from 'react';
import { FormScreen } from '@/components/form/FormScreen';
import { NAME_INPUT_PROPS, TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { useAccount } from '@/hooks/useAccount';
import type { ScreenProps } from '@/navigation/types';
import { profileSchema } from '@/screens/auth/profileSchema';
import { useUpdateProfile } from '@/services/accountSettingsService';
import { showSuccess } from '@/utils/feedback';

export function ProfileEditorScreen({ navigation }: ScreenProps<'ProfileEditor'>): ReactElement {
  const { displayName } = useAccount().user;
  const updateProfile = useUpdateProfile();
  const form = useZodForm({
    schema: profileSchema,
    defaultValues: { displayName },
    onSubmit: async (values) => {
      await updateProfile.mutateAsync(values);
      showSuccess('Name saved');
      navigation.goBack();
    },
  });
  return (
    <FormScreen form={form} title="Change name" submitLabel="Save name">
      <TextField
        control={form.control}
        name="displayName"
        label="Your name"
        hint="Your team and your guests see this name"
        autoComplete="name"
        onSubmitEditing={form.submitForm}
        {...NAME_INPUT_PROPS}
      />
    </FormScreen>
  );
}
